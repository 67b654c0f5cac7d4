export const ACCOUNTS_PATH = "/accounts"

type ProductionPage =
  | "matrix"
  | "matrix/import"
  | "invites"
  | "invites/sheet"
  | "live"
  | "feeds"
  | "tally"
  | "api-keys"

export function getProductionPath(
  productionId: string,
  page: ProductionPage = "matrix",
): string {
  return `/productions/${productionId}/${page}`
}
