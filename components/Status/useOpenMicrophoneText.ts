import { PRIORITY_TARGET } from "@oncans/protocol"
import { useTranslation } from "react-i18next"
import { useClientState } from "../clientContext"
import { formatLineNames } from "../formatLineNames"
import { useLines, useMemberName } from "../selectors"

/** Reads the keys' modes, not the targets, so that the strip stays while a roster scroll suspends talk. */
export function useOpenMicrophoneText(): string | null {
  const { t } = useTranslation()
  const lines = useLines()
  const modes = useClientState("talk", (state) => state.modes)
  const calleeName = useMemberName(
    useClientState("talk", (state) => state.calleeId),
  )

  if (calleeName !== undefined)
    return t("openMicrophone.private", { name: calleeName })
  if (modes.has(PRIORITY_TARGET)) return t("openMicrophone.priority")
  if (modes.size === 0) return null
  return t("openMicrophone.lines", {
    lines: formatLineNames(lines, [...modes.keys()]),
  })
}
