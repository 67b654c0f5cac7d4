import {
  Box,
  type MantineColorScheme,
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from "@mantine/core"
import {
  mdiAccountCircleOutline,
  mdiLockOutline,
  mdiLogout,
  mdiUnfoldMoreHorizontal,
} from "@mdi/js"
import { userRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { signOut } from "../../services/auth"
import { useRouteQuery } from "../../services/queries"
import { openChangePasswordDialog } from "../Accounts/passwordDialogs"
import { MenuAction } from "../ActionMenu"
import { Icon } from "../Icon"
import classes from "./Shell.module.css"

const COLOR_SCHEMES = ["auto", "light", "dark"] as const

export function UserMenu(): ReactElement {
  const { t } = useTranslation()
  const { colorScheme, setColorScheme } = useMantineColorScheme()
  const user = useRouteQuery(userRoutes.getCurrentUser, {}).data

  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className={classes.item} flex="none">
          <Icon path={mdiAccountCircleOutline} size={20} />
          <Box flex={1} miw={0}>
            <Text fw={600} c="var(--color-on-surface)">
              {t("userMenu.title")}
            </Text>
            <Text size="xs" truncate>
              {user?.email}
            </Text>
          </Box>
          <Icon path={mdiUnfoldMoreHorizontal} size={16} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t("userMenu.appearance")}</Menu.Label>
        <Menu.RadioGroup
          value={colorScheme}
          onChange={(value) => setColorScheme(value as MantineColorScheme)}
        >
          {COLOR_SCHEMES.map((scheme) => (
            <Menu.RadioItem key={scheme} value={scheme}>
              {t(`userMenu.colorSchemes.${scheme}`)}
            </Menu.RadioItem>
          ))}
        </Menu.RadioGroup>
        <Menu.Divider />
        <MenuAction
          icon={mdiLockOutline}
          label={t("passwords.change")}
          onClick={openChangePasswordDialog}
        />
        <MenuAction
          icon={mdiLogout}
          label={t("userMenu.signOut")}
          onClick={() => void signOut()}
        />
      </Menu.Dropdown>
    </Menu>
  )
}
