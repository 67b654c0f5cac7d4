import { Group, Stack, Text, Title } from "@mantine/core"
import { useDocumentTitle } from "@mantine/hooks"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import classes from "./Page.module.css"

interface PageProps {
  title: string
  description: string
  actions?: ReactNode
  /** `column` limits the width; `viewport` fills the window without scrolling it. */
  layout?: "column" | "wide" | "viewport"
  children: ReactNode
}

export function Page({
  title,
  description,
  actions,
  layout = "column",
  children,
}: PageProps): ReactElement {
  const { t } = useTranslation()
  useDocumentTitle(t("app.documentTitle", { title }))

  return (
    <Stack className={classes.page} data-layout={layout}>
      <Group justify="space-between" align="flex-start" mb={4}>
        <div className={classes.heading}>
          <Title>{title}</Title>
          <Text c="dimmed" mt={2}>
            {description}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  )
}
