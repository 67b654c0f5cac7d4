import i18next from "i18next"
import { initReactI18next } from "react-i18next"
import common from "../locales/en/common.json"
import gallery from "../locales/en/gallery.json"
import production from "../locales/en/production.json"

const translation = { ...common, ...production, ...gallery }

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation }
  }
}

void i18next.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  // React escapes text, so escaping here too would show entities in names.
  interpolation: { escapeValue: false },
})
