import { Input, SegmentedControl } from "@mantine/core"
import type { ReactElement } from "react"

interface SegmentedInputProps<Value> {
  label: string
  description?: string
  data: { value: Value; label: string }[]
  value?: Value
  onChange: (value: Value) => void
}

/** A segmented control with a form field's label and description. */
export function SegmentedInput<Value extends string | number>({
  label,
  description,
  data,
  value,
  onChange,
}: SegmentedInputProps<Value>): ReactElement {
  return (
    <Input.Wrapper label={label} labelElement="div" description={description}>
      <SegmentedControl
        fullWidth
        mb={description ? 5 : 0}
        aria-label={label}
        data={data}
        value={value}
        onChange={onChange}
      />
    </Input.Wrapper>
  )
}
