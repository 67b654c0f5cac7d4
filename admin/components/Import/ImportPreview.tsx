import { Badge, Button, Group, Stack, Text, Title } from "@mantine/core"
import { mdiPencilOutline, mdiPlus } from "@mdi/js"
import { crewImportRoutes, type ImportPlan } from "@oncans/protocol/admin"
import { useMutation } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useNavigate } from "react-router"
import { callRoute } from "../../services/api"
import { getErrorMessage } from "../../services/errors"
import { refetchStoredData } from "../../services/queries"
import { useProduction } from "../../services/useProduction"
import { getProductionPath } from "../../utils/paths"
import { DataTable } from "../DataTable"
import { MemberName } from "../MemberName"
import { Notice } from "../Notice"
import { Panel } from "../Panel"
import { StatusLabel, type StatusStyle } from "../StatusLabel"
import { showToast } from "../toasts"

type PlanRow = ImportPlan["rows"][number]

const ACTION_STYLES: Record<PlanRow["action"], StatusStyle> = {
  create: { icon: mdiPlus, tone: "inactive" },
  update: { icon: mdiPencilOutline, tone: "active" },
}

function PlannedLines({ row }: { row: PlanRow }): ReactElement {
  const { t } = useTranslation()
  const { lineNames, removedLineNames } = row
  return (
    <Group gap={4}>
      {lineNames.length === 0 && <Text c="dimmed">{t("members.noLines")}</Text>}
      {lineNames.map((name) => (
        <Badge key={name} variant="default">
          {name}
        </Badge>
      ))}
      {removedLineNames.length > 0 && (
        <Text size="xs" c="var(--color-error)" ml={4}>
          {t("import.lostLines", { names: removedLineNames })}
        </Text>
      )}
    </Group>
  )
}

interface ImportPreviewProps {
  bytes: Uint8Array
  plan: ImportPlan
  onBack: () => void
}

export function ImportPreview({
  bytes,
  plan: { rows, newLineNames, ignoredHeadings },
  onBack,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const { productionId } = useProduction()
  const updateCount = rows.filter(({ action }) => action === "update").length
  const crewImport = useMutation({
    mutationFn: () =>
      callRoute(crewImportRoutes.applyCrewImport, {
        params: { productionId },
        body: bytes,
      }),
    onSuccess: async (appliedPlan) => {
      await refetchStoredData()
      showToast(t("import.done", { count: appliedPlan.rows.length }))
      await navigate(getProductionPath(productionId))
    },
  })

  return (
    <>
      <Panel>
        <Group gap="xs">
          <Stack gap={2} flex="1 1 280px">
            <Title order={2}>
              {t("import.summary", {
                createCount: rows.length - updateCount,
                updateCount,
              })}
            </Title>
            <Text c="dimmed">
              {t("import.newLines", {
                count: newLineNames.length,
                names: newLineNames,
              })}
            </Text>
            {ignoredHeadings.length > 0 && (
              <Text c="dimmed">
                {t("import.ignoredColumns", {
                  count: ignoredHeadings.length,
                  headings: ignoredHeadings,
                })}
              </Text>
            )}
          </Stack>
          <Button variant="default" onClick={onBack}>
            {t("import.changeList")}
          </Button>
          <Button
            loading={crewImport.isPending}
            onClick={() => crewImport.mutate()}
          >
            {t("import.apply", { count: rows.length })}
          </Button>
        </Group>
      </Panel>
      {crewImport.error && (
        <Notice severity="error">{getErrorMessage(crewImport.error)}</Notice>
      )}
      <DataTable
        label={t("import.preview")}
        rows={rows}
        getRowKey={(row) => row.rowNumber}
        columns={[
          {
            header: t("import.row"),
            renderCell: (row) => <Text c="dimmed">{row.rowNumber}</Text>,
            isSecondary: true,
          },
          {
            header: t("fields.member"),
            renderCell: (row) => <MemberName member={row} />,
          },
          {
            header: t("import.lines"),
            renderCell: (row) => <PlannedLines row={row} />,
          },
          {
            header: t("import.change"),
            renderCell: ({ action }) => (
              <StatusLabel
                {...ACTION_STYLES[action]}
                label={t(`import.actions.${action}`)}
              />
            ),
          },
        ]}
      />
    </>
  )
}
