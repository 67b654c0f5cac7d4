import { Menu } from "@mantine/core"
import { mdiClose, mdiHeadphones, mdiHeadset } from "@mdi/js"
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

const PRESETS = [
  { id: "talkAndListen", icon: mdiHeadset, canTalk: true, canListen: true },
  { id: "listenOnly", icon: mdiHeadphones, canTalk: false, canListen: true },
  { id: "none", icon: mdiClose, canTalk: false, canListen: false },
] as const

interface RangeActionsProps {
  range: Exclude<MatrixRange, { scope: "cell" }>
  /** The name of the row's member or the column's line. */
  name: string
  onEdit: (edit: MatrixEdit) => void
}

/** Menu items that assign a whole row or column. They ask before removing a right. */
export function RangeActions({
  range,
  name,
  onEdit,
}: RangeActionsProps): ReactElement {
  const { t } = useTranslation()
  const { members, lines } = useProduction()

  function applyPreset({
    id,
    canTalk,
    canListen,
  }: (typeof PRESETS)[number]): void {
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
      {PRESETS.map((preset) => (
        <MenuAction
          key={preset.id}
          icon={preset.icon}
          label={t(`matrix.presets.${preset.id}`)}
          onClick={() => applyPreset(preset)}
        />
      ))}
      <Menu.Divider />
    </>
  )
}
