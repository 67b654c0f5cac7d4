import { StyleSheet } from "react-native"
import { CORNER, SPACE } from "@/utils/theme"

/** The shape of a banner and of the open-microphone strip: an icon, text and a button. */
export const dockStyles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.sm,
    borderRadius: CORNER.lg,
  },
  fill: { flex: 1 },
})
