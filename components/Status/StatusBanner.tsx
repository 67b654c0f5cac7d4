import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CORNER, SPACE, useAppTheme } from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { CompactButton } from "../Controls/CompactButton"
import { Icon } from "../Controls/Icon"
import type { Banner } from "./useBanner"

/** Fills a parent of fixed height. */
export function StatusBanner({ banner }: { banner: Banner }): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={[styles.banner, { backgroundColor: colors.primary }]}>
      <Icon name={banner.icon} color="onPrimary" />
      <View role="alert" accessible style={styles.text}>
        <FixedText variant="label" color="onPrimary" adjustsFontSizeToFit>
          {banner.title}
        </FixedText>
        <FixedText variant="caption" color="onPrimary" numberOfLines={2}>
          {banner.hint}
        </FixedText>
      </View>
      {banner.action && <CompactButton {...banner.action} color="onPrimary" />}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingStart: SPACE.md,
    paddingEnd: SPACE.sm,
    borderRadius: CORNER.lg,
  },
  text: { flex: 1 },
})
