import type { AdminLine, AdminMember } from "@oncans/protocol/admin"
import { useOutletContext } from "react-router"

export interface ProductionDetails {
  productionId: string
  name: string
  lines: AdminLine[]
  members: AdminMember[]
}

/** Returns the production in the URL. Dialogs render outside its route and take props instead. */
export function useProduction(): ProductionDetails {
  return useOutletContext<ProductionDetails>()
}
