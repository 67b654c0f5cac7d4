import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SPACE, useAppTheme } from "@/utils/theme"
import { AppText } from "../Controls/AppText"
import { Icon, type IconName } from "../Controls/Icon"

interface SectionProps {
  icon: IconName
  title: string
  children: ReactNode
}

export function Section({ icon, title, children }: SectionProps): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View>
      <View style={[styles.heading, { borderColor: colors.outlineVariant }]}>
        <Icon name={icon} />
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    marginTop: SPACE.xl,
    marginBottom: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
})
