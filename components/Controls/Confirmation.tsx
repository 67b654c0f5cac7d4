import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { SPACE } from "@/utils/theme"
import { AppButton, type ButtonVariant } from "./AppButton"
import { AppText } from "./AppText"
import { ErrorMessage } from "./ErrorMessage"
import { Sheet } from "./Sheet"

interface ConfirmationProps {
  message: string
  errorMessage?: string
  confirmLabel: string
  confirmVariant?: ButtonVariant
  cancelLabel?: string
  isBusy?: boolean
  onConfirm: () => void
  onCancel: () => void
}

/** The content of a sheet that asks before an action. */
export function Confirmation({
  message,
  errorMessage,
  confirmLabel,
  confirmVariant,
  cancelLabel,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {errorMessage !== undefined && <ErrorMessage message={errorMessage} />}
      <View style={styles.buttons}>
        <AppButton
          label={confirmLabel}
          variant={confirmVariant}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <AppButton
          label={cancelLabel ?? t("actions.cancel")}
          variant="tonal"
          onPress={onCancel}
        />
      </View>
    </>
  )
}

export function ConfirmationSheet({
  title,
  ...props
}: ConfirmationProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onDismiss={props.onCancel}>
      <Confirmation {...props} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
})
