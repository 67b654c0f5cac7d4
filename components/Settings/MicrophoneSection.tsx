import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { selectIsCapturing } from "@/stores/audio"
import { SETTING_RANGES } from "@/utils/settings"
import { useClient, useClientState } from "../clientContext"
import { useAudioSetting } from "../selectors"
import { useBlurEffect } from "../useBlurEffect"
import { DecibelSlider } from "./DecibelSlider"
import { MicrophoneMeter } from "./MicrophoneMeter"
import { Section } from "./Section"
import { SliderRow } from "./SliderRow"
import { SwitchRow } from "./SwitchRow"

export function MicrophoneSection(): ReactNode {
  const { t } = useTranslation()
  const { controls, settings } = useClient()
  const sidetone = useAudioSetting("sidetone")
  const isOnSpeaker = useClientState(
    "audio",
    (state) => state.activeRoute === "speaker",
  )
  const isCapturing = useClientState("audio", selectIsCapturing)
  const isCheckActive = useClientState(
    "controls",
    (state) => state.isMicrophoneCheckActive,
  )
  useBlurEffect(controls.stopMicrophoneCheck)

  return (
    <Section icon="microphone" title={t("settings.microphone.title")}>
      <SwitchRow
        title={t("settings.microphone.check")}
        description={
          isCapturing
            ? t("settings.microphone.checkHint")
            : t("settings.microphone.checkUnavailable")
        }
        isOn={isCheckActive}
        isDisabled={!isCapturing && !isCheckActive}
        onChange={(isOn) =>
          isOn
            ? controls.startMicrophoneCheck()
            : controls.stopMicrophoneCheck()
        }
      />
      {isCheckActive && <MicrophoneMeter />}
      <DecibelSlider
        setting="micGainDb"
        title={t("settings.microphone.micGainDb")}
      />
      <DecibelSlider
        setting="noiseGateDb"
        title={t("settings.microphone.noiseGateDb")}
      />
      <SliderRow
        title={t("settings.microphone.sidetone")}
        description={
          isOnSpeaker
            ? t("settings.microphone.sidetoneOff")
            : t("settings.microphone.sidetoneHint")
        }
        range={SETTING_RANGES.sidetone}
        value={sidetone}
        onChange={(value) => settings.updateAudio({ sidetone: value })}
      />
    </Section>
  )
}
