import type { ReactNode } from "react"
import { FlatList, StyleSheet, View } from "react-native"
import { CONTENT_COLUMN, SCREEN_PADDING, SPACE } from "@/utils/theme"
import { useMember } from "../selectors"
import { DockSpacer } from "../Status/FloatingDock"
import { useScreenLayout } from "../useScreenLayout"
import { MemberRow } from "./MemberRow"

const CELL_HEIGHT = 70

interface MemberCellProps {
  memberId: string
  height: number
  onOpenMenu: (memberId: string) => void
}

/** Subscribes to one member, so that a change renders one row and not the list. */
function MemberCell({
  memberId,
  height,
  onOpenMenu,
}: MemberCellProps): ReactNode {
  const member = useMember(memberId)
  return (
    <View style={[styles.cell, { height }]}>
      {member && <MemberRow member={member} onOpenMenu={onOpenMenu} />}
    </View>
  )
}

interface MemberListProps {
  memberIds: readonly string[]
  onOpenMenu: (memberId: string) => void
}

export function MemberList({
  memberIds,
  onOpenMenu,
}: MemberListProps): ReactNode {
  const height = Math.round(CELL_HEIGHT * useScreenLayout().fixedScale)
  return (
    <FlatList
      data={memberIds}
      keyExtractor={(memberId) => memberId}
      renderItem={({ item }) => (
        <MemberCell memberId={item} height={height} onOpenMenu={onOpenMenu} />
      )}
      getItemLayout={(_data, index) => ({
        index,
        length: height,
        offset: index * height,
      })}
      windowSize={7}
      ListFooterComponent={DockSpacer}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_PADDING },
  cell: { paddingBottom: SPACE.sm },
})
