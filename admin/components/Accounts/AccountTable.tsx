import { Badge, Group, Menu, Text } from "@mantine/core"
import {
  mdiCellphone,
  mdiLockReset,
  mdiPencilOutline,
  mdiShieldAccountOutline,
  mdiTrashCanOutline,
} from "@mdi/js"
import { type AdminUser, userRoutes } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRouteQuery } from "../../services/queries"
import { formatDate } from "../../utils/format"
import { matchesSearch } from "../../utils/search"
import { ActionMenu, MenuAction } from "../ActionMenu"
import { DataTable } from "../DataTable"
import { StatusLabel } from "../StatusLabel"
import { confirmDeleteAccount, openAccountDialog } from "./accountDialogs"
import {
  openChangePasswordDialog,
  openResetPasswordDialog,
} from "./passwordDialogs"

interface AccountTableProps {
  users: AdminUser[]
  searchText: string
}

export function AccountTable({
  users,
  searchText,
}: AccountTableProps): ReactElement {
  const { t } = useTranslation()
  const currentUserId = useRouteQuery(userRoutes.getCurrentUser, {}).data?.id
  const administratorCount = users.filter((user) => user.isAdmin).length

  function renderIdentity(user: AdminUser): ReactElement {
    return (
      <>
        <Group gap={8}>
          <Text fw={600}>{user.displayName}</Text>
          {user.id === currentUserId && (
            <Badge size="sm" variant="default">
              {t("accounts.you")}
            </Badge>
          )}
        </Group>
        <Text size="xs" c="dimmed">
          {user.email}
        </Text>
      </>
    )
  }

  function renderAccess({ isAdmin }: AdminUser): ReactElement {
    return isAdmin ? (
      <StatusLabel
        tone="active"
        icon={mdiShieldAccountOutline}
        label={t("accounts.administrator")}
      />
    ) : (
      <StatusLabel
        tone="inactive"
        icon={mdiCellphone}
        label={t("accounts.appOnly")}
      />
    )
  }

  function renderActions(user: AdminUser): ReactElement {
    const isLastAdministrator = user.isAdmin && administratorCount === 1
    return (
      <ActionMenu name={user.displayName}>
        <MenuAction
          icon={mdiPencilOutline}
          label={t("accounts.edit")}
          onClick={() => openAccountDialog(user)}
        />
        {user.id === currentUserId ? (
          <MenuAction
            icon={mdiLockReset}
            label={t("passwords.change")}
            onClick={openChangePasswordDialog}
          />
        ) : (
          <MenuAction
            icon={mdiLockReset}
            label={t("passwords.reset")}
            onClick={() => openResetPasswordDialog(user)}
          />
        )}
        <Menu.Divider />
        <MenuAction
          isDestructive
          disabled={isLastAdministrator}
          icon={mdiTrashCanOutline}
          label={t("accounts.delete")}
          onClick={() => confirmDeleteAccount(user)}
        />
      </ActionMenu>
    )
  }

  return (
    <DataTable
      label={t("accounts.title")}
      rows={users.filter((user) =>
        matchesSearch(`${user.displayName} ${user.email}`, searchText),
      )}
      getRowKey={(user) => user.id}
      columns={[
        { header: t("fields.account"), renderCell: renderIdentity },
        { header: t("accounts.access"), renderCell: renderAccess },
        {
          header: t("fields.created"),
          renderCell: (user) => formatDate(user.createdAt),
          isSecondary: true,
        },
      ]}
      renderActions={renderActions}
    />
  )
}
