import { Alert } from "@mantine/core"
import { mdiAlertCircleOutline, mdiInformationOutline } from "@mdi/js"
import type { ReactElement, ReactNode } from "react"
import { Icon } from "./Icon"
import classes from "./Notice.module.css"

interface NoticeProps {
  severity: "info" | "error"
  title?: string
  children: ReactNode
}

export function Notice({
  severity,
  title,
  children,
}: NoticeProps): ReactElement {
  const isError = severity === "error"
  return (
    <Alert
      variant="default"
      role={isError ? "alert" : "note"}
      classNames={{ root: classes.notice, body: classes.body }}
      data-severity={severity}
      title={title}
      icon={
        <Icon
          path={isError ? mdiAlertCircleOutline : mdiInformationOutline}
          size={20}
        />
      }
    >
      {children}
    </Alert>
  )
}
