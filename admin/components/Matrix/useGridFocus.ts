import { type FocusEvent, type KeyboardEvent, useState } from "react"
import { flushSync } from "react-dom"
import {
  clampPosition,
  getNextPosition,
  type GridPosition,
} from "../../utils/gridNavigation"

interface GridFocus {
  /** The grid's only tab stop. It must be rendered even when it is scrolled out of view. */
  activePosition: GridPosition
  gridProps: {
    onFocus: (event: FocusEvent<HTMLElement>) => void
    onKeyDown: (event: KeyboardEvent<HTMLElement>) => void
  }
}

/** Returns null for an element in a header's menu, whose events bubble through a portal. */
function getCellPosition(element: Element): GridPosition | null {
  const row = element.closest("[aria-rowindex]")
  const cell = element.closest("[aria-colindex]")
  if (!row || !cell) return null
  return {
    rowIndex: Number(row.ariaRowIndex) - 1,
    columnIndex: Number(cell.ariaColIndex) - 1,
  }
}

/** A roving tab index for a virtualised ARIA grid. */
export function useGridFocus(lastPosition: GridPosition): GridFocus {
  const [position, setPosition] = useState({ rowIndex: 1, columnIndex: 1 })
  const activePosition = clampPosition(position, lastPosition)

  function trackFocus(event: FocusEvent<HTMLElement>): void {
    const focusedPosition = getCellPosition(event.target)
    if (focusedPosition) setPosition(focusedPosition)
  }

  function moveFocus(event: KeyboardEvent<HTMLElement>): void {
    const grid = event.currentTarget
    const currentPosition = getCellPosition(event.target as Element)
    const nextPosition =
      currentPosition && getNextPosition(currentPosition, lastPosition, event)
    if (!nextPosition) return
    event.preventDefault()
    flushSync(() => setPosition(nextPosition))

    const { scrollTop, scrollLeft } = grid
    const tabStop = grid.querySelector<HTMLElement>('[tabindex="0"]')
    tabStop?.focus({ preventScroll: true })
    tabStop?.scrollIntoView({ block: "nearest", inline: "nearest" })
    // A sticky header is always in view along its own axis.
    if (nextPosition.rowIndex === 0) grid.scrollTop = scrollTop
    if (nextPosition.columnIndex === 0) grid.scrollLeft = scrollLeft
  }

  return {
    activePosition,
    gridProps: { onFocus: trackFocus, onKeyDown: moveFocus },
  }
}
