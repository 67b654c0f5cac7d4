import { TextInput } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import { lineKindSchema } from "@oncans/protocol"
import {
  type AdminLine,
  type CreateLineRequest,
  createLineRequestSchema,
  lineRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import { callRoute } from "../../services/api"
import type { ProductionDetails } from "../../services/useProduction"
import { getChangedValues } from "../../utils/forms"
import { ChoiceCards } from "../ChoiceCards"
import { DialogForm } from "../DialogForm"
import { openConfirmation, openDialog } from "../dialogs"
import { showToast } from "../toasts"
import { OrderForm } from "./OrderForm"

interface LineFormProps {
  productionId: string
  line?: AdminLine
}

function LineForm({ productionId, line }: LineFormProps): ReactElement {
  const initialValues: CreateLineRequest = {
    name: line?.name ?? "",
    kind: line?.kind ?? "party",
  }
  const form = useForm({
    initialValues,
    validate: schemaResolver(createLineRequestSchema, { sync: true }),
  })

  function saveLine(values: CreateLineRequest): Promise<AdminLine> {
    return line
      ? callRoute(lineRoutes.updateLine, {
          params: { productionId, lineId: line.id },
          body: getChangedValues(initialValues, values),
        })
      : callRoute(lineRoutes.createLine, {
          params: { productionId },
          body: values,
        })
  }

  return (
    <DialogForm
      form={form}
      submitLabel={line ? t("actions.save") : t("lines.add")}
      onSubmit={saveLine}
      onSuccess={({ name }) => showToast(t("states.savedName", { name }))}
    >
      <TextInput
        label={t("fields.name")}
        placeholder={t("lines.namePlaceholder")}
        data-autofocus
        {...form.getInputProps("name")}
      />
      <ChoiceCards
        label={t("lines.kind")}
        choices={lineKindSchema.options.map((value) => ({
          value,
          label: t(`lineKinds.${value}.name`),
          description: t(`lineKinds.${value}.description`),
        }))}
        {...form.getInputProps("kind")}
      />
    </DialogForm>
  )
}

/** Edits `line`, or adds a line if it is omitted. */
export function openLineDialog(
  { productionId }: ProductionDetails,
  line?: AdminLine,
): void {
  openDialog(
    line ? t("lines.edit") : t("lines.add"),
    <LineForm productionId={productionId} line={line} />,
  )
}

export function openLineOrderDialog({
  productionId,
  lines,
}: ProductionDetails): void {
  openDialog(
    t("lines.reorder"),
    <OrderForm
      description={t("lines.reorderHint")}
      items={lines}
      onSubmit={(lineIds) =>
        callRoute(lineRoutes.setLineOrder, {
          params: { productionId },
          body: { lineIds },
        })
      }
    />,
  )
}

export function confirmDeleteLine(
  { productionId }: ProductionDetails,
  { id, name }: AdminLine,
): void {
  openConfirmation({
    title: t("actions.deleteTitle", { name }),
    message: t("lines.deleteMessage"),
    confirmLabel: t("lines.delete"),
    onConfirm: () =>
      callRoute(lineRoutes.deleteLine, {
        params: { productionId, lineId: id },
      }),
  })
}
