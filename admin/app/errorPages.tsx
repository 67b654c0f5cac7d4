import { Button, Container } from "@mantine/core"
import { mdiAlertCircleOutline, mdiHelpCircleOutline } from "@mdi/js"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { EmptyPanel } from "../components/EmptyPanel"

export function NotFoundPage(): ReactElement {
  const { t } = useTranslation()
  return (
    <Container p="xl">
      <EmptyPanel
        icon={mdiHelpCircleOutline}
        title={t("notFound.title")}
        description={t("notFound.description")}
      >
        <Button component={Link} to="/">
          {t("notFound.action")}
        </Button>
      </EmptyPanel>
    </Container>
  )
}

export function CrashPage(): ReactElement {
  const { t } = useTranslation()
  return (
    <Container component="main" p="xl">
      <EmptyPanel
        icon={mdiAlertCircleOutline}
        title={t("crash.title")}
        description={t("crash.description")}
      >
        <Button onClick={() => window.location.reload()}>
          {t("crash.action")}
        </Button>
      </EmptyPanel>
    </Container>
  )
}
