import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { AccountError } from "@/services/client"
import { useClient } from "../clientContext"
import { ConfirmationSheet } from "../Controls/Confirmation"
import { showToast } from "../Controls/Toasts"

export function DeleteDataSheet({
  onClose,
}: {
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { account } = useClient()
  const [isDeleting, setIsDeleting] = useState(false)
  const [error, setError] = useState<AccountError | null>(null)

  async function deleteData(): Promise<void> {
    setIsDeleting(true)
    const deletionError = await account.deleteData()
    setIsDeleting(false)
    setError(deletionError)
    if (deletionError === null) showToast(t("settings.account.deleted"))
  }

  return (
    <ConfirmationSheet
      title={t("settings.account.deleteTitle")}
      message={t("settings.account.deleteMessage")}
      errorMessage={
        error ? t(`settings.account.deleteErrors.${error}`) : undefined
      }
      confirmLabel={
        error ? t("actions.retry") : t("settings.account.deleteConfirm")
      }
      confirmVariant="danger"
      isBusy={isDeleting}
      onConfirm={() => void deleteData()}
      onCancel={onClose}
    />
  )
}
