import { ActionIcon, Menu } from "@mantine/core"
import { mdiDotsVertical } from "@mdi/js"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Icon } from "./Icon"

interface ActionMenuProps {
  /** The name of the object that the actions apply to. */
  name: string
  children: ReactNode
}

export function ActionMenu({ name, children }: ActionMenuProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t("actions.menu", { name })}>
          <Icon path={mdiDotsVertical} size={20} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown miw={180}>{children}</Menu.Dropdown>
    </Menu>
  )
}

interface MenuActionProps {
  icon: string
  label: string
  isDestructive?: boolean
  disabled?: boolean
  onClick: () => void
}

export function MenuAction({
  icon,
  label,
  isDestructive = false,
  disabled = false,
  onClick,
}: MenuActionProps): ReactElement {
  return (
    <Menu.Item
      leftSection={<Icon path={icon} />}
      c={isDestructive && !disabled ? "var(--color-error)" : undefined}
      disabled={disabled}
      onClick={onClick}
    >
      {label}
    </Menu.Item>
  )
}
