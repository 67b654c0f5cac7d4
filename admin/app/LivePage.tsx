import { productionRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { LiveBoard } from "../components/Live/LiveBoard"
import { NoMembersPanel } from "../components/NoMembersPanel"
import { Page } from "../components/Page"
import { QueryResult } from "../components/QueryResult"
import { useLiveQuery } from "../services/queries"
import { useProduction } from "../services/useProduction"

export function LivePage(): ReactElement {
  const { t } = useTranslation()
  const { productionId } = useProduction()
  const { query, isCurrent } = useLiveQuery(productionRoutes.listLiveMembers, {
    params: { productionId },
  })

  return (
    <Page
      layout="wide"
      title={t("navigation.pages.live")}
      description={t("live.description")}
    >
      <QueryResult query={query}>
        {(members) =>
          members.length === 0 ? (
            <NoMembersPanel />
          ) : (
            <LiveBoard members={members} isCurrent={isCurrent} />
          )
        }
      </QueryResult>
    </Page>
  )
}
