import { Paper, type PaperProps } from "@mantine/core"
import type { ComponentProps, ReactElement } from "react"

type PanelProps = PaperProps &
  Pick<ComponentProps<"section">, "children" | "aria-label">

export function Panel(props: PanelProps): ReactElement {
  return <Paper component="section" withBorder radius="lg" p="lg" {...props} />
}
