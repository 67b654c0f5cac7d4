import { createBrowserRouter, Navigate } from "react-router"
import { Shell } from "../components/Shell/Shell"
import { ACCOUNTS_PATH } from "../utils/paths"
import { AccountsPage } from "./AccountsPage"
import { ApiKeysPage } from "./ApiKeysPage"
import { CrashPage, NotFoundPage } from "./errorPages"
import { FeedsPage } from "./FeedsPage"
import { ImportPage } from "./ImportPage"
import { InviteSheetPage } from "./InviteSheetPage"
import { InvitesPage } from "./InvitesPage"
import { LivePage } from "./LivePage"
import { MatrixPage } from "./MatrixPage"
import { ProductionLayout } from "./ProductionLayout"
import { ProductionsPage } from "./ProductionsPage"
import { RootLayout } from "./RootLayout"
import { TallyPage } from "./TallyPage"

const PRODUCTION_PATH = "productions/:productionId"

const shellRoutes = [
  { index: true, Component: ProductionsPage },
  { path: ACCOUNTS_PATH, Component: AccountsPage },
  {
    path: PRODUCTION_PATH,
    Component: ProductionLayout,
    children: [
      { index: true, element: <Navigate to="matrix" replace /> },
      { path: "matrix", Component: MatrixPage },
      { path: "matrix/import", Component: ImportPage },
      { path: "invites", Component: InvitesPage },
      { path: "live", Component: LivePage },
      { path: "feeds", Component: FeedsPage },
      { path: "tally", Component: TallyPage },
      { path: "api-keys", Component: ApiKeysPage },
    ],
  },
  { path: "*", Component: NotFoundPage },
]

export const router = createBrowserRouter(
  [
    {
      Component: RootLayout,
      ErrorBoundary: CrashPage,
      children: [
        { Component: Shell, children: shellRoutes },
        {
          path: PRODUCTION_PATH,
          Component: ProductionLayout,
          children: [{ path: "invites/sheet", Component: InviteSheetPage }],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
)
