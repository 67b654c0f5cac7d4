import { Group, Text } from "@mantine/core"
import type { ReactElement } from "react"
import { Icon } from "./Icon"

const TONE_COLORS = {
  active: "var(--color-on-surface)",
  inactive: "var(--color-on-surface-variant)",
  listen: "var(--color-listen)",
  error: "var(--color-error)",
}

export interface StatusStyle {
  icon: string
  tone: keyof typeof TONE_COLORS
}

/** A state in neutral colours, since red and green mean tally. */
export function StatusLabel({
  icon,
  tone,
  label,
}: StatusStyle & { label: string }): ReactElement {
  return (
    <Group gap={6} wrap="nowrap" c={TONE_COLORS[tone]}>
      <Icon path={icon} size={16} />
      <Text fw={tone === "inactive" ? 400 : 600} textWrap="nowrap">
        {label}
      </Text>
    </Group>
  )
}
