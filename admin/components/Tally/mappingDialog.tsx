import { Button, Group, NumberInput, Stack, Text } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import { randomId } from "@mantine/hooks"
import { mdiPlus } from "@mdi/js"
import {
  type AdminTallySource,
  idSchema,
  INPUT_INDEX_RANGES,
  type TallyInput,
  tallySourceRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import * as z from "zod"
import { callRoute } from "../../services/api"
import type { ProductionDetails } from "../../services/useProduction"
import { createInputRows, type InputRow } from "../../utils/tallyInputs"
import { DialogForm } from "../DialogForm"
import { openDialog } from "../dialogs"
import { Icon } from "../Icon"
import { MemberSelect } from "../MemberSelect"

const INDEX_WIDTH_PX = 70
const LABEL_WIDTH = "22%"

interface MappingRow {
  key: string
  /** An empty field is "". */
  index: number | ""
  memberId: string | null
}

interface MappingFormProps {
  production: ProductionDetails
  source: AdminTallySource
  /** The inputs that the mixer has reported. */
  inputs: TallyInput[]
}

function createRow(index: number, memberId: string | null): MappingRow {
  return { key: randomId(), index, memberId }
}

/** Returns a row for each mapping, and an empty row for each input without one. */
function createInitialRows(inputs: InputRow[]): MappingRow[] {
  if (inputs.length === 0) return [createRow(1, null)]
  return inputs.flatMap(({ index, memberIds }) =>
    memberIds.length === 0
      ? [createRow(index, null)]
      : memberIds.map((memberId) => createRow(index, memberId)),
  )
}

function MappingForm({
  production: { productionId, members },
  source,
  inputs,
}: MappingFormProps): ReactElement {
  const { min, max } = INPUT_INDEX_RANGES[source.protocol]
  const valuesSchema = z.object({
    inputMappings: z.array(
      z.object({
        index: z.int().min(min).max(max),
        memberId: idSchema.nullable(),
      }),
    ),
  })
  const form = useForm({
    initialValues: {
      inputMappings: createInitialRows(
        createInputRows(source.inputMappings, inputs),
      ),
    },
    validate: schemaResolver(valuesSchema, { sync: true }),
  })
  const rows = form.values.inputMappings
  const labelsByIndex = new Map<MappingRow["index"], string>(
    inputs.map(({ index, label }) => [index, label]),
  )
  const hasLabels = inputs.some(({ label }) => label !== "")

  function addRow(): void {
    const lastIndex = Number(rows.at(-1)?.index ?? 0)
    form.insertListItem("inputMappings", createRow(lastIndex + 1, null))
  }

  function saveMappings(values: typeof form.values): Promise<AdminTallySource> {
    const inputMappings = valuesSchema
      .parse(values)
      .inputMappings.flatMap(({ index, memberId }) =>
        memberId === null ? [] : [{ index, memberId }],
      )
    return callRoute(tallySourceRoutes.updateTallySource, {
      params: { productionId, tallySourceId: source.id },
      body: { inputMappings },
    })
  }

  return (
    <DialogForm
      form={form}
      submitLabel={t("actions.save")}
      onSubmit={saveMappings}
    >
      <Text>{t("mappings.hint")}</Text>
      <Stack gap={8}>
        <Group gap="xs" aria-hidden>
          <Text fw={600} w={INDEX_WIDTH_PX}>
            {t("mappings.input")}
          </Text>
          {hasLabels && (
            <Text fw={600} w={LABEL_WIDTH}>
              {t("mappings.label")}
            </Text>
          )}
          <Text fw={600}>{t("fields.member")}</Text>
        </Group>
        {rows.map(({ key, index }, rowIndex) => (
          <Group key={key} gap="xs" align="flex-start" wrap="nowrap">
            <NumberInput
              w={INDEX_WIDTH_PX}
              aria-label={t("mappings.input")}
              {...form.getInputProps(`inputMappings.${rowIndex}.index`)}
            />
            {hasLabels && (
              <Text w={LABEL_WIDTH} mt={8} c="dimmed" truncate>
                {labelsByIndex.get(index)}
              </Text>
            )}
            <MemberSelect
              flex={1}
              clearable
              aria-label={t("mappings.member", { index })}
              placeholder={t("mappings.unmapped")}
              members={members}
              {...form.getInputProps(`inputMappings.${rowIndex}.memberId`)}
            />
          </Group>
        ))}
        <Button
          variant="subtle"
          w="fit-content"
          leftSection={<Icon path={mdiPlus} />}
          onClick={addRow}
        >
          {t("mappings.add")}
        </Button>
      </Stack>
    </DialogForm>
  )
}

export function openMappingDialog(
  production: ProductionDetails,
  source: AdminTallySource,
  inputs: TallyInput[],
): void {
  openDialog(
    t("mappings.edit"),
    <MappingForm production={production} source={source} inputs={inputs} />,
    "lg",
  )
}
