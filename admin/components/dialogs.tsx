import { type MantineSize, Text } from "@mantine/core"
import { useForm } from "@mantine/form"
import { randomId } from "@mantine/hooks"
import { modals } from "@mantine/modals"
import { Fragment, type ReactElement, type ReactNode } from "react"
import { DialogForm } from "./DialogForm"

export function openDialog(
  title: string,
  content: ReactNode,
  size: MantineSize = "md",
): void {
  // The key keeps a form from inheriting the state of one that is still closing.
  const children = <Fragment key={randomId()}>{content}</Fragment>
  modals.open({ title, size, children })
}

interface ConfirmationProps {
  message: string
  confirmLabel: string
  onConfirm: () => Promise<unknown>
}

function Confirmation({
  message,
  confirmLabel,
  onConfirm,
}: ConfirmationProps): ReactElement {
  const form = useForm()
  return (
    <DialogForm
      form={form}
      isDestructive
      submitLabel={confirmLabel}
      onSubmit={onConfirm}
    >
      <Text>{message}</Text>
    </DialogForm>
  )
}

/** Asks before a destructive action. */
export function openConfirmation({
  title,
  ...props
}: ConfirmationProps & { title: string }): void {
  openDialog(title, <Confirmation {...props} />)
}
