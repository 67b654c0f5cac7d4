import { Group, Menu, Text, Title } from "@mantine/core"
import {
  mdiAccountMultipleOutline,
  mdiContentDuplicate,
  mdiHeadset,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from "@mdi/js"
import type { AdminProduction } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { formatDate } from "../../utils/format"
import { getProductionPath } from "../../utils/paths"
import { ActionMenu, MenuAction } from "../ActionMenu"
import { Panel } from "../Panel"
import { StatusLabel } from "../StatusLabel"
import classes from "./ProductionCard.module.css"
import {
  confirmDeleteProduction,
  openDuplicateDialog,
  openRenameDialog,
} from "./productionDialogs"

export function ProductionCard({
  production,
}: {
  production: AdminProduction
}): ReactElement {
  const { t } = useTranslation()
  const { id, name, createdAt, memberCount, lineCount } = production

  return (
    <Panel className={classes.card}>
      <Title order={2} size="1.125rem" pr="xl">
        <Link to={getProductionPath(id)} className={classes.link}>
          {name}
        </Link>
      </Title>
      <Text size="xs" c="dimmed" mt={2} mb="xl">
        {t("productions.createdOn", { date: formatDate(createdAt) })}
      </Text>
      <Group mt="auto" gap="lg">
        <StatusLabel
          tone="inactive"
          icon={mdiAccountMultipleOutline}
          label={t("counts.members", { count: memberCount })}
        />
        <StatusLabel
          tone="inactive"
          icon={mdiHeadset}
          label={t("counts.lines", { count: lineCount })}
        />
      </Group>
      <div className={classes.menu}>
        <ActionMenu name={name}>
          <MenuAction
            icon={mdiPencilOutline}
            label={t("actions.rename")}
            onClick={() => openRenameDialog(production)}
          />
          <MenuAction
            icon={mdiContentDuplicate}
            label={t("actions.duplicate")}
            onClick={() => openDuplicateDialog(production)}
          />
          <Menu.Divider />
          <MenuAction
            isDestructive
            icon={mdiTrashCanOutline}
            label={t("actions.delete")}
            onClick={() => confirmDeleteProduction(production)}
          />
        </ActionMenu>
      </div>
    </Panel>
  )
}
