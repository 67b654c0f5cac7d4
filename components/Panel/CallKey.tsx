import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import {
  type ColorRole,
  CORNER,
  OUTLINE_WIDTH,
  SPACE,
  useAppTheme,
} from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { Icon, type IconName } from "../Controls/Icon"
import { useScreenLayout } from "../useScreenLayout"
import { HoldKey, type HoldKeyProps } from "./HoldKey"

export interface CallKeyColors {
  background: ColorRole
  outline: ColorRole
  foreground: ColorRole
}

const OPEN_COLORS: CallKeyColors = {
  background: "call",
  outline: "call",
  foreground: "onCall",
}

interface CallKeyProps extends Omit<HoldKeyProps, "style" | "children"> {
  icon: IconName
  title: string
  idleColors: CallKeyColors
}

/** The shared shape of Reply and Priority. `valueText` names the addressee. */
export function CallKey({
  icon,
  title,
  idleColors,
  ...keyProps
}: CallKeyProps): ReactNode {
  const { colors } = useAppTheme()
  const { isLandscape, isShort } = useScreenLayout()
  const { background, outline, foreground } = keyProps.isOpen
    ? OPEN_COLORS
    : idleColors
  const textStyle = isLandscape && styles.centeredText

  return (
    <HoldKey
      {...keyProps}
      style={[
        styles.key,
        !isLandscape && styles.rowKey,
        { backgroundColor: colors[background], borderColor: colors[outline] },
      ]}
    >
      {!isShort && (
        <Icon name={keyProps.isOpen ? "microphone" : icon} color={foreground} />
      )}
      <View style={styles.text}>
        <FixedText
          variant="key"
          color={foreground}
          adjustsFontSizeToFit
          style={textStyle}
        >
          {title}
        </FixedText>
        <FixedText variant="caption" color={foreground} style={textStyle}>
          {keyProps.valueText}
        </FixedText>
      </View>
    </HoldKey>
  )
}

const styles = StyleSheet.create({
  key: { borderWidth: OUTLINE_WIDTH, borderRadius: CORNER.lg },
  rowKey: { flexDirection: "row", gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  text: { flexShrink: 1, maxWidth: "100%" },
  centeredText: { textAlign: "center" },
})
