import { useVirtualizer } from "@tanstack/react-virtual"
import { useMemo } from "react"

export interface GridItem<Item> {
  item: Item
  /** Counted from 1, since the header has index 0. */
  gridIndex: number
  offsetPx: number
}

interface AxisOptions {
  scrollElement: HTMLElement | null
  horizontal: boolean
  itemSizePx: number
  /** This item is always included, so that scrolling does not drop the keyboard focus. */
  focusedGridIndex: number
}

/** Returns the rows or columns to render. The array changes only when its content does. */
export function useVirtualItems<Item>(
  items: Item[],
  { scrollElement, horizontal, itemSizePx, focusedGridIndex }: AxisOptions,
): GridItem<Item>[] {
  // eslint-disable-next-line react-hooks/incompatible-library -- The console is built without React Compiler.
  const virtualItems = useVirtualizer({
    horizontal,
    count: items.length,
    overscan: horizontal ? 1 : 4,
    estimateSize: () => itemSizePx,
    getScrollElement: () => scrollElement,
  }).getVirtualItems()

  const firstIndex = virtualItems[0]?.index ?? 0
  const lastIndex = virtualItems.at(-1)?.index ?? 0
  const focusedIndex = focusedGridIndex - 1
  const extraIndex =
    focusedIndex < firstIndex || focusedIndex > lastIndex ? focusedIndex : null

  return useMemo(
    () =>
      items.flatMap((item, index) =>
        (index >= firstIndex && index <= lastIndex) || index === extraIndex
          ? [{ item, gridIndex: index + 1, offsetPx: index * itemSizePx }]
          : [],
      ),
    [items, firstIndex, lastIndex, extraIndex, itemSizePx],
  )
}
