import { PRIORITY_TARGET } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { selectTalkMode } from "@/stores/talk"
import { useClient, useClientState } from "../clientContext"
import { useCanTalk } from "../selectors"
import { CallKey, type CallKeyColors } from "./CallKey"

const IDLE_COLORS: CallKeyColors = {
  background: "surface",
  outline: "call",
  foreground: "call",
}

export function PriorityKey(): ReactNode {
  const { t } = useTranslation()
  const { talk } = useClient()
  const canTalk = useCanTalk()
  const mode = useClientState("talk", (state) =>
    selectTalkMode(state, PRIORITY_TARGET),
  )

  return (
    <CallKey
      testID="priority"
      icon="bullhorn"
      title={t("panel.priority")}
      label={t("panel.priorityKey")}
      valueText={t("panel.priorityAudience")}
      idleColors={IDLE_COLORS}
      isOpen={mode !== "idle"}
      isDisabled={!canTalk}
      onPress={() => talk.pressKey(PRIORITY_TARGET)}
      onRelease={() => talk.releaseKey(PRIORITY_TARGET)}
      onCancel={() => talk.cancelKey(PRIORITY_TARGET)}
      onToggleLatch={() => talk.toggleLatch(PRIORITY_TARGET)}
    />
  )
}
