import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CORNER, SPACE, useAppTheme } from "@/utils/theme"

export function Card({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme()
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceContainer }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.lg,
  },
})
