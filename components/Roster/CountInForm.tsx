import { MAX_COUNT_IN_SECONDS, MIN_COUNT_IN_SECONDS } from "@oncans/protocol"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { SPACE } from "@/utils/theme"
import { AppButton } from "../Controls/AppButton"
import { FixedText } from "../Controls/AppText"
import { IconButton } from "../Controls/IconButton"
import { SegmentedControl } from "../Controls/SegmentedControl"

const DEFAULT_SECONDS = 10
const PRESET_SECONDS = [MIN_COUNT_IN_SECONDS, 5, 10, 20, MAX_COUNT_IN_SECONDS]

export function CountInForm({
  onStart,
}: {
  onStart: (seconds: number) => void
}): ReactNode {
  const { t } = useTranslation()
  const [seconds, setSeconds] = useState(DEFAULT_SECONDS)

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t("countIn.shorter")}
          isDisabled={seconds <= MIN_COUNT_IN_SECONDS}
          onPress={() => setSeconds(seconds - 1)}
        />
        <FixedText variant="numeral" isTabular style={styles.value}>
          {t("units.seconds", { value: seconds })}
        </FixedText>
        <IconButton
          icon="plus"
          label={t("countIn.longer")}
          isDisabled={seconds >= MAX_COUNT_IN_SECONDS}
          onPress={() => setSeconds(seconds + 1)}
        />
      </View>
      <SegmentedControl
        label={t("countIn.duration")}
        options={PRESET_SECONDS.map((value) => ({
          value,
          label: String(value),
        }))}
        selectedValue={seconds}
        onSelect={setSeconds}
      />
      <AppButton label={t("countIn.start")} onPress={() => onStart(seconds)} />
    </>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", paddingHorizontal: SPACE.sm },
  value: { flex: 1, textAlign: "center" },
})
