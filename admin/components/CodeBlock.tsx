import type { ReactElement } from "react"
import classes from "./CodeBlock.module.css"

/** A link, key or command. One click selects all of it. */
export function CodeBlock({ children }: { children: string }): ReactElement {
  return <code className={classes.code}>{children}</code>
}
