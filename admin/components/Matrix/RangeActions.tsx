import { Menu } from "@mantine/core"
import { mdiClose, mdiHeadphones, mdiHeadset } from "@mdi/js"
import type { LineKind } from "@oncans/protocol"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import {
  countReducedCells,
  type MatrixEdit,
  type MatrixRange,
} from "../../utils/matrix"
import { MenuAction } from "../ActionMenu"
import { openConfirmation } from "../dialogs"

/** `canTalk: true` applies only to the cells whose role and line kind allow it. */
const PRESETS = {
  talkAndListen: { icon: mdiHeadset, canTalk: true, canListen: true },
  directorsTalk: { icon: mdiHeadset, canTalk: true, canListen: true },
  listenOnly: { icon: mdiHeadphones, canTalk: false, canListen: true },
  none: { icon: mdiClose, canTalk: false, canListen: false },
}
type PresetId = keyof typeof PRESETS

const PRESET_IDS: Record<LineKind, PresetId[]> = {
  party: ["talkAndListen", "listenOnly", "none"],
  ifb: ["directorsTalk", "listenOnly", "none"],
  programme: ["listenOnly", "none"],
}

interface RangeActionsProps {
  range: Exclude<MatrixRange, { scope: "cell" }>
  /** The name of the row's member or the column's line. */
  name: string
  /** The kind of the column's line. A row offers the presets of a party line. */
  lineKind?: LineKind
  onEdit: (edit: MatrixEdit) => void
}

/** Menu items that assign a whole row or column. They ask before removing a right. */
export function RangeActions({
  range,
  name,
  lineKind = "party",
  onEdit,
}: RangeActionsProps): ReactElement {
  const { t } = useTranslation()
  const { members, lines } = useProduction()

  function applyPreset(id: PresetId): void {
    const { canTalk, canListen } = PRESETS[id]
    const edit = { range, change: { canTalk, canListen } }
    const count = countReducedCells(members, lines, edit)
    if (count === 0) {
      onEdit(edit)
      return
    }
    openConfirmation({
      title: t(`matrix.${range.scope}.confirmTitle`, { name }),
      message: t(`matrix.${range.scope}.confirmMessage`, { name, count }),
      confirmLabel: t(`matrix.presets.${id}`),
      onConfirm: () => {
        onEdit(edit)
        return Promise.resolve()
      },
    })
  }

  return (
    <>
      <Menu.Label>{t(`matrix.${range.scope}.menuLabel`)}</Menu.Label>
      {PRESET_IDS[lineKind].map((id) => (
        <MenuAction
          key={id}
          icon={PRESETS[id].icon}
          label={t(`matrix.presets.${id}`)}
          onClick={() => applyPreset(id)}
        />
      ))}
      <Menu.Divider />
    </>
  )
}
