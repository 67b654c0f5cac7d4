import {
  type AdminInvite,
  type AdminMember,
  createInvitePageUrl,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import { formatDateTime } from "./format"

export interface MemberInvite {
  member: AdminMember
  invite: AdminInvite
}

/** Returns the invites in roster order, each with its member. */
export function joinInvitesToMembers(
  invites: AdminInvite[],
  members: AdminMember[],
): MemberInvite[] {
  const invitesByMemberId = Map.groupBy(invites, (invite) => invite.memberId)
  return members.flatMap((member) =>
    (invitesByMemberId.get(member.id) ?? []).map((invite) => ({
      member,
      invite,
    })),
  )
}

export function isActiveInvite(invite: AdminInvite): boolean {
  return invite.state === "active"
}

/** Returns the members that nobody fills and that have no active invite. */
export function findUninvitedMembers(
  invites: AdminInvite[],
  members: AdminMember[],
): AdminMember[] {
  const invitedIds = new Set(
    invites.filter(isActiveInvite).map(({ memberId }) => memberId),
  )
  return members.filter(
    ({ id, userId }) => userId === null && !invitedIds.has(id),
  )
}

/** Returns tab-separated rows of name and link, which paste into a spreadsheet as two columns. */
export function formatLinkTable(
  rows: MemberInvite[],
  serverUrl: string,
): string {
  return rows
    .map(
      ({ member, invite }) =>
        `${member.displayName}\t${createInvitePageUrl(serverUrl, invite.code)}`,
    )
    .join("\n")
}

export function describeValidity({
  singleUse,
  expiresAt,
}: AdminInvite): string {
  const date = formatDateTime(expiresAt)
  return singleUse
    ? t("invites.singleUse.validity", { date })
    : t("invites.reusable.validity", { date })
}
