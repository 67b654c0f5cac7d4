import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SPACE } from "@/utils/theme"
import { AppText } from "./AppText"
import {
  SegmentedControl,
  type SegmentedControlProps,
} from "./SegmentedControl"

/** Three options to a row on a phone. */
const MIN_OPTION_WIDTH = 85

/** A segmented control under its visible label. */
export function ChoiceRow<Value extends string>(
  props: SegmentedControlProps<Value>,
): ReactNode {
  return (
    <View style={styles.row}>
      <AppText>{props.label}</AppText>
      <SegmentedControl minOptionWidth={MIN_OPTION_WIDTH} {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
})
