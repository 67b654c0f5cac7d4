import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { ConfirmationSheet } from "../Controls/Confirmation"

export function PermissionSheet(): ReactNode {
  const { t } = useTranslation()
  const { permission } = useClient()
  const isOpen = useClientState("audio", (state) => state.isPermissionSheetOpen)
  if (!isOpen) return null

  return (
    <ConfirmationSheet
      title={t("permission.title")}
      message={t("permission.message")}
      confirmLabel={t("permission.allow")}
      cancelLabel={t("permission.decline")}
      onConfirm={() => void permission.requestMicrophone()}
      onCancel={permission.dismissSheet}
    />
  )
}
