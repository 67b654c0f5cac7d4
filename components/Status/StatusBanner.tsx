import type { ReactNode } from "react"
import { View } from "react-native"
import { useAppTheme } from "@/utils/theme"
import { FixedText } from "../Controls/AppText"
import { CompactButton } from "../Controls/CompactButton"
import { Icon } from "../Controls/Icon"
import { dockStyles } from "./dockStyles"
import type { Banner } from "./useBanner"

/** Fills a parent of fixed height. */
export function StatusBanner({ banner }: { banner: Banner }): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View
      style={[
        dockStyles.bar,
        dockStyles.fill,
        { backgroundColor: colors.primary },
      ]}
    >
      <Icon name={banner.icon} color="onPrimary" />
      <View role="alert" accessible style={dockStyles.fill}>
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
