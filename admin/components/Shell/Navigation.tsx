import { Divider, Text } from "@mantine/core"
import {
  mdiAccessPoint,
  mdiAccountMultipleOutline,
  mdiGrid,
  mdiKeyOutline,
  mdiMovieOpenOutline,
  mdiQrcode,
  mdiVideoSwitchOutline,
  mdiWaveform,
} from "@mdi/js"
import type { AdminProduction } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { NavLink } from "react-router"
import { ACCOUNTS_PATH, getProductionPath } from "../../utils/paths"
import { Icon } from "../Icon"
import classes from "./Shell.module.css"

const PRODUCTION_PAGES = [
  { page: "matrix", icon: mdiGrid },
  { page: "invites", icon: mdiQrcode },
  { page: "live", icon: mdiAccessPoint },
] as const

const GALLERY_PAGES = [
  { page: "feeds", icon: mdiWaveform },
  { page: "tally", icon: mdiVideoSwitchOutline },
  { page: "api-keys", icon: mdiKeyOutline },
] as const

interface NavigationProps {
  /** undefined outside a production's pages. */
  production: AdminProduction | undefined
  onNavigate: () => void
}

export function Navigation({
  production,
  onNavigate,
}: NavigationProps): ReactElement {
  const { t } = useTranslation()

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

  function renderPageLinks(
    productionId: string,
    pages: typeof PRODUCTION_PAGES | typeof GALLERY_PAGES,
  ): ReactElement[] {
    return pages.map(({ page, icon }) =>
      renderLink(
        getProductionPath(productionId, page),
        icon,
        t(`navigation.pages.${page}`),
      ),
    )
  }

  return (
    <>
      {renderLink("/", mdiMovieOpenOutline, t("productions.title"))}
      {renderLink(
        ACCOUNTS_PATH,
        mdiAccountMultipleOutline,
        t("accounts.title"),
      )}
      {production && (
        <>
          <Divider my="md" mx={10} color="var(--color-outline-variant)" />
          <Text fw={700} px={10} mb={8} lineClamp={2}>
            {production.name}
          </Text>
          {renderPageLinks(production.id, PRODUCTION_PAGES)}
          <Text size="xs" c="dimmed" px={10} mt="md" mb={6}>
            {t("navigation.gallery")}
          </Text>
          {renderPageLinks(production.id, GALLERY_PAGES)}
        </>
      )}
    </>
  )
}
