import { Button, Group, Stack, Text, Title } from "@mantine/core"
import { useDocumentTitle } from "@mantine/hooks"
import { mdiArrowLeft, mdiPrinterOutline, mdiQrcode } from "@mdi/js"
import type { AdminInvite } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { EmptyPanel } from "../components/EmptyPanel"
import { Icon } from "../components/Icon"
import { InviteSheet } from "../components/Invites/InviteSheet"
import { ServerAddressGate } from "../components/Invites/ServerAddressGate"
import { QueryResult } from "../components/QueryResult"
import { useInvites } from "../services/useInvites"
import { useProduction } from "../services/useProduction"
import { isActiveInvite, joinInvitesToMembers } from "../utils/invites"
import { getProductionPath } from "../utils/paths"

export function InviteSheetPage(): ReactElement {
  const { t } = useTranslation()
  const { productionId, name, members } = useProduction()
  const invitesQuery = useInvites(productionId)
  // Browsers use the title as the name of a saved PDF.
  useDocumentTitle(t("sheet.documentTitle", { name }))

  function renderSheet(invites: AdminInvite[]): ReactElement {
    const cards = joinInvitesToMembers(invites.filter(isActiveInvite), members)
    return cards.length === 0 ? (
      <EmptyPanel
        icon={mdiQrcode}
        title={t("sheet.empty.title")}
        description={t("sheet.empty.description")}
      />
    ) : (
      <ServerAddressGate>
        {(serverUrl) => (
          <InviteSheet
            productionName={name}
            serverUrl={serverUrl}
            cards={cards}
          />
        )}
      </ServerAddressGate>
    )
  }

  return (
    <Stack component="main" className="printable-page">
      <Group className="screen-only" gap="xs">
        <Stack gap={2} flex="1 1 240px">
          <Title>{t("sheet.title")}</Title>
          <Text c="dimmed">{t("sheet.description")}</Text>
        </Stack>
        <Button
          component={Link}
          to={getProductionPath(productionId, "invites")}
          variant="default"
          leftSection={<Icon path={mdiArrowLeft} />}
        >
          {t("navigation.pages.invites")}
        </Button>
        <Button
          leftSection={<Icon path={mdiPrinterOutline} />}
          onClick={() => window.print()}
        >
          {t("sheet.print")}
        </Button>
      </Group>
      <QueryResult query={invitesQuery}>{renderSheet}</QueryResult>
    </Stack>
  )
}
