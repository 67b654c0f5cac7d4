import { describe, expect, it } from "vitest"
import { DARK_THEME, LIGHT_THEME } from "../theme"

const SURFACES = [
  "surface",
  "surfaceContainer",
  "surfaceContainerHigh",
  "listenContainer",
  "callContainer",
]
const TEXT_PAIRS = [
  ...SURFACES.map((surface) => ["onSurface", surface]),
  ...SURFACES.map((surface) => ["onSurfaceVariant", surface]),
  ["onPrimary", "primary"],
  ["onPrimary", "listen"],
  ["onTally", "program"],
  ["onTally", "preview"],
  ["onTalk", "talk"],
  ["onCall", "call"],
  ["onError", "error"],
  ["error", "surfaceContainer"],
  ["talkAccent", "surfaceContainer"],
  ["listen", "surfaceContainer"],
  ["listen", "listenContainer"],
  ["call", "surface"],
  ["outline", "surfaceBright"],
]

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ["light", LIGHT_THEME.colors],
  ["dark", DARK_THEME.colors],
])("%s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)(
    "%s on %s has a contrast of at least 4.5",
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5)
    },
  )
})
