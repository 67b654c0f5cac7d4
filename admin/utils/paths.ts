type ProductionPage =
  "matrix" | "matrix/import" | "invites" | "invites/sheet" | "live"

export function getProductionPath(
  productionId: string,
  page: ProductionPage = "matrix",
): string {
  return `/productions/${productionId}/${page}`
}
