import {
  mdiCancel,
  mdiCheck,
  mdiClockOutline,
  mdiQrcode,
  mdiTicketConfirmationOutline,
} from "@mdi/js"
import { createInvitePageUrl, type InviteState } from "@oncans/protocol/admin"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { formatDateTime } from "../../utils/format"
import { isActiveInvite, type MemberInvite } from "../../utils/invites"
import { CopyButton } from "../CopyButton"
import { DataTable } from "../DataTable"
import { IconButton } from "../IconButton"
import { MemberName } from "../MemberName"
import { StatusLabel, type StatusStyle } from "../StatusLabel"
import { confirmRevokeInvite, openInviteCodeDialog } from "./inviteDialogs"

const STATE_STYLES: Record<InviteState, StatusStyle> = {
  active: { icon: mdiTicketConfirmationOutline, tone: "active" },
  used: { icon: mdiCheck, tone: "inactive" },
  expired: { icon: mdiClockOutline, tone: "inactive" },
  revoked: { icon: mdiCancel, tone: "inactive" },
}

interface InviteTableProps {
  rows: MemberInvite[]
  serverUrl: string
}

export function InviteTable({
  rows,
  serverUrl,
}: InviteTableProps): ReactElement {
  const { t } = useTranslation()

  function renderActions({ invite, member }: MemberInvite): ReactNode {
    if (!isActiveInvite(invite)) return null
    const name = member.displayName
    return (
      <>
        <CopyButton
          size="xs"
          mr={4}
          visibleFrom="xs"
          label={t("invites.copyLink")}
          text={createInvitePageUrl(serverUrl, invite.code)}
        />
        <IconButton
          icon={mdiQrcode}
          label={t("invites.showCode")}
          onClick={() => openInviteCodeDialog(invite, name)}
        />
        <IconButton
          icon={mdiCancel}
          label={t("invites.revoke")}
          onClick={() => confirmRevokeInvite(invite, name)}
        />
      </>
    )
  }

  return (
    <DataTable
      label={t("navigation.pages.invites")}
      rows={rows}
      getRowKey={({ invite }) => invite.id}
      columns={[
        {
          header: t("fields.member"),
          renderCell: ({ member }) => <MemberName member={member} />,
        },
        {
          header: t("invites.state"),
          renderCell: ({ invite: { state } }) => (
            <StatusLabel
              {...STATE_STYLES[state]}
              label={t(`invites.states.${state}`)}
            />
          ),
        },
        {
          header: t("invites.type"),
          isSecondary: true,
          renderCell: ({ invite }) =>
            invite.singleUse
              ? t("invites.singleUse.name")
              : t("invites.reusable.useCount", { count: invite.useCount }),
        },
        {
          header: t("invites.expires"),
          isSecondary: true,
          renderCell: ({ invite }) => formatDateTime(invite.expiresAt),
        },
      ]}
      renderActions={renderActions}
    />
  )
}
