import { TextInput } from "@mantine/core"
import { mdiMagnify } from "@mdi/js"
import type { ReactElement } from "react"
import { Icon } from "./Icon"

interface SearchInputProps {
  label: string
  value: string
  onChange: (value: string) => void
}

export function SearchInput({
  label,
  value,
  onChange,
}: SearchInputProps): ReactElement {
  return (
    <TextInput
      type="search"
      w={240}
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} />}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  )
}
