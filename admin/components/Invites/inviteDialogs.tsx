import { QRCode, Stack, Text } from "@mantine/core"
import {
  type AdminInvite,
  createInvitePageUrl,
  inviteRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { callRoute } from "../../services/api"
import { describeValidity } from "../../utils/invites"
import { CodeBlock } from "../CodeBlock"
import { CopyButton } from "../CopyButton"
import { openConfirmation, openDialog } from "../dialogs"
import { ServerAddressGate } from "./ServerAddressGate"

function InviteCode({
  invite,
  serverUrl,
}: {
  invite: AdminInvite
  serverUrl: string
}): ReactElement {
  const pageUrl = createInvitePageUrl(serverUrl, invite.code)
  return (
    <>
      <QRCode
        value={pageUrl}
        size={260}
        bg="white"
        bdrs="md"
        mx="auto"
        aria-label={t("invites.qrCode")}
      />
      <Text c="dimmed" ta="center">
        {describeValidity(invite)}
      </Text>
      <CodeBlock>{pageUrl}</CodeBlock>
      <CopyButton
        variant="filled"
        label={t("invites.copyLink")}
        text={pageUrl}
      />
    </>
  )
}

export function openInviteCodeDialog(invite: AdminInvite, name: string): void {
  openDialog(
    t("invites.codeTitle", { name }),
    <Stack>
      <ServerAddressGate>
        {(serverUrl) => <InviteCode invite={invite} serverUrl={serverUrl} />}
      </ServerAddressGate>
    </Stack>,
  )
}

export function confirmRevokeInvite(
  { id, productionId }: AdminInvite,
  name: string,
): void {
  openConfirmation({
    title: t("invites.revokeTitle", { name }),
    message: t("invites.revokeMessage"),
    confirmLabel: t("invites.revoke"),
    onConfirm: () =>
      callRoute(inviteRoutes.revokeInvite, {
        params: { productionId, inviteId: id },
      }),
  })
}
