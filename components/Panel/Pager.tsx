import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { SPACE } from "@/utils/theme"
import { useScreenLayout } from "../useScreenLayout"
import type { GridPage } from "./gridLayout"
import { PageButton } from "./PageButton"

interface PagerProps {
  pages: readonly GridPage<Line>[]
  selectedIndex: number
  onSelect: (pageIndex: number) => void
}

export function Pager({
  pages,
  selectedIndex,
  onSelect,
}: PagerProps): ReactNode {
  const { isLandscape } = useScreenLayout()
  if (pages.length <= 1) return null

  return (
    <ScrollView
      horizontal={!isLandscape}
      bounces={false}
      style={[styles.pager, isLandscape && styles.sidePager]}
      contentContainerStyle={[
        styles.buttons,
        isLandscape && styles.wrappedButtons,
      ]}
    >
      {pages.map((page, index) => (
        <PageButton
          key={index}
          pageNumber={index + 1}
          lines={page.map((tile) => tile.item)}
          isSelected={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, flexShrink: 0 },
  sidePager: { maxHeight: "45%" },
  buttons: { flexGrow: 1, flexDirection: "row", gap: SPACE.xs },
  wrappedButtons: { flexWrap: "wrap" },
})
