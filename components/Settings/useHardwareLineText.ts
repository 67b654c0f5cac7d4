import { useTranslation } from "react-i18next"
import { useClientState } from "../clientContext"
import { useAudioSetting, useLines } from "../selectors"

/** Says which line the hardware keys talk on. null while they talk on none. */
export function useHardwareLineText(): string | null {
  const { t } = useTranslation()
  const isEnabled = useAudioSetting("hardwarePtt")
  const lineId = useClientState("talk", (state) => state.hardwareLineId)
  const line = useLines().find(({ id }) => id === lineId)
  return isEnabled && line ? t("settings.keys.line", { line: line.name }) : null
}
