import {
  mdiPencilOutline,
  mdiSwapHorizontal,
  mdiTrashCanOutline,
} from "@mdi/js"
import type { AdminLine } from "@oncans/protocol/admin"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import type { MatrixEdit } from "../../utils/matrix"
import { MenuAction } from "../ActionMenu"
import { HeaderMenu } from "./HeaderMenu"
import {
  confirmDeleteLine,
  openLineDialog,
  openLineOrderDialog,
} from "./lineDialogs"
import classes from "./MatrixGrid.module.css"
import { RangeActions } from "./RangeActions"
import type { GridItem } from "./useVirtualItems"

function LineActions({ line }: { line: AdminLine }): ReactElement {
  const { t } = useTranslation()
  const production = useProduction()
  return (
    <>
      <MenuAction
        icon={mdiPencilOutline}
        label={t("lines.edit")}
        onClick={() => openLineDialog(production, line)}
      />
      <MenuAction
        icon={mdiSwapHorizontal}
        label={t("lines.reorder")}
        onClick={() => openLineOrderDialog(production)}
      />
      <MenuAction
        isDestructive
        icon={mdiTrashCanOutline}
        label={t("lines.delete")}
        onClick={() => confirmDeleteLine(production, line)}
      />
    </>
  )
}

interface LineHeaderProps {
  column: GridItem<AdminLine>
  isActive: boolean
  onEdit: (edit: MatrixEdit) => void
}

export const LineHeader = memo(function LineHeader({
  column,
  isActive,
  onEdit,
}: LineHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { item: line, gridIndex, offsetPx } = column

  return (
    <div
      role="columnheader"
      aria-colindex={gridIndex + 1}
      className={classes.lineHeader}
      style={{ left: offsetPx }}
    >
      <HeaderMenu
        axis="column"
        name={line.name}
        caption={t(`lineKinds.${line.kind}.name`)}
        isActive={isActive}
      >
        <RangeActions
          range={{ scope: "column", lineId: line.id }}
          name={line.name}
          lineKind={line.kind}
          onEdit={onEdit}
        />
        <LineActions line={line} />
      </HeaderMenu>
    </div>
  )
})
