import { EmptyState } from "@mantine/core"
import type { ReactElement, ReactNode } from "react"
import { Icon } from "./Icon"
import { Panel } from "./Panel"

interface EmptyPanelProps {
  icon: string
  title: string
  description: string
  /** Buttons for the next step. */
  children?: ReactNode
}

export function EmptyPanel({
  icon,
  title,
  description,
  children,
}: EmptyPanelProps): ReactElement {
  return (
    <Panel py={64}>
      <EmptyState
        icon={<Icon path={icon} size={40} />}
        title={title}
        description={description}
      >
        {children && (
          <EmptyState.Actions mt="sm">{children}</EmptyState.Actions>
        )}
      </EmptyState>
    </Panel>
  )
}
