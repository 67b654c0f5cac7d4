import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SPACE } from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"
import type { Cue } from "./useCue"

/** The parent paints `cue.background`. */
export function CueDisplay({ cue }: { cue: Cue }): ReactNode {
  const isCallDuringCountIn =
    cue.kind !== "countIn" && cue.secondsRemaining !== undefined
  const titleVariant = isCallDuringCountIn ? "key" : "headline"
  return (
    <View testID="cue" accessible style={styles.cue}>
      <View style={styles.text}>
        <FixedText
          variant={titleVariant}
          color={cue.foreground}
          adjustsFontSizeToFit
        >
          {cue.title}
        </FixedText>
        <FixedText variant="label" color={cue.foreground}>
          {cue.caption}
        </FixedText>
      </View>
      {cue.secondsRemaining === undefined ? (
        <Icon name={cue.icon} size="lg" color={cue.foreground} />
      ) : (
        <FixedText
          testID="count-in"
          variant="numeral"
          isTabular
          allowFontScaling={false}
          color={cue.foreground}
        >
          {cue.secondsRemaining}
        </FixedText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  cue: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingEnd: SPACE.xs,
  },
  text: { flex: 1 },
})
