import { createContext, useContext } from "react"

/** Tally and talk look the same in both themes, so that a crew learns each colour once. */
const SIGNAL_COLORS = {
  program: "#DC2626",
  preview: "#15803D",
  onTally: "#FFFFFF",
  talk: "#FFB224",
  onTalk: "#1B1C1D",
}

const LIGHT_COLORS = {
  ...SIGNAL_COLORS,
  surface: "#FAFAFA",
  surfaceBright: "#FFFFFF",
  surfaceContainer: "#EFEFEF",
  surfaceContainerHigh: "#DEDFE0",
  onSurface: "#1B1C1D",
  onSurfaceVariant: "#55585A",
  outline: "#707375",
  outlineVariant: "#CFD1D2",
  primary: "#1B1C1D",
  onPrimary: "#FFFFFF",
  error: "#B3261E",
  onError: "#FFFFFF",
  talkAccent: "#8A5300",
  listen: "#0B57B0",
  listenContainer: "#D3E5FB",
  call: "#6430C2",
  onCall: "#FFFFFF",
  callContainer: "#E8DEFB",
}

export type ColorRole = keyof typeof LIGHT_COLORS

const DARK_COLORS: Record<ColorRole, string> = {
  ...SIGNAL_COLORS,
  surface: "#121314",
  surfaceBright: "#1E2021",
  surfaceContainer: "#1E2021",
  surfaceContainerHigh: "#303234",
  onSurface: "#E8E8E8",
  onSurfaceVariant: "#A9ACAE",
  outline: "#85888A",
  outlineVariant: "#3D4042",
  primary: "#E8E8E8",
  onPrimary: "#121314",
  error: "#FFB4AB",
  onError: "#690005",
  talkAccent: "#FFB224",
  listen: "#6CB6FF",
  listenContainer: "#12304F",
  call: "#C9A8FF",
  onCall: "#1F0F42",
  callContainer: "#34215C",
}

export interface Theme {
  isDark: boolean
  colors: Record<ColorRole, string>
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS }
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS }

export const AppThemeContext = createContext(LIGHT_THEME)

export function useAppTheme(): Theme {
  return useContext(AppThemeContext)
}

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const CORNER = { sm: 6, md: 10, lg: 14, xl: 24 } as const
export const ICON = { sm: 18, md: 24, lg: 28, xl: 48 } as const

export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const

export const TYPE_SCALE = {
  numeral: { fontFamily: FONT_FAMILY.bold, fontSize: 52, lineHeight: 60 },
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 32, lineHeight: 40 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: {
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: 13,
    lineHeight: 17,
  },
  small: { fontFamily: FONT_FAMILY.semiBold, fontSize: 11, lineHeight: 14 },
  key: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 18 },
} as const

export const MIN_TARGET_SIZE = 44
export const MAX_CONTENT_WIDTH = 640
/** Centres a list or a form on a tablet. */
export const CONTENT_COLUMN = {
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: "center",
} as const
export const SCREEN_PADDING = 10
export const OUTLINE_WIDTH = 2
export const PRESSED_OPACITY = 0.6
export const DISABLED_OPACITY = 0.4

/** The limit on the system text size in bars and keys, which cannot scroll or grow freely. */
export const MAX_FIXED_FONT_SCALE = 1.3
