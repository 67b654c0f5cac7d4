import { Button, SimpleGrid } from "@mantine/core"
import { mdiMovieOpenOutline, mdiPlus } from "@mdi/js"
import { productionRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyPanel } from "../components/EmptyPanel"
import { Icon } from "../components/Icon"
import { Page } from "../components/Page"
import { ProductionCard } from "../components/Productions/ProductionCard"
import { openNewProductionDialog } from "../components/Productions/productionDialogs"
import { QueryResult } from "../components/QueryResult"
import { useRouteQuery } from "../services/queries"

export function ProductionsPage(): ReactElement {
  const { t } = useTranslation()
  const productionsQuery = useRouteQuery(productionRoutes.listProductions, {})

  return (
    <Page
      title={t("productions.title")}
      description={t("productions.description")}
      actions={
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={openNewProductionDialog}
        >
          {t("productions.new")}
        </Button>
      }
    >
      <QueryResult query={productionsQuery}>
        {(productions) =>
          productions.length === 0 ? (
            <EmptyPanel
              icon={mdiMovieOpenOutline}
              title={t("productions.empty.title")}
              description={t("productions.empty.description")}
            >
              <Button onClick={openNewProductionDialog}>
                {t("productions.empty.action")}
              </Button>
            </EmptyPanel>
          ) : (
            <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
              {productions.map((production) => (
                <ProductionCard key={production.id} production={production} />
              ))}
            </SimpleGrid>
          )
        }
      </QueryResult>
    </Page>
  )
}
