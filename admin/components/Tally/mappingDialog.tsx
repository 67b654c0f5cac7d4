import { Button, Group, NumberInput, Stack, Text } from "@mantine/core"
import { schemaResolver, useForm } from "@mantine/form"
import { randomId } from "@mantine/hooks"
import { mdiClose, mdiPlus } from "@mdi/js"
import {
  type AdminTallySource,
  idSchema,
  INPUT_INDEX_RANGES,
  tallySourceRoutes,
} from "@oncans/protocol/admin"
import { t } from "i18next"
import type { ReactElement } from "react"
import * as z from "zod"
import { callRoute } from "../../services/api"
import type { ProductionDetails } from "../../services/useProduction"
import { DialogForm } from "../DialogForm"
import { openDialog } from "../dialogs"
import { Icon } from "../Icon"
import { IconButton } from "../IconButton"
import { MemberSelect } from "../MemberSelect"

const INDEX_WIDTH_PX = 96

interface MappingRow {
  key: string
  /** An empty field is "". */
  index: number | ""
  memberId: string | null
}

interface MappingFormProps {
  production: ProductionDetails
  source: AdminTallySource
  initialRows: MappingRow[]
}

function createRow(index: number, memberId: string | null): MappingRow {
  return { key: randomId(), index, memberId }
}

function MappingForm({
  production: { productionId, members },
  source,
  initialRows,
}: MappingFormProps): ReactElement {
  const { min, max } = INPUT_INDEX_RANGES[source.protocol]
  const valuesSchema = z.object({
    inputMappings: z.array(
      z.object({ index: z.int().min(min).max(max), memberId: idSchema }),
    ),
  })
  const form = useForm({
    initialValues: { inputMappings: initialRows },
    validate: schemaResolver(valuesSchema, { sync: true }),
  })
  const rows = form.values.inputMappings

  function addRow(): void {
    const lastIndex = Number(rows.at(-1)?.index ?? 0)
    form.insertListItem("inputMappings", createRow(lastIndex + 1, null))
  }

  return (
    <DialogForm
      form={form}
      submitLabel={t("actions.save")}
      onSubmit={(values) =>
        callRoute(tallySourceRoutes.updateTallySource, {
          params: { productionId, tallySourceId: source.id },
          body: valuesSchema.parse(values),
        })
      }
    >
      <Text>{t("mappings.hint")}</Text>
      <Stack gap={8}>
        <Group gap="xs" aria-hidden>
          <Text fw={600} w={INDEX_WIDTH_PX}>
            {t("mappings.input")}
          </Text>
          <Text fw={600}>{t("fields.member")}</Text>
        </Group>
        {rows.map(({ key }, rowIndex) => (
          <Group key={key} gap="xs" align="flex-start" wrap="nowrap">
            <NumberInput
              w={INDEX_WIDTH_PX}
              aria-label={t("mappings.input")}
              {...form.getInputProps(`inputMappings.${rowIndex}.index`)}
            />
            <MemberSelect
              flex={1}
              aria-label={t("fields.member")}
              placeholder={t("members.choose")}
              members={members}
              {...form.getInputProps(`inputMappings.${rowIndex}.memberId`)}
            />
            <IconButton
              icon={mdiClose}
              label={t("mappings.remove")}
              onClick={() => form.removeListItem("inputMappings", rowIndex)}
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
): void {
  const rows = source.inputMappings.map(({ index, memberId }) =>
    createRow(index, memberId),
  )
  openDialog(
    t("mappings.edit"),
    <MappingForm
      production={production}
      source={source}
      initialRows={rows.length > 0 ? rows : [createRow(1, null)]}
    />,
  )
}
