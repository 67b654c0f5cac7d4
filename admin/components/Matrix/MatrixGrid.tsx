import { Box } from "@mantine/core"
import type { AdminLine, AdminMember } from "@oncans/protocol/admin"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { MatrixEdit } from "../../utils/matrix"
import { LineHeader } from "./LineHeader"
import classes from "./MatrixGrid.module.css"
import { MatrixRow } from "./MatrixRow"
import { useGridFocus } from "./useGridFocus"
import { useVirtualItems } from "./useVirtualItems"

const ROW_HEIGHT_PX = 46
const COLUMN_WIDTH_PX = 108

interface MatrixGridProps {
  members: AdminMember[]
  lines: AdminLine[]
  onEdit: (edit: MatrixEdit) => void
}

export function MatrixGrid({
  members,
  lines,
  onEdit,
}: MatrixGridProps): ReactElement {
  const { t } = useTranslation()
  const [scrollElement, setScrollElement] = useState<HTMLElement | null>(null)
  const { activePosition, gridProps } = useGridFocus({
    rowIndex: members.length,
    columnIndex: lines.length,
  })
  const rows = useVirtualItems(members, {
    scrollElement,
    horizontal: false,
    itemSizePx: ROW_HEIGHT_PX,
    focusedGridIndex: activePosition.rowIndex,
  })
  const columns = useVirtualItems(lines, {
    scrollElement,
    horizontal: true,
    itemSizePx: COLUMN_WIDTH_PX,
    focusedGridIndex: activePosition.columnIndex,
  })

  function getActiveColumnIndex(rowIndex: number): number | null {
    return rowIndex === activePosition.rowIndex
      ? activePosition.columnIndex
      : null
  }

  return (
    <Box
      ref={setScrollElement}
      role="grid"
      aria-label={t("matrix.gridLabel")}
      aria-rowcount={members.length + 1}
      aria-colcount={lines.length + 1}
      className={classes.grid}
      style={{
        "--row-height": `${ROW_HEIGHT_PX}px`,
        "--column-width": `${COLUMN_WIDTH_PX}px`,
        "--column-count": lines.length,
      }}
      {...gridProps}
    >
      <div role="row" aria-rowindex={1} className={classes.headerRow}>
        <div
          role="columnheader"
          aria-colindex={1}
          tabIndex={getActiveColumnIndex(0) === 0 ? 0 : -1}
          className={classes.corner}
        >
          {t("counts.members", { count: members.length })}
        </div>
        {columns.map((column) => (
          <LineHeader
            key={column.item.id}
            column={column}
            isActive={getActiveColumnIndex(0) === column.gridIndex}
            onEdit={onEdit}
          />
        ))}
      </div>
      <div
        role="rowgroup"
        className={classes.body}
        style={{ height: members.length * ROW_HEIGHT_PX }}
      >
        {rows.map(({ item, gridIndex, offsetPx }) => (
          <MatrixRow
            key={item.id}
            member={item}
            rowIndex={gridIndex}
            offsetPx={offsetPx}
            columns={columns}
            activeColumnIndex={getActiveColumnIndex(gridIndex)}
            onEdit={onEdit}
          />
        ))}
      </div>
    </Box>
  )
}
