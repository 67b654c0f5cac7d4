import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { DecibelSlider } from "./DecibelSlider"
import { Section } from "./Section"

const DUCK_SETTINGS = [
  "duckProgrammeDb",
  "duckPriorityDb",
  "duckPrivateDb",
] as const

export function DuckingSection(): ReactNode {
  const { t } = useTranslation()
  return (
    <Section icon="volume-minus" title={t("settings.ducking.title")}>
      {DUCK_SETTINGS.map((setting) => (
        <DecibelSlider
          key={setting}
          setting={setting}
          title={t(`settings.ducking.${setting}`)}
        />
      ))}
    </Section>
  )
}
