import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { type LayoutRectangle, StyleSheet, View } from "react-native"
import { EmptyState, LoadingState } from "@/components/Controls/EmptyState"
import { arrangePages, GRID_GAP } from "@/components/Panel/gridLayout"
import { Pager } from "@/components/Panel/Pager"
import { PriorityKey } from "@/components/Panel/PriorityKey"
import { ReplyKey } from "@/components/Panel/ReplyKey"
import { TileGrid } from "@/components/Panel/TileGrid"
import {
  useCanSendEvent,
  useLines,
  useOwnMemberId,
} from "@/components/selectors"
import { StatusBanner } from "@/components/Status/StatusBanner"
import { useBanner } from "@/components/Status/useBanner"
import { useScreenLayout } from "@/components/useScreenLayout"
import { SCREEN_PADDING } from "@/utils/theme"

const SIDE_DOCK_WIDTH = 96

export function PanelScreen(): ReactNode {
  const { t } = useTranslation()
  const { isLandscape, fixedScale, dockHeight } = useScreenLayout()
  const lines = useLines()
  const isLoading = useOwnMemberId() === null
  const canSendPriority = useCanSendEvent("priorityStart")
  const banner = useBanner()
  const [gridLayout, setGridLayout] = useState<LayoutRectangle | null>(null)
  const [requestedPageIndex, setRequestedPageIndex] = useState(0)

  const pages = gridLayout
    ? arrangePages(lines, {
        ...gridLayout,
        textScale: fixedScale,
        containsPager: !isLandscape,
      })
    : []
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1)
  const page = pages[pageIndex]
  const pager = (
    <Pager
      pages={pages}
      selectedIndex={pageIndex}
      onSelect={setRequestedPageIndex}
    />
  )

  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <View
        testID="grid"
        style={styles.grid}
        onLayout={(event) => setGridLayout(event.nativeEvent.layout)}
      >
        {isLoading && <LoadingState title={t("panel.loading")} />}
        {!isLoading && lines.length === 0 && (
          <EmptyState
            icon="view-grid-outline"
            title={t("panel.emptyTitle")}
            description={t("panel.emptyHint")}
          />
        )}
        {page && <TileGrid page={page} />}
        {!isLandscape && pager}
      </View>
      <View
        style={[
          styles.dock,
          isLandscape
            ? { width: SIDE_DOCK_WIDTH * fixedScale }
            : [styles.row, { height: dockHeight }],
        ]}
      >
        {isLandscape && pager}
        {banner && !isLandscape ? (
          <StatusBanner banner={banner} />
        ) : (
          <>
            <ReplyKey />
            {canSendPriority && <PriorityKey />}
          </>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: GRID_GAP, padding: SCREEN_PADDING },
  row: { flexDirection: "row" },
  grid: { flex: 1, gap: GRID_GAP },
  dock: { gap: GRID_GAP },
})
