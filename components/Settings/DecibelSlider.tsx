import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type AudioSettings, SETTING_RANGES } from "@/utils/settings"
import { useClient } from "../clientContext"
import { useAudioSetting } from "../selectors"
import { SliderRow } from "./SliderRow"

interface DecibelSliderProps {
  setting: Extract<keyof AudioSettings, `${string}Db`>
  title: string
}

function formatSigned(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace("-", "−")
}

export function DecibelSlider({
  setting,
  title,
}: DecibelSliderProps): ReactNode {
  const { t } = useTranslation()
  const { settings } = useClient()
  const valueDb = useAudioSetting(setting)
  return (
    <SliderRow
      title={title}
      range={SETTING_RANGES[setting]}
      value={valueDb}
      valueText={t("units.decibels", { value: formatSigned(valueDb) })}
      onChange={(value) => settings.updateAudio({ [setting]: value })}
    />
  )
}
