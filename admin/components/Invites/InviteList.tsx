import { Button, Group, SegmentedControl, Text } from "@mantine/core"
import { mdiQrcode } from "@mdi/js"
import type { AdminInvite } from "@oncans/protocol/admin"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import {
  findUninvitedMembers,
  formatLinkTable,
  isActiveInvite,
  joinInvitesToMembers,
} from "../../utils/invites"
import { matchesSearch } from "../../utils/search"
import { CopyButton } from "../CopyButton"
import { EmptyPanel } from "../EmptyPanel"
import { Panel } from "../Panel"
import { SearchInput } from "../SearchInput"
import { InviteTable } from "./InviteTable"
import { openInviteBatchDialog } from "./newInviteDialogs"
import { ServerAddressGate } from "./ServerAddressGate"

export function InviteList({
  invites,
}: {
  invites: AdminInvite[]
}): ReactElement {
  const { t } = useTranslation()
  const { productionId, members } = useProduction()
  const [searchText, setSearchText] = useState("")
  const [filter, setFilter] = useState<"all" | "active">("all")

  const uninvitedMembers = findUninvitedMembers(invites, members)
  const count = uninvitedMembers.length
  const batchButton = count > 0 && (
    <Button
      onClick={() => openInviteBatchDialog(productionId, uninvitedMembers)}
    >
      {t("invites.inviteMembers", { count })}
    </Button>
  )

  if (invites.length === 0) {
    return (
      <EmptyPanel
        icon={mdiQrcode}
        title={t("invites.empty.title")}
        description={t("invites.empty.description")}
      >
        {batchButton}
      </EmptyPanel>
    )
  }

  const rows = joinInvitesToMembers(
    filter === "active" ? invites.filter(isActiveInvite) : invites,
    members.filter(({ displayName }) => matchesSearch(displayName, searchText)),
  )
  const activeRows = rows.filter(({ invite }) => isActiveInvite(invite))
  return (
    <ServerAddressGate>
      {(serverUrl) => (
        <>
          {batchButton && (
            <Panel px="md" py="sm">
              <Group justify="space-between">
                <Text>{t("invites.uninvited", { count })}</Text>
                {batchButton}
              </Group>
            </Panel>
          )}
          <Group gap="xs">
            <SearchInput
              label={t("members.search")}
              value={searchText}
              onChange={setSearchText}
            />
            <SegmentedControl
              aria-label={t("table.filter")}
              data={[
                { value: "all", label: t("table.all") },
                { value: "active", label: t("invites.states.active") },
              ]}
              value={filter}
              onChange={setFilter}
            />
            {activeRows.length > 1 && (
              <CopyButton
                ml="auto"
                label={t("invites.copyAllLinks")}
                text={formatLinkTable(activeRows, serverUrl)}
              />
            )}
          </Group>
          <InviteTable rows={rows} serverUrl={serverUrl} />
        </>
      )}
    </ServerAddressGate>
  )
}
