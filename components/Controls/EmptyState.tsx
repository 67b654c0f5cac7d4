import type { ReactNode } from "react"
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native"
import { SPACE, useAppTheme } from "@/utils/theme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

interface EmptyStateProps {
  icon: IconName
  title: string
  description: string
}

export function EmptyState({
  icon,
  title,
  description,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
    >
      <Icon name={icon} size="xl" color="outline" />
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {description}
      </AppText>
    </ScrollView>
  )
}

export function LoadingState({ title }: { title: string }): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={styles.container}>
      <ActivityIndicator
        size="large"
        color={colors.onSurfaceVariant}
        aria-hidden
      />
      <AppText color="onSurfaceVariant" style={styles.text}>
        {title}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  text: { maxWidth: 360, textAlign: "center" },
})
