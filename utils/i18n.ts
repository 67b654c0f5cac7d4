import { createInstance, type i18n } from "i18next"
import de from "@/locales/de/common.json"
import en from "@/locales/en/common.json"
import es from "@/locales/es/common.json"
import fr from "@/locales/fr/common.json"

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common"
    resources: { common: typeof en }
  }
}

/** Each name is in its own language, so that a user can find it from any other. */
export const LANGUAGE_NAMES = {
  en: "English",
  de: "Deutsch",
  es: "Español",
  fr: "Français",
} as const

const FALLBACK_LANGUAGE = "en"

/** Creates an instance in the first supported language of `languageTags` (BCP 47). */
export function createI18n(languageTags: readonly string[]): i18n {
  const language = languageTags
    .map((tag) => tag.toLowerCase().replace(/-.*/, ""))
    .find((code) => code in LANGUAGE_NAMES)

  const instance = createInstance()
  void instance.init({
    resources: {
      de: { common: de },
      en: { common: en },
      es: { common: es },
      fr: { common: fr },
    },
    lng: language ?? FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}
