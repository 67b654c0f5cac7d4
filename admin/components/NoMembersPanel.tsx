import { Button } from "@mantine/core"
import { mdiAccountMultipleOutline } from "@mdi/js"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { useProduction } from "../services/useProduction"
import { getProductionPath } from "../utils/paths"
import { EmptyPanel } from "./EmptyPanel"

export function NoMembersPanel(): ReactElement {
  const { t } = useTranslation()
  const { productionId } = useProduction()
  return (
    <EmptyPanel
      icon={mdiAccountMultipleOutline}
      title={t("members.empty.title")}
      description={t("members.empty.description")}
    >
      <Button component={Link} to={getProductionPath(productionId)}>
        {t("matrix.open")}
      </Button>
    </EmptyPanel>
  )
}
