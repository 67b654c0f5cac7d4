import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { useCanTalk, useMember } from "../selectors"
import { CallKey, type CallKeyColors } from "./CallKey"

const IDLE_COLORS: CallKeyColors = {
  background: "surfaceContainerHigh",
  outline: "surfaceContainerHigh",
  foreground: "onSurface",
}

export function ReplyKey(): ReactNode {
  const { t } = useTranslation()
  const { talk } = useClient()
  const canTalk = useCanTalk()
  const calleeId = useClientState("talk", (state) => state.calleeId)
  const lastCallerId = useClientState(
    "calls",
    (state) => state.lastPrivateCallerId,
  )
  // An open call keeps its callee when someone else calls in the meantime.
  const addressee = useMember(calleeId ?? lastCallerId)
  const isOpen = calleeId !== null

  function toggleLatch(): void {
    if (addressee) talk.togglePrivateLatch(addressee.id)
  }

  return (
    <CallKey
      testID="reply"
      icon="reply"
      title={t("panel.reply")}
      label={t("panel.replyKey")}
      valueText={addressee?.displayName ?? t("panel.noCaller")}
      idleColors={IDLE_COLORS}
      isOpen={isOpen}
      isDisabled={!isOpen && !(canTalk && addressee?.online)}
      onPress={talk.pressReply}
      onRelease={talk.releaseReply}
      onCancel={talk.cancelReply}
      onToggleLatch={toggleLatch}
    />
  )
}
