import { Button, Group, Stack } from "@mantine/core"
import type { UseFormReturnType } from "@mantine/form"
import { modals } from "@mantine/modals"
import { useMutation } from "@tanstack/react-query"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { getErrorMessage, getErrorResponse } from "../services/errors"
import { refetchStoredData } from "../services/queries"
import { Notice } from "./Notice"

interface DialogFormProps<Values, Result> {
  form: UseFormReturnType<Values>
  submitLabel: string
  isDestructive?: boolean
  /** Maps an API error code to the field that shows it. */
  errorFields?: Record<string, string>
  onSubmit: (values: Values) => Promise<Result>
  /** Runs after the lists are refetched and the dialog is closed. */
  onSuccess?: (result: Result) => void
  children: ReactNode
}

/** A dialog's form. It stays open, with its values, when saving fails. */
export function DialogForm<Values, Result>({
  form,
  submitLabel,
  isDestructive = false,
  errorFields = {},
  onSubmit,
  onSuccess,
  children,
}: DialogFormProps<Values, Result>): ReactElement {
  const { t } = useTranslation()

  function getErrorField(error: Error): string | undefined {
    const response = getErrorResponse(error)
    return response && errorFields[response.code]
  }

  const mutation = useMutation({
    mutationFn: onSubmit,
    onSuccess: refetchStoredData,
    onError: (error) => {
      const field = getErrorField(error)
      if (field) form.setFieldError(field, getErrorMessage(error))
    },
  })

  function submitValues(values: Values): void {
    mutation.mutate(values, {
      onSuccess: (result) => {
        modals.closeAll()
        onSuccess?.(result)
      },
    })
  }

  return (
    <form noValidate onSubmit={form.onSubmit(submitValues)}>
      <Stack>
        {children}
        {mutation.error && !getErrorField(mutation.error) && (
          <Notice severity="error">{getErrorMessage(mutation.error)}</Notice>
        )}
        <Group justify="flex-end" gap="xs" mt="xs">
          <Button variant="default" onClick={() => modals.closeAll()}>
            {t("actions.cancel")}
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? "destructive" : "filled"}
            loading={mutation.isPending}
          >
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  )
}
