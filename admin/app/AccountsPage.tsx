import { Button } from "@mantine/core"
import { mdiPlus } from "@mdi/js"
import { userRoutes } from "@oncans/protocol/admin"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { openAccountDialog } from "../components/Accounts/accountDialogs"
import { AccountTable } from "../components/Accounts/AccountTable"
import { Icon } from "../components/Icon"
import { Page } from "../components/Page"
import { QueryResult } from "../components/QueryResult"
import { SearchInput } from "../components/SearchInput"
import { useRouteQuery } from "../services/queries"

export function AccountsPage(): ReactElement {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState("")
  const usersQuery = useRouteQuery(userRoutes.listUsers, {})

  return (
    <Page
      title={t("accounts.title")}
      description={t("accounts.description")}
      actions={
        <Button
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => openAccountDialog()}
        >
          {t("accounts.new")}
        </Button>
      }
    >
      <SearchInput
        label={t("accounts.search")}
        value={searchText}
        onChange={setSearchText}
      />
      <QueryResult query={usersQuery}>
        {(users) => <AccountTable users={users} searchText={searchText} />}
      </QueryResult>
    </Page>
  )
}
