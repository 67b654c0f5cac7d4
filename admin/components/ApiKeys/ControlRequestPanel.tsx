import { Select, SimpleGrid, Stack, Text, Title } from "@mantine/core"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import { CopyableCode } from "../CopyableCode"
import { MemberSelect } from "../MemberSelect"
import { Panel } from "../Panel"
import { ServerAddressSelect, useServerAddress } from "../ServerAddressSelect"

const COUNT_IN_SECONDS = 10

const CONTROL_EVENTS = {
  program: { type: "tally", value: "program" },
  preview: { type: "tally", value: "preview" },
  off: { type: "tally", value: "off" },
  countIn: { type: "countIn", value: COUNT_IN_SECONDS },
  countInAll: { type: "countIn", value: COUNT_IN_SECONDS },
  clearTalk: { type: "clearTalk", value: "" },
}
type ControlAction = keyof typeof CONTROL_EVENTS
const CONTROL_ACTIONS = Object.keys(CONTROL_EVENTS) as ControlAction[]

const HEADERS = JSON.stringify({ Authorization: "Bearer API_KEY" })

/** Builds the request for a control button, whose ids appear nowhere else in the console. */
export function ControlRequestPanel(): ReactElement {
  const { t } = useTranslation()
  const { productionId, members } = useProduction()
  const address = useServerAddress()
  const [action, setAction] = useState<ControlAction>("program")
  const [memberId, setMemberId] = useState(members[0]?.id ?? null)
  const isForEveryone = action === "countInAll"
  const targetId = isForEveryone ? null : memberId

  return (
    <Panel>
      <Stack>
        <div>
          <Title order={2}>{t("control.title")}</Title>
          <Text c="dimmed">{t("control.description")}</Text>
        </div>
        <SimpleGrid cols={{ base: 1, md: 3 }}>
          <Select
            label={t("control.action")}
            data={CONTROL_ACTIONS.map((value) => ({
              value,
              label: t(`control.actions.${value}`, {
                seconds: COUNT_IN_SECONDS,
              }),
            }))}
            value={action}
            onChange={(value) => setAction(value ?? action)}
          />
          <MemberSelect
            label={t("fields.member")}
            members={members}
            allowDeselect={false}
            disabled={isForEveryone}
            value={targetId}
            onChange={setMemberId}
          />
          <ServerAddressSelect {...address} />
        </SimpleGrid>
        <CopyableCode
          label={t("control.url")}
          text={`${address.serverUrl}/productions/${productionId}/events`}
        />
        <CopyableCode
          label={t("control.body")}
          text={JSON.stringify({ ...CONTROL_EVENTS[action], targetId })}
        />
        <CopyableCode label={t("control.headers")} text={HEADERS} />
      </Stack>
    </Panel>
  )
}
