import { TextInput } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import { nameSchema } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import * as z from "zod"
import { DialogForm } from "./DialogForm"

const valuesSchema = z.object({ name: nameSchema })

interface NameFormProps<Result> {
  initialName: string
  description?: string
  submitLabel: string
  onSubmit: (values: { name: string }) => Promise<Result>
  onSuccess?: (result: Result) => void
}

export function NameForm<Result>({
  initialName,
  description,
  ...formProps
}: NameFormProps<Result>): ReactElement {
  const { t } = useTranslation()
  const form = useForm({
    initialValues: { name: initialName },
    validate: schemaResolver(valuesSchema, { sync: true }),
  })

  return (
    <DialogForm form={form} {...formProps}>
      <TextInput
        label={t("fields.name")}
        description={description}
        data-autofocus
        {...form.getInputProps("name")}
      />
    </DialogForm>
  )
}
