import {
  mdiPencilOutline,
  mdiQrcode,
  mdiSwapVertical,
  mdiTrashCanOutline,
} from "@mdi/js"
import type { AdminMember } from "@oncans/protocol/admin"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import type { MatrixEdit } from "../../utils/matrix"
import { MenuAction } from "../ActionMenu"
import { openNewInviteDialog } from "../Invites/newInviteDialogs"
import { HeaderMenu } from "./HeaderMenu"
import classes from "./MatrixGrid.module.css"
import {
  confirmDeleteMember,
  openMemberDialog,
  openMemberOrderDialog,
} from "./memberDialogs"
import { RangeActions } from "./RangeActions"

function MemberActions({ member }: { member: AdminMember }): ReactElement {
  const { t } = useTranslation()
  const production = useProduction()
  return (
    <>
      <MenuAction
        icon={mdiPencilOutline}
        label={t("members.edit")}
        onClick={() => openMemberDialog(production, member)}
      />
      <MenuAction
        icon={mdiQrcode}
        label={t("invites.new")}
        onClick={() => openNewInviteDialog(production, member.id)}
      />
      <MenuAction
        icon={mdiSwapVertical}
        label={t("members.reorder")}
        onClick={() => openMemberOrderDialog(production)}
      />
      <MenuAction
        isDestructive
        icon={mdiTrashCanOutline}
        label={t("members.delete")}
        onClick={() => confirmDeleteMember(production, member)}
      />
    </>
  )
}

interface MemberHeaderProps {
  member: AdminMember
  isActive: boolean
  onEdit: (edit: MatrixEdit) => void
}

export const MemberHeader = memo(function MemberHeader({
  member,
  isActive,
  onEdit,
}: MemberHeaderProps): ReactElement {
  const { t } = useTranslation()
  const role = t(`roles.${member.role}.name`)
  const filledCaption = member.isGuest
    ? t("members.filledByGuest", { role })
    : t("members.filledByAccount", { role })

  return (
    <div role="rowheader" aria-colindex={1} className={classes.memberHeader}>
      <HeaderMenu
        axis="row"
        name={member.displayName}
        caption={member.userId === null ? role : filledCaption}
        isActive={isActive}
      >
        <RangeActions
          range={{ scope: "row", memberId: member.id }}
          name={member.displayName}
          onEdit={onEdit}
        />
        <MemberActions member={member} />
      </HeaderMenu>
    </div>
  )
})
