import { Button } from "@mantine/core"
import { mdiWaveform } from "@mdi/js"
import { feedRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "react-router"
import { EmptyPanel } from "../components/EmptyPanel"
import { FeedPanel } from "../components/Feeds/FeedPanel"
import { Page } from "../components/Page"
import { useLiveQuery } from "../services/queries"
import { useProduction } from "../services/useProduction"
import { getProductionPath } from "../utils/paths"

export function FeedsPage(): ReactElement {
  const { t } = useTranslation()
  const { productionId, lines } = useProduction()
  const { query, isCurrent } = useLiveQuery(feedRoutes.listFeeds, {
    params: { productionId },
  })
  const programmeLines = lines.filter(({ kind }) => kind === "programme")

  return (
    <Page
      title={t("navigation.pages.feeds")}
      description={t("feeds.description")}
    >
      {programmeLines.length === 0 && (
        <EmptyPanel
          icon={mdiWaveform}
          title={t("feeds.empty.title")}
          description={t("feeds.empty.description")}
        >
          <Button component={Link} to={getProductionPath(productionId)}>
            {t("matrix.open")}
          </Button>
        </EmptyPanel>
      )}
      {programmeLines.map((line) => (
        <FeedPanel
          key={line.id}
          line={line}
          isCurrent={isCurrent}
          status={query.data?.find(({ lineId }) => lineId === line.id)}
        />
      ))}
    </Page>
  )
}
