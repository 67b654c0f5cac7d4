/** How a page button or a tab shows the activity on lines whose tiles are hidden. */
export const ACTIVITY_STYLES = {
  talking: { icon: "microphone", background: "talk", foreground: "onTalk" },
  called: { icon: "bell-ring", background: "primary", foreground: "onPrimary" },
  live: {
    icon: "waveform",
    background: "listenContainer",
    foreground: "listen",
  },
  quiet: {
    icon: null,
    background: "surfaceContainer",
    foreground: "onSurface",
  },
} as const
