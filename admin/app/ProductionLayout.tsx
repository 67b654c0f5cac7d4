import { Box } from "@mantine/core"
import {
  lineRoutes,
  memberRoutes,
  productionRoutes,
} from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { Outlet, useParams } from "react-router"
import { QueryStatus } from "../components/QueryResult"
import { getErrorStatus } from "../services/errors"
import { useRouteQuery } from "../services/queries"
import type { ProductionDetails } from "../services/useProduction"
import { NotFoundPage } from "./errorPages"

/** Loads the production in the URL for the pages that call `useProduction`. */
export function ProductionLayout(): ReactElement {
  const { productionId = "" } = useParams()
  const input = { params: { productionId } }
  const productionQuery = useRouteQuery(productionRoutes.getProduction, input)
  const linesQuery = useRouteQuery(lineRoutes.listLines, input)
  const membersQuery = useRouteQuery(memberRoutes.listMembers, input)

  if (getErrorStatus(productionQuery.error) === 404) return <NotFoundPage />
  if (!productionQuery.data || !linesQuery.data || !membersQuery.data) {
    return (
      <Box p="xl">
        <QueryStatus queries={[productionQuery, linesQuery, membersQuery]} />
      </Box>
    )
  }

  const production: ProductionDetails = {
    productionId,
    name: productionQuery.data.name,
    lines: linesQuery.data,
    members: membersQuery.data,
  }
  return <Outlet key={productionId} context={production} />
}
