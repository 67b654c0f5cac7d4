import { Button, Group, Stack } from "@mantine/core"
import { modals } from "@mantine/modals"
import { type AdminApiKey, apiKeyRoutes } from "@oncans/protocol/admin"
import { t } from "i18next"
import { callRoute } from "../../services/api"
import { CodeBlock } from "../CodeBlock"
import { CopyButton } from "../CopyButton"
import { openConfirmation, openDialog } from "../dialogs"
import { NameForm } from "../NameForm"
import { Notice } from "../Notice"

function openCreatedKeyDialog(name: string, apiKey: string): void {
  openDialog(
    t("apiKeys.createdTitle", { name }),
    <Stack>
      <Notice severity="info">{t("apiKeys.shownOnce")}</Notice>
      <CodeBlock>{apiKey}</CodeBlock>
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={() => modals.closeAll()}>
          {t("actions.done")}
        </Button>
        <CopyButton variant="filled" label={t("apiKeys.copy")} text={apiKey} />
      </Group>
    </Stack>,
  )
}

export function openNewApiKeyDialog(productionId: string): void {
  openDialog(
    t("apiKeys.new"),
    <NameForm
      initialName=""
      description={t("apiKeys.nameHint")}
      submitLabel={t("apiKeys.create")}
      onSubmit={(body) =>
        callRoute(apiKeyRoutes.createApiKey, { params: { productionId }, body })
      }
      onSuccess={({ name, apiKey }) => openCreatedKeyDialog(name, apiKey)}
    />,
  )
}

export function openRenameApiKeyDialog(
  productionId: string,
  { id, name }: AdminApiKey,
): void {
  openDialog(
    t("apiKeys.rename"),
    <NameForm
      initialName={name}
      submitLabel={t("actions.rename")}
      onSubmit={(body) =>
        callRoute(apiKeyRoutes.updateApiKey, {
          params: { productionId, apiKeyId: id },
          body,
        })
      }
    />,
  )
}

export function confirmRevokeApiKey(
  productionId: string,
  { id, name }: AdminApiKey,
): void {
  openConfirmation({
    title: t("apiKeys.revokeTitle", { name }),
    message: t("apiKeys.revokeMessage"),
    confirmLabel: t("apiKeys.revoke"),
    onConfirm: () =>
      callRoute(apiKeyRoutes.revokeApiKey, {
        params: { productionId, apiKeyId: id },
      }),
  })
}
