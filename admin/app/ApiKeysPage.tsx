import { Button, Text } from "@mantine/core"
import { mdiCancel, mdiKeyOutline, mdiPencilOutline, mdiPlus } from "@mdi/js"
import { type AdminApiKey, apiKeyRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import {
  confirmRevokeApiKey,
  openNewApiKeyDialog,
  openRenameApiKeyDialog,
} from "../components/ApiKeys/apiKeyDialogs"
import { ControlRequestPanel } from "../components/ApiKeys/ControlRequestPanel"
import { DataTable } from "../components/DataTable"
import { EmptyPanel } from "../components/EmptyPanel"
import { Icon } from "../components/Icon"
import { IconButton } from "../components/IconButton"
import { Page } from "../components/Page"
import { QueryResult } from "../components/QueryResult"
import { useRouteQuery } from "../services/queries"
import { useProduction } from "../services/useProduction"
import { formatDateTime } from "../utils/format"

export function ApiKeysPage(): ReactElement {
  const { t } = useTranslation()
  const { productionId, members } = useProduction()
  const apiKeysQuery = useRouteQuery(apiKeyRoutes.listApiKeys, {
    params: { productionId },
  })

  function renderApiKeys(apiKeys: AdminApiKey[]): ReactElement {
    if (apiKeys.length === 0) {
      return (
        <EmptyPanel
          icon={mdiKeyOutline}
          title={t("apiKeys.empty.title")}
          description={t("apiKeys.empty.description")}
        />
      )
    }
    return (
      <>
        <DataTable
          label={t("navigation.pages.api-keys")}
          rows={apiKeys}
          getRowKey={({ id }) => id}
          columns={[
            {
              header: t("fields.name"),
              renderCell: ({ name }) => <Text fw={600}>{name}</Text>,
            },
            {
              header: t("fields.created"),
              renderCell: ({ createdAt }) => formatDateTime(createdAt),
            },
          ]}
          renderActions={(apiKey) => (
            <>
              <IconButton
                icon={mdiPencilOutline}
                label={t("apiKeys.rename")}
                onClick={() => openRenameApiKeyDialog(productionId, apiKey)}
              />
              <IconButton
                icon={mdiCancel}
                label={t("apiKeys.revoke")}
                onClick={() => confirmRevokeApiKey(productionId, apiKey)}
              />
            </>
          )}
        />
        {members.length > 0 && <ControlRequestPanel />}
      </>
    )
  }

  return (
    <Page
      title={t("navigation.pages.api-keys")}
      description={t("apiKeys.description")}
      actions={
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => openNewApiKeyDialog(productionId)}
        >
          {t("apiKeys.new")}
        </Button>
      }
    >
      <QueryResult query={apiKeysQuery}>{renderApiKeys}</QueryResult>
    </Page>
  )
}
