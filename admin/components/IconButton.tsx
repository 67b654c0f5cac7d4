import { ActionIcon, Tooltip } from "@mantine/core"
import type { ReactElement } from "react"
import { Icon } from "./Icon"

interface IconButtonProps {
  icon: string
  label: string
  onClick: () => void
}

export function IconButton({
  icon,
  label,
  onClick,
}: IconButtonProps): ReactElement {
  return (
    <Tooltip label={label} openDelay={300}>
      <ActionIcon aria-label={label} onClick={onClick}>
        <Icon path={icon} size={20} />
      </ActionIcon>
    </Tooltip>
  )
}
