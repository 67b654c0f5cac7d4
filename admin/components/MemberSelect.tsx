import { Select, type SelectProps } from "@mantine/core"
import type { AdminMember } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** Typing finds the members past this limit. */
const MAX_OPTION_COUNT = 200

interface MemberSelectProps extends SelectProps {
  members: AdminMember[]
}

export function MemberSelect({
  members,
  ...selectProps
}: MemberSelectProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Select
      searchable
      clearSectionMode="clear"
      selectFirstOptionOnChange
      limit={MAX_OPTION_COUNT}
      comboboxProps={{ keepMounted: false }}
      nothingFoundMessage={t("states.noMatches")}
      data={members.map(({ id, displayName }) => ({
        value: id,
        label: displayName,
      }))}
      {...selectProps}
    />
  )
}
