import type { AdminLine, RightsChange } from "@oncans/protocol/admin"
import { t } from "i18next"
import { type KeyboardEvent, memo, type ReactElement } from "react"
import type { MatrixEdit, Rights } from "../../utils/matrix"
import classes from "./MatrixGrid.module.css"
import { RightIndicator } from "./RightIndicator"

interface MatrixCellProps extends Rights {
  memberId: string
  memberName: string
  line: AdminLine
  columnIndex: number
  offsetPx: number
  isTalkAllowed: boolean
  isActive: boolean
  onEdit: (edit: MatrixEdit) => void
}

export const MatrixCell = memo(function MatrixCell({
  memberId,
  memberName,
  line,
  columnIndex,
  offsetPx,
  canTalk,
  canListen,
  isTalkAllowed,
  isActive,
  onEdit,
}: MatrixCellProps): ReactElement {
  const names = { member: memberName, line: line.name }

  function changeRights(change: RightsChange): void {
    onEdit({ range: { scope: "cell", memberId, lineId: line.id }, change })
  }

  function toggleTalk(): void {
    if (isTalkAllowed) changeRights({ canTalk: !canTalk })
  }

  function toggleListen(): void {
    changeRights({ canListen: !canListen })
  }

  function toggleBothRights(): void {
    const isUnassigned = !canTalk && !canListen
    changeRights({
      canTalk: isUnassigned && isTalkAllowed,
      canListen: isUnassigned,
    })
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.ctrlKey || event.metaKey || event.altKey) return
    const actions: Partial<Record<string, () => void>> = {
      t: toggleTalk,
      l: toggleListen,
      " ": toggleBothRights,
    }
    const action = actions[event.key.toLowerCase()]
    // Space on a button that was clicked operates that button.
    const isButtonPress =
      event.key === " " && event.target !== event.currentTarget
    if (!action || isButtonPress) return
    event.preventDefault()
    if (!event.repeat) action()
  }

  return (
    <div
      role="gridcell"
      aria-colindex={columnIndex + 1}
      tabIndex={isActive ? 0 : -1}
      className={classes.cell}
      style={{ left: offsetPx }}
      onKeyDown={handleKeyDown}
    >
      {isTalkAllowed && (
        <button
          type="button"
          tabIndex={-1}
          aria-label={t("matrix.talkKey", names)}
          aria-pressed={canTalk}
          onClick={toggleTalk}
        >
          <RightIndicator right="talk" isOn={canTalk} />
        </button>
      )}
      <button
        type="button"
        tabIndex={-1}
        aria-label={t("matrix.listenKey", names)}
        aria-pressed={canListen}
        onClick={toggleListen}
      >
        <RightIndicator right="listen" isOn={canListen} />
      </button>
    </div>
  )
})
