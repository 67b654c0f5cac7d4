import {
  createTheme,
  type CSSVariablesResolver,
  defaultVariantColorsResolver,
  type VariantColorsResolver,
} from "@mantine/core"

/** The phone app's colour roles. Colour means state and nothing else. */
const SIGNAL_COLORS = {
  "--color-program": "#DC2626",
  "--color-preview": "#15803D",
  "--color-on-tally": "#FFFFFF",
  "--color-talk": "#FFB224",
  "--color-on-talk": "#1B1C1D",
}

const LIGHT_COLORS = {
  "--color-surface": "#FAFAFA",
  "--color-surface-bright": "#FFFFFF",
  "--color-surface-container": "#EFEFEF",
  "--color-surface-container-high": "#DEDFE0",
  "--color-on-surface": "#1B1C1D",
  "--color-on-surface-variant": "#55585A",
  "--color-outline": "#7B7E80",
  "--color-outline-variant": "#CFD1D2",
  "--color-divider": "#E8E8E8",
  "--color-hover": "#F5F5F5",
  "--color-on-primary": "#FFFFFF",
  "--color-error": "#B3261E",
  "--color-on-error": "#FFFFFF",
  "--color-listen": "#0B57B0",
  "--color-listen-container": "#D3E5FB",
  "--color-call": "#6430C2",
  "--color-call-container": "#E8DEFB",
}

const DARK_COLORS: typeof LIGHT_COLORS = {
  "--color-surface": "#121314",
  "--color-surface-bright": "#1E2021",
  "--color-surface-container": "#1E2021",
  "--color-surface-container-high": "#303234",
  "--color-on-surface": "#E8E8E8",
  "--color-on-surface-variant": "#A9ACAE",
  "--color-outline": "#85888A",
  "--color-outline-variant": "#3D4042",
  "--color-divider": "#303234",
  "--color-hover": "#27292A",
  "--color-on-primary": "#121314",
  "--color-error": "#FFB4AB",
  "--color-on-error": "#690005",
  "--color-listen": "#6CB6FF",
  "--color-listen-container": "#12304F",
  "--color-call": "#C9A8FF",
  "--color-call-container": "#34215C",
}

const MANTINE_COLORS = {
  "--mantine-color-anchor": "var(--color-on-surface)",
  "--mantine-color-dimmed": "var(--color-on-surface-variant)",
  "--mantine-color-error": "var(--color-error)",
  "--mantine-color-placeholder": "var(--color-outline)",
  "--mantine-primary-color-contrast": "var(--color-on-primary)",
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: SIGNAL_COLORS,
  light: { ...LIGHT_COLORS, ...MANTINE_COLORS },
  dark: { ...DARK_COLORS, ...MANTINE_COLORS },
})

const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input)
  switch (input.variant) {
    case "filled":
      return { ...colors, color: "var(--color-on-primary)" }
    case "subtle":
      return { ...colors, hover: "var(--color-surface-container-high)" }
    case "destructive":
      return {
        background: "var(--color-error)",
        hover: "color-mix(in srgb, var(--color-error) 88%, black)",
        color: "var(--color-on-error)",
        border: "none",
      }
    default:
      return colors
  }
}

const HINT_BELOW_INPUT = {
  inputWrapperOrder: ["label", "input", "error", "description"],
}

export const theme = createTheme({
  fontFamily: "'Inter Variable', sans-serif",
  headings: {
    sizes: {
      h1: { fontSize: "1.5rem", fontWeight: "700" },
      h2: { fontSize: "1rem", fontWeight: "600" },
      h3: { fontSize: "0.875rem", fontWeight: "600" },
    },
  },
  fontSizes: { xs: "0.8125rem" },
  radius: { sm: "6px", md: "10px", lg: "14px" },
  defaultRadius: "md",
  cursorType: "pointer",
  respectReducedMotion: true,
  black: "#1B1C1D",
  // prettier-ignore
  colors: {
    gray: ["#F5F5F5", "#EFEFEF", "#E8E8E8", "#DEDFE0", "#CFD1D2", "#A9ACAE", "#7B7E80", "#55585A", "#3D4042", "#1B1C1D"],
    dark: ["#E8E8E8", "#CFD1D2", "#A9ACAE", "#85888A", "#3D4042", "#303234", "#27292A", "#1E2021", "#171819", "#121314"],
  },
  primaryColor: "gray",
  primaryShade: { light: 9, dark: 2 },
  variantColorResolver: resolveVariantColors,
  components: {
    ActionIcon: { defaultProps: { variant: "subtle", size: "lg" } },
    Badge: {
      defaultProps: { radius: "sm", tt: "none", fw: 500, fz: "0.75rem", px: 8 },
    },
    Checkbox: { defaultProps: { iconColor: "var(--color-on-primary)" } },
    Radio: { defaultProps: { iconColor: "var(--color-on-primary)" } },
    RadioIndicator: { defaultProps: { iconColor: "var(--color-on-primary)" } },
    InputWrapper: {
      defaultProps: HINT_BELOW_INPUT,
      styles: { label: { marginBottom: 4 } },
    },
    Menu: { defaultProps: { shadow: "md", position: "bottom-end" } },
    Modal: {
      defaultProps: { radius: "lg", padding: "lg" },
      styles: {
        title: {
          fontSize: "1.125rem",
          fontWeight: 600,
          lineHeight: 1.3,
          minWidth: 0,
        },
      },
    },
    NumberInput: {
      defaultProps: {
        hideControls: true,
        allowDecimal: false,
        allowNegative: false,
        allowLeadingZeros: false,
      },
    },
    Text: { defaultProps: { size: "sm" } },
  },
})
