import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { preferencesSchema } from "@/stores/preferences"
import { LANGUAGE_NAMES } from "@/utils/i18n"
import { useClient, useClientState } from "../clientContext"
import { ChoiceRow } from "../Controls/ChoiceRow"
import { Section } from "./Section"

const THEMES = preferencesSchema.shape.theme.unwrap().options
const LANGUAGES = preferencesSchema.shape.language.unwrap().options

export function DisplaySection(): ReactNode {
  const { t } = useTranslation()
  const { settings } = useClient()
  const preferences = useClientState("preferences", (state) => state)

  return (
    <Section icon="theme-light-dark" title={t("settings.display.title")}>
      <ChoiceRow
        label={t("settings.display.theme")}
        options={THEMES.map((value) => ({
          value,
          label: t(`settings.display.${value}`),
        }))}
        selectedValue={preferences.theme}
        onSelect={(theme) => settings.updatePreferences({ theme })}
      />
      <ChoiceRow
        label={t("settings.display.language")}
        options={LANGUAGES.map((value) => ({
          value,
          label:
            value === "system"
              ? t("settings.display.system")
              : LANGUAGE_NAMES[value],
        }))}
        selectedValue={preferences.language}
        onSelect={(language) => settings.updatePreferences({ language })}
      />
    </Section>
  )
}
