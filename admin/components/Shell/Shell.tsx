import { AppShell, Burger, Group, Text } from "@mantine/core"
import { useDisclosure } from "@mantine/hooks"
import { productionRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Outlet, useParams } from "react-router"
import { useRouteQuery } from "../../services/queries"
import { Logo } from "../Logo"
import { Navigation } from "./Navigation"
import classes from "./Shell.module.css"
import { UserMenu } from "./UserMenu"

function Brand({ title }: { title: string }): ReactElement {
  return (
    <Group gap={10} wrap="nowrap" miw={0}>
      <Logo size={30} />
      <Text size="lg" fw={700} truncate>
        {title}
      </Text>
    </Group>
  )
}

export function Shell(): ReactElement {
  const { t } = useTranslation()
  const [isMenuOpen, menu] = useDisclosure()
  const { productionId } = useParams()
  const productions = useRouteQuery(productionRoutes.listProductions, {}).data
  const production = productions?.find(({ id }) => id === productionId)

  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{
        width: 232,
        breakpoint: "sm",
        collapsed: { mobile: !isMenuOpen },
      }}
      classNames={{ header: classes.header, navbar: classes.navbar }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Brand title={production?.name ?? t("app.name")} />
        <Burger
          size="sm"
          p="sm"
          w={44}
          h={44}
          opened={isMenuOpen}
          aria-label={t("navigation.menu")}
          aria-expanded={isMenuOpen}
          onClick={menu.toggle}
        />
      </AppShell.Header>
      <AppShell.Navbar data-open={isMenuOpen}>
        <AppShell.Section visibleFrom="sm" px={8} pt={20} pb={24}>
          <Brand title={t("app.name")} />
        </AppShell.Section>
        <AppShell.Section grow>
          <Navigation production={production} onNavigate={menu.close} />
        </AppShell.Section>
        <UserMenu />
      </AppShell.Navbar>
      <AppShell.Main>
        <Outlet />
      </AppShell.Main>
    </AppShell>
  )
}
