import { notifications } from "@mantine/notifications"
import { t } from "i18next"
import { getErrorMessage } from "../services/errors"

export function showToast(message: string): void {
  notifications.show({
    message,
    role: "status",
    withBorder: true,
    withCloseButton: false,
  })
}

/** Stays until it is closed. Failures with the same `title` share one toast. */
export function showErrorToast(title: string, error: unknown): void {
  notifications.show({
    id: title,
    title,
    message: getErrorMessage(error),
    color: "var(--color-error)",
    withBorder: true,
    autoClose: false,
    closeButtonProps: { "aria-label": t("actions.close") },
  })
}
