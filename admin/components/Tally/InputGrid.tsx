import { Group, Paper, SimpleGrid, Text } from "@mantine/core"
import type { AdminMember } from "@oncans/protocol/admin"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { InputRow } from "../../utils/tallyInputs"
import { TallyBadge } from "../TallyBadge"

interface InputTileProps extends Omit<InputRow, "memberIds"> {
  memberNames: string
}

const InputTile = memo(function InputTile({
  index,
  label,
  tally,
  memberNames,
}: InputTileProps): ReactElement {
  const { t } = useTranslation()
  const name = t("mappings.inputName", { index })

  return (
    <Paper withBorder px="sm" py="xs" role="listitem" aria-label={name}>
      <Group justify="space-between" gap="xs" wrap="nowrap" mb={2}>
        <Text size="xs" c="dimmed" truncate>
          {label ? t("mappings.labelledInput", { index, label }) : name}
        </Text>
        <TallyBadge tally={tally} />
      </Group>
      {memberNames ? (
        <Text fw={600}>{memberNames}</Text>
      ) : (
        <Text c="dimmed">{t("mappings.unmapped")}</Text>
      )}
    </Paper>
  )
})

interface InputGridProps {
  rows: InputRow[]
  members: AdminMember[]
}

export function InputGrid({ rows, members }: InputGridProps): ReactElement {
  const { t } = useTranslation()
  if (rows.length === 0) return <Text c="dimmed">{t("mappings.empty")}</Text>

  const namesById = new Map(
    members.map(({ id, displayName }) => [id, displayName]),
  )
  return (
    <SimpleGrid minColWidth={210} spacing={10} role="list">
      {rows.map(({ memberIds, ...input }) => (
        <InputTile
          key={input.index}
          {...input}
          memberNames={memberIds
            .flatMap((id) => namesById.get(id) ?? [])
            .join(", ")}
        />
      ))}
    </SimpleGrid>
  )
}
