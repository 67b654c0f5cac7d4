import type { Line } from "@oncans/protocol"
import { useTranslation } from "react-i18next"
import { useShallow } from "zustand/react/shallow"
import { selectTalkerNames } from "@/stores/roster"
import { useClientState } from "../clientContext"
import { useIsConnected, useMemberName } from "../selectors"

export interface LineActivity {
  kind: "called" | "talking" | "live" | "quiet"
  /** Who is calling or talking; otherwise the line's kind or feed state. */
  caption: string
  isTransmitting: boolean
}

export function useLineActivity(line: Line): LineActivity {
  const { t } = useTranslation()
  const isConnected = useIsConnected()
  const isTransmitting = useClientState("talk", (state) =>
    state.targets.includes(line.id),
  )
  const talkerNames = useClientState(
    "roster",
    useShallow((state) => selectTalkerNames(state, line.id)),
  )
  const isFeedLive = useClientState("production", (state) =>
    state.liveFeedLineIds.includes(line.id),
  )
  const callerId = useClientState("calls", (state) =>
    state.callSignals.get(line.id),
  )
  const callerName = useMemberName(callerId)

  function createActivity(
    kind: LineActivity["kind"],
    caption: string,
  ): LineActivity {
    return { kind, caption, isTransmitting }
  }

  if (callerName !== undefined)
    return createActivity(
      "called",
      t("panel.callSignalFrom", { name: callerName }),
    )
  if (isTransmitting)
    return createActivity(
      "talking",
      [t("panel.you"), ...talkerNames].join(", "),
    )
  if (talkerNames.length > 0)
    return createActivity("live", talkerNames.join(", "))
  if (isFeedLive) return createActivity("live", t("panel.feedLive"))
  if (line.kind === "programme" && isConnected)
    return createActivity("quiet", t("panel.feedAbsent"))
  return createActivity("quiet", t(`lineKinds.${line.kind}`))
}
