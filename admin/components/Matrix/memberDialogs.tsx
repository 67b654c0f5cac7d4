import { type AdminMember, memberRoutes } from "@oncans/protocol/admin"
import { t } from "i18next"
import { callRoute } from "../../services/api"
import type { ProductionDetails } from "../../services/useProduction"
import { openConfirmation, openDialog } from "../dialogs"
import { MemberForm } from "./MemberForm"
import { OrderForm } from "./OrderForm"

/** Edits `member`, or adds a member if it is omitted. */
export function openMemberDialog(
  production: ProductionDetails,
  member?: AdminMember,
): void {
  openDialog(
    member ? t("members.edit") : t("members.add"),
    <MemberForm production={production} member={member} />,
  )
}

export function openMemberOrderDialog({
  productionId,
  members,
}: ProductionDetails): void {
  openDialog(
    t("members.reorder"),
    <OrderForm
      description={t("members.reorderHint")}
      items={members.map(({ id, displayName }) => ({ id, name: displayName }))}
      onSubmit={(memberIds) =>
        callRoute(memberRoutes.setMemberOrder, {
          params: { productionId },
          body: { memberIds },
        })
      }
    />,
  )
}

export function confirmDeleteMember(
  { productionId }: ProductionDetails,
  { id, displayName }: AdminMember,
): void {
  openConfirmation({
    title: t("actions.deleteTitle", { name: displayName }),
    message: t("members.deleteMessage"),
    confirmLabel: t("members.delete"),
    onConfirm: () =>
      callRoute(memberRoutes.deleteMember, {
        params: { productionId, memberId: id },
      }),
  })
}
