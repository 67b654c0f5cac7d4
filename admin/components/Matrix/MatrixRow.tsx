import { canTalkOnLineKind } from "@oncans/protocol"
import type { AdminLine, AdminMember } from "@oncans/protocol/admin"
import { memo, type ReactElement } from "react"
import { getRights, type MatrixEdit } from "../../utils/matrix"
import { MatrixCell } from "./MatrixCell"
import classes from "./MatrixGrid.module.css"
import { MemberHeader } from "./MemberHeader"
import type { GridItem } from "./useVirtualItems"

interface MatrixRowProps {
  member: AdminMember
  rowIndex: number
  offsetPx: number
  columns: GridItem<AdminLine>[]
  /** null unless the grid's tab stop is in this row. */
  activeColumnIndex: number | null
  onEdit: (edit: MatrixEdit) => void
}

export const MatrixRow = memo(function MatrixRow({
  member,
  rowIndex,
  offsetPx,
  columns,
  activeColumnIndex,
  onEdit,
}: MatrixRowProps): ReactElement {
  return (
    <div
      role="row"
      aria-rowindex={rowIndex + 1}
      className={classes.row}
      style={{ top: offsetPx }}
    >
      <MemberHeader
        member={member}
        isActive={activeColumnIndex === 0}
        onEdit={onEdit}
      />
      {columns.map(({ item: line, gridIndex, offsetPx }) => (
        <MatrixCell
          key={line.id}
          memberId={member.id}
          memberName={member.displayName}
          line={line}
          columnIndex={gridIndex}
          offsetPx={offsetPx}
          isTalkAllowed={canTalkOnLineKind(member.role, line.kind)}
          isActive={activeColumnIndex === gridIndex}
          onEdit={onEdit}
          {...getRights(member, line)}
        />
      ))}
    </div>
  )
})
