import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useClient } from "../clientContext"
import { useAudioSetting } from "../selectors"
import { Section } from "./Section"
import { SwitchRow } from "./SwitchRow"

const TALK_OPTIONS = [
  "oneTalkAtATime",
  "muteHeadsetWhileTalking",
  "micAlwaysOn",
  "beeps",
  "vibrate",
] as const

function TalkOptionSwitch({
  option,
}: {
  option: (typeof TALK_OPTIONS)[number]
}): ReactNode {
  const { t } = useTranslation()
  const { settings } = useClient()
  const isOn = useAudioSetting(option)
  return (
    <SwitchRow
      title={t(`settings.talk.${option}.title`)}
      description={t(`settings.talk.${option}.hint`)}
      isOn={isOn}
      onChange={(value) => settings.updateAudio({ [option]: value })}
    />
  )
}

export function TalkSection(): ReactNode {
  const { t } = useTranslation()
  return (
    <Section icon="gesture-tap" title={t("settings.talk.title")}>
      {TALK_OPTIONS.map((option) => (
        <TalkOptionSwitch key={option} option={option} />
      ))}
    </Section>
  )
}
