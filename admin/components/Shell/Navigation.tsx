import { Divider, Text } from "@mantine/core"
import {
  mdiAccessPoint,
  mdiAccountMultipleOutline,
  mdiGrid,
  mdiMovieOpenOutline,
  mdiQrcode,
} from "@mdi/js"
import { productionRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { NavLink, useParams } from "react-router"
import { useRouteQuery } from "../../services/queries"
import { getProductionPath } from "../../utils/paths"
import { Icon } from "../Icon"
import classes from "./Shell.module.css"

const PRODUCTION_PAGES = [
  { page: "matrix", icon: mdiGrid },
  { page: "invites", icon: mdiQrcode },
  { page: "live", icon: mdiAccessPoint },
] as const

export function Navigation({
  onNavigate,
}: {
  onNavigate: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { productionId } = useParams()
  const productions = useRouteQuery(productionRoutes.listProductions, {}).data
  const production = productions?.find(({ id }) => id === productionId)

  function renderLink(path: string, icon: string, label: string): ReactElement {
    return (
      <NavLink
        key={path}
        to={path}
        className={classes.item}
        onClick={onNavigate}
      >
        <Icon path={icon} size={20} />
        {label}
      </NavLink>
    )
  }

  return (
    <>
      {renderLink("/", mdiMovieOpenOutline, t("productions.title"))}
      {renderLink("/accounts", mdiAccountMultipleOutline, t("accounts.title"))}
      {production && (
        <>
          <Divider my="md" mx={10} color="var(--color-outline-variant)" />
          <Text fw={700} px={10} mb={8} lineClamp={2}>
            {production.name}
          </Text>
          {PRODUCTION_PAGES.map(({ page, icon }) =>
            renderLink(
              getProductionPath(production.id, page),
              icon,
              t(`navigation.pages.${page}`),
            ),
          )}
        </>
      )}
    </>
  )
}
