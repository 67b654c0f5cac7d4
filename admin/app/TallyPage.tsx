import { Button } from "@mantine/core"
import { mdiPlus, mdiVideoSwitchOutline } from "@mdi/js"
import { tallySourceRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyPanel } from "../components/EmptyPanel"
import { Icon } from "../components/Icon"
import { Page } from "../components/Page"
import { QueryResult } from "../components/QueryResult"
import { openSourceDialog } from "../components/Tally/sourceDialogs"
import { SourcePanel } from "../components/Tally/SourcePanel"
import { useLiveQuery, useRouteQuery } from "../services/queries"
import { useProduction } from "../services/useProduction"

export function TallyPage(): ReactElement {
  const { t } = useTranslation()
  const { productionId } = useProduction()
  const input = { params: { productionId } }
  const sourcesQuery = useRouteQuery(tallySourceRoutes.listTallySources, input)
  const { query, isCurrent } = useLiveQuery(
    tallySourceRoutes.listTallyStatuses,
    input,
  )

  return (
    <Page
      title={t("navigation.pages.tally")}
      description={t("tallySources.description")}
      actions={
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => openSourceDialog(productionId)}
        >
          {t("tallySources.add")}
        </Button>
      }
    >
      <QueryResult query={sourcesQuery}>
        {(sources) =>
          sources.length === 0 ? (
            <EmptyPanel
              icon={mdiVideoSwitchOutline}
              title={t("tallySources.empty.title")}
              description={t("tallySources.empty.description")}
            />
          ) : (
            sources.map((source) => (
              <SourcePanel
                key={source.id}
                source={source}
                isCurrent={isCurrent}
                lastStatus={query.data?.find(
                  ({ tallySourceId }) => tallySourceId === source.id,
                )}
              />
            ))
          )
        }
      </QueryResult>
    </Page>
  )
}
