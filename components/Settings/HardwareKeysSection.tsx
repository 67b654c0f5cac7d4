import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { useAudioSetting } from "../selectors"
import { useBlurEffect } from "../useBlurEffect"
import { KeyTestResults } from "./KeyTestResults"
import { Section } from "./Section"
import { SwitchRow } from "./SwitchRow"
import { useHardwareLineText } from "./useHardwareLineText"

export function HardwareKeysSection(): ReactNode {
  const { t } = useTranslation()
  const { audio, controls, settings } = useClient()
  const isEnabled = useAudioSetting("hardwarePtt")
  const lineText = useHardwareLineText()
  const keyTest = useClientState("controls", (state) => state.keyTest)
  useBlurEffect(controls.stopKeyTest)

  const { hasVolumeKeyTalk, hasHeadsetButtonTalk } = audio.capabilities
  if (!hasVolumeKeyTalk && !hasHeadsetButtonTalk) return null

  const hints = [
    hasVolumeKeyTalk && t("settings.keys.volumeKeyHint"),
    hasHeadsetButtonTalk && t("settings.keys.headsetButtonHint"),
    lineText,
  ]
  return (
    <Section icon="gesture-tap-button" title={t("settings.keys.title")}>
      <SwitchRow
        title={t("settings.keys.pushToTalk")}
        description={hints.filter(Boolean).join(" ")}
        isOn={isEnabled}
        onChange={(hardwarePtt) => settings.updateAudio({ hardwarePtt })}
      />
      <SwitchRow
        title={t("settings.keys.test")}
        description={t("settings.keys.testHint")}
        isOn={keyTest !== null}
        onChange={(isOn) =>
          isOn ? controls.startKeyTest() : controls.stopKeyTest()
        }
      />
      {keyTest && <KeyTestResults keyTest={keyTest} />}
    </Section>
  )
}
