import { Button, Group, Stack, Text, Title } from "@mantine/core"
import { mdiCircleOutline, mdiHelpCircleOutline, mdiWaveform } from "@mdi/js"
import {
  type AdminLine,
  apiKeyRoutes,
  type FeedStatus,
} from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRouteQuery } from "../../services/queries"
import { useProduction } from "../../services/useProduction"
import { formatDateTime } from "../../utils/format"
import { Notice } from "../Notice"
import { Panel } from "../Panel"
import { StatusLabel, type StatusStyle } from "../StatusLabel"
import { openFeedCommandDialog } from "./feedCommandDialog"

const STATE_STYLES = {
  live: { icon: mdiWaveform, tone: "listen" },
  idle: { icon: mdiCircleOutline, tone: "inactive" },
  unknown: { icon: mdiHelpCircleOutline, tone: "inactive" },
} satisfies Record<string, StatusStyle>

interface FeedPanelProps {
  line: AdminLine
  /** undefined if the line has had no feed since the server started. */
  status: FeedStatus | undefined
  isCurrent: boolean
}

export function FeedPanel({
  line,
  status,
  isCurrent,
}: FeedPanelProps): ReactElement {
  const { t } = useTranslation()
  const { productionId } = useProduction()
  const apiKeys = useRouteQuery(apiKeyRoutes.listApiKeys, {
    params: { productionId },
  }).data
  const liveFeed = status?.liveFeed
  const reportedState = liveFeed ? "live" : "idle"
  const state = isCurrent ? reportedState : "unknown"

  return (
    <Panel aria-label={line.name}>
      <Stack>
        <Group>
          <Stack gap={2} flex="1 1 240px" miw={0}>
            <Title order={2}>{line.name}</Title>
            <Text c="dimmed">
              {t(`feeds.states.${state}.description`, {
                date: liveFeed && formatDateTime(liveFeed.startedAt),
                keyName: apiKeys?.find(({ id }) => id === liveFeed?.apiKeyId)
                  ?.name,
              })}
            </Text>
          </Stack>
          <StatusLabel
            {...STATE_STYLES[state]}
            label={t(`feeds.states.${state}.name`)}
          />
          <Button
            variant="default"
            ml="auto"
            onClick={() => openFeedCommandDialog(productionId, line)}
          >
            {t("feeds.showCommand")}
          </Button>
        </Group>
        {state === "idle" && status?.lastRefusal && (
          <Notice severity="error" title={t("feeds.refused")}>
            {status.lastRefusal}
          </Notice>
        )}
      </Stack>
    </Panel>
  )
}
