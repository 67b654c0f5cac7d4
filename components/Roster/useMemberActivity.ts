import { isPrivateTarget, type Member, PRIORITY_TARGET } from "@oncans/protocol"
import { useTranslation } from "react-i18next"
import { useClientState } from "../clientContext"
import { formatLineNames } from "../formatLineNames"
import { useIsConnected, useLines } from "../selectors"

export interface MemberActivity {
  kind: "call" | "talking" | "quiet"
  text: string | null
}

export function useMemberActivity({
  id,
  online,
  talkingOn,
}: Member): MemberActivity {
  const { t } = useTranslation()
  const lines = useLines()
  const isConnected = useIsConnected()
  const isCallee = useClientState("talk", (state) => state.calleeId === id)

  // Without a connection, nobody's presence is known.
  if (!online)
    return { kind: "quiet", text: isConnected ? t("roster.offline") : null }
  if (isCallee) return { kind: "call", text: t("roster.privateCall") }
  // The server shows another member's private call to its callee only.
  if (talkingOn.some(isPrivateTarget))
    return { kind: "call", text: t("roster.callingYou") }
  if (talkingOn.includes(PRIORITY_TARGET))
    return { kind: "call", text: t("panel.priorityKey") }
  if (talkingOn.length === 0) return { kind: "quiet", text: null }

  // The user knows the names of their own lines only.
  const lineNames = formatLineNames(lines, talkingOn)
  return {
    kind: "talking",
    text: lineNames
      ? t("roster.talkingOn", { lines: lineNames })
      : t("roster.talking"),
  }
}
