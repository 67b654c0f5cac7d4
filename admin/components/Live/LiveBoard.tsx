import { Group, SegmentedControl, SimpleGrid, Text } from "@mantine/core"
import type { LiveMember } from "@oncans/protocol/admin"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import { matchesSearch } from "../../utils/search"
import { SearchInput } from "../SearchInput"
import { LiveCard } from "./LiveCard"
import { LiveSummary } from "./LiveSummary"

const FILTERS = ["all", "online", "offline"] as const

interface LiveBoardProps {
  members: LiveMember[]
  isCurrent: boolean
}

export function LiveBoard({
  members,
  isCurrent,
}: LiveBoardProps): ReactElement {
  const { t } = useTranslation()
  const { lines } = useProduction()
  const [searchText, setSearchText] = useState("")
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all")

  const shownMembers = members
    .filter(
      ({ online }) =>
        !isCurrent || filter === "all" || online === (filter === "online"),
    )
    .filter(({ displayName }) => matchesSearch(displayName, searchText))

  return (
    <>
      <LiveSummary members={members} isCurrent={isCurrent} />
      <Group gap="xs">
        <SearchInput
          label={t("members.search")}
          value={searchText}
          onChange={setSearchText}
        />
        <SegmentedControl
          aria-label={t("table.filter")}
          data={FILTERS.map((value) => ({
            value,
            label: t(`live.filters.${value}`),
          }))}
          disabled={!isCurrent}
          value={filter}
          onChange={setFilter}
        />
      </Group>
      <SimpleGrid
        minColWidth={232}
        spacing={10}
        role="list"
        aria-label={t("live.members")}
      >
        {shownMembers.map((member) => (
          <LiveCard
            key={member.id}
            member={member}
            lines={lines}
            isCurrent={isCurrent}
          />
        ))}
      </SimpleGrid>
      {shownMembers.length === 0 && (
        <Text c="dimmed" ta="center">
          {t("states.noMatches")}
        </Text>
      )}
    </>
  )
}
