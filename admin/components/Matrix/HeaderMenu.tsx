import { Menu } from "@mantine/core"
import { mdiChevronDown } from "@mdi/js"
import type { ReactElement, ReactNode } from "react"
import { Icon } from "../Icon"
import classes from "./HeaderMenu.module.css"

interface HeaderMenuProps {
  axis: "row" | "column"
  name: string
  caption: string
  isActive: boolean
  children: ReactNode
}

export function HeaderMenu({
  axis,
  name,
  caption,
  isActive,
  children,
}: HeaderMenuProps): ReactElement {
  return (
    <Menu position="bottom-start" offset={2} returnFocus>
      <Menu.Target>
        <button
          type="button"
          title={name}
          tabIndex={isActive ? 0 : -1}
          className={classes.button}
          data-axis={axis}
        >
          <span className={classes.name}>{name}</span>{" "}
          <span className={classes.caption}>{caption}</span>
          <Icon path={mdiChevronDown} size={16} />
        </button>
      </Menu.Target>
      <Menu.Dropdown miw={220}>{children}</Menu.Dropdown>
    </Menu>
  )
}
