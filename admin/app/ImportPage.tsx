import { Button } from "@mantine/core"
import { mdiArrowLeft } from "@mdi/js"
import { crewImportRoutes } from "@oncans/protocol/admin"
import { useMutation } from "@tanstack/react-query"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { Icon } from "../components/Icon"
import { ImportPreview } from "../components/Import/ImportPreview"
import { ImportSource } from "../components/Import/ImportSource"
import { ProblemList } from "../components/Import/ProblemList"
import { Notice } from "../components/Notice"
import { Page } from "../components/Page"
import { callRoute } from "../services/api"
import { getErrorMessage } from "../services/errors"
import { useProduction } from "../services/useProduction"
import { getProductionPath } from "../utils/paths"

export function ImportPage(): ReactElement {
  const { t } = useTranslation()
  const { productionId } = useProduction()
  const [pastedText, setPastedText] = useState("")
  const preview = useMutation({
    // The bytes are read once, so the import applies exactly what was previewed.
    mutationFn: async (crewList: Blob) => {
      const bytes = new Uint8Array(await crewList.arrayBuffer())
      const plan = await callRoute(crewImportRoutes.previewCrewImport, {
        params: { productionId },
        body: bytes,
      })
      return { bytes, plan }
    },
  })

  return (
    <Page
      title={t("import.title")}
      description={t("import.description")}
      actions={
        <Button
          component={Link}
          to={getProductionPath(productionId)}
          variant="default"
          leftSection={<Icon path={mdiArrowLeft} />}
        >
          {t("import.backToMatrix")}
        </Button>
      }
    >
      {preview.data?.plan.problems.length === 0 ? (
        <ImportPreview {...preview.data} onBack={preview.reset} />
      ) : (
        <>
          {preview.data && (
            <ProblemList problems={preview.data.plan.problems} />
          )}
          {preview.error && (
            <Notice severity="error">{getErrorMessage(preview.error)}</Notice>
          )}
          <ImportSource
            pastedText={pastedText}
            isLoading={preview.isPending}
            onTextChange={setPastedText}
            onPreview={preview.mutate}
          />
        </>
      )}
    </Page>
  )
}
