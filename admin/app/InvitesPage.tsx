import { Button } from "@mantine/core"
import { mdiPlus, mdiPrinterOutline } from "@mdi/js"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { Icon } from "../components/Icon"
import { InviteList } from "../components/Invites/InviteList"
import { openNewInviteDialog } from "../components/Invites/newInviteDialogs"
import { NoMembersPanel } from "../components/NoMembersPanel"
import { Page } from "../components/Page"
import { QueryResult } from "../components/QueryResult"
import { useInvites } from "../services/useInvites"
import { useProduction } from "../services/useProduction"
import { isActiveInvite } from "../utils/invites"
import { getProductionPath } from "../utils/paths"

export function InvitesPage(): ReactElement {
  const { t } = useTranslation()
  const production = useProduction()
  const invitesQuery = useInvites(production.productionId)
  const hasMembers = production.members.length > 0

  return (
    <Page
      title={t("navigation.pages.invites")}
      description={t("invites.description")}
      actions={
        <>
          <Button
            variant="default"
            disabled={!hasMembers}
            leftSection={<Icon path={mdiPlus} />}
            onClick={() => openNewInviteDialog(production, null)}
          >
            {t("invites.new")}
          </Button>
          {invitesQuery.data?.some(isActiveInvite) && (
            <Button
              component={Link}
              to={getProductionPath(production.productionId, "invites/sheet")}
              leftSection={<Icon path={mdiPrinterOutline} />}
            >
              {t("sheet.title")}
            </Button>
          )}
        </>
      }
    >
      {hasMembers ? (
        <QueryResult query={invitesQuery}>
          {(invites) => <InviteList invites={invites} />}
        </QueryResult>
      ) : (
        <NoMembersPanel />
      )}
    </Page>
  )
}
