import { TextInput } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import {
  type AdminProduction,
  productionNameRequestSchema,
  productionRoutes,
  templateIdSchema,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { useNavigate } from "react-router"
import { callRoute } from "../../services/api"
import { getProductionPath } from "../../utils/paths"
import { ChoiceCards } from "../ChoiceCards"
import { DialogForm } from "../DialogForm"
import { openConfirmation, openDialog } from "../dialogs"
import { NameForm } from "../NameForm"

const TEMPLATE_CHOICES = [...templateIdSchema.options, "blank"] as const

interface NewProductionValues {
  name: string
  template: (typeof TEMPLATE_CHOICES)[number]
}

function createProduction({
  name,
  template,
}: NewProductionValues): Promise<AdminProduction> {
  return callRoute(productionRoutes.createProduction, {
    body: { name, template: template === "blank" ? undefined : template },
  })
}

function NewProductionForm(): ReactElement {
  const navigate = useNavigate()
  const form = useForm<NewProductionValues>({
    initialValues: { name: "", template: "studioShow" },
    validate: schemaResolver(productionNameRequestSchema, { sync: true }),
  })

  return (
    <DialogForm
      form={form}
      submitLabel={t("productions.create")}
      onSubmit={createProduction}
      onSuccess={({ id }) => void navigate(getProductionPath(id))}
    >
      <TextInput
        label={t("fields.name")}
        placeholder={t("productions.namePlaceholder")}
        data-autofocus
        {...form.getInputProps("name")}
      />
      <ChoiceCards
        label={t("productions.startFrom")}
        columnCount={2}
        choices={TEMPLATE_CHOICES.map((value) => ({
          value,
          label: t(`productions.templates.${value}.name`),
          description: t(`productions.templates.${value}.description`),
        }))}
        {...form.getInputProps("template")}
      />
    </DialogForm>
  )
}

export function openNewProductionDialog(): void {
  openDialog(t("productions.new"), <NewProductionForm />, "lg")
}

export function openRenameDialog({ id, name }: AdminProduction): void {
  const params = { productionId: id }
  openDialog(
    t("productions.renameTitle"),
    <NameForm
      initialName={name}
      submitLabel={t("actions.rename")}
      onSubmit={(body) =>
        callRoute(productionRoutes.updateProduction, { params, body })
      }
    />,
  )
}

export function openDuplicateDialog({ id, name }: AdminProduction): void {
  const params = { productionId: id }
  openDialog(
    t("productions.duplicateTitle"),
    <NameForm
      initialName={t("productions.copyName", { name })}
      description={t("productions.duplicateHint")}
      submitLabel={t("actions.duplicate")}
      onSubmit={(body) =>
        callRoute(productionRoutes.duplicateProduction, { params, body })
      }
    />,
  )
}

export function confirmDeleteProduction({ id, name }: AdminProduction): void {
  openConfirmation({
    title: t("actions.deleteTitle", { name }),
    message: t("productions.deleteMessage"),
    confirmLabel: t("productions.delete"),
    onConfirm: () =>
      callRoute(productionRoutes.deleteProduction, {
        params: { productionId: id },
      }),
  })
}
