import { describe, expect, it } from "vitest"
import { createI18n } from "../i18n"

function listPlaceholdersByKey(resources) {
  return Object.fromEntries(
    Object.entries(resources).map(([key, value]) => [
      key,
      typeof value === "string"
        ? (value.match(/{{\w+}}/g) ?? []).toSorted()
        : listPlaceholdersByKey(value),
    ]),
  )
}

describe("locales", () => {
  it.each(["de", "es", "fr"])(
    "%s has the keys and placeholders of English",
    (language) => {
      const i18n = createI18n([language])

      const placeholders = listPlaceholdersByKey(
        i18n.getResourceBundle(language, "common"),
      )

      expect(placeholders).toEqual(
        listPlaceholdersByKey(i18n.getResourceBundle("en", "common")),
      )
    },
  )
})

describe("createI18n", () => {
  it("uses the first supported language, whatever its region", () => {
    expect(createI18n(["ja-JP", "fr-CA", "de-DE"]).language).toBe("fr")
  })

  it("falls back to English", () => {
    expect(createI18n(["ja-JP"]).language).toBe("en")
  })

  it.each(["Sound & <Light>", "$t(appName)", "{{name}}", "$&"])(
    "interpolates the name %s as plain text",
    (name) => {
      expect(createI18n(["en"]).t("calls.from", { name })).toBe(`from ${name}`)
    },
  )
})
