import { SimpleGrid, Text } from "@mantine/core"
import type { LiveMember } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Notice } from "../Notice"
import { Panel } from "../Panel"

interface LiveSummaryProps {
  members: LiveMember[]
  isCurrent: boolean
}

export function LiveSummary({
  members,
  isCurrent,
}: LiveSummaryProps): ReactElement {
  const { t } = useTranslation()
  if (!isCurrent) {
    return (
      <Notice severity="error" title={t("live.stale.title")}>
        {t("live.stale.message")}
      </Notice>
    )
  }

  const roundTripsMs = members.flatMap(({ roundTripMs }) => roundTripMs ?? [])
  const figures = [
    {
      label: t("live.onComms"),
      value: t("live.onlineCount", {
        online: members.filter(({ online }) => online).length,
        total: members.length,
      }),
    },
    {
      label: t("live.talking"),
      value: members.filter(({ talkingOn }) => talkingOn.length > 0).length,
    },
    {
      label: t("tally.program"),
      value: members.filter(({ tally }) => tally === "program").length,
    },
    {
      label: t("live.slowestRoundTrip"),
      value:
        roundTripsMs.length > 0
          ? t("live.roundTrip", { durationMs: Math.max(...roundTripsMs) })
          : t("live.noRoundTrip"),
    },
  ]

  return (
    <Panel py="sm">
      <SimpleGrid component="dl" cols={{ base: 2, md: 4 }} m={0}>
        {figures.map(({ label, value }) => (
          <div key={label}>
            <Text component="dt" size="xs" c="dimmed">
              {label}
            </Text>
            <Text
              component="dd"
              fz="1.5rem"
              fw={700}
              className="tabular-figures"
            >
              {value}
            </Text>
          </div>
        ))}
      </SimpleGrid>
    </Panel>
  )
}
