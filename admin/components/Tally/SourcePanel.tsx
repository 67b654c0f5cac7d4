import { Button, Group, Stack, Text, Title } from "@mantine/core"
import {
  mdiHelpCircleOutline,
  mdiLanConnect,
  mdiLanDisconnect,
  mdiLanPending,
  mdiPencilOutline,
  mdiTrashCanOutline,
} from "@mdi/js"
import type { AdminTallySource, TallyStatus } from "@oncans/protocol/admin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useProduction } from "../../services/useProduction"
import { createInputRows } from "../../utils/tallyInputs"
import { ActionMenu, MenuAction } from "../ActionMenu"
import { Notice } from "../Notice"
import { Panel } from "../Panel"
import { StatusLabel, type StatusStyle } from "../StatusLabel"
import { InputGrid } from "./InputGrid"
import { openMappingDialog } from "./mappingDialog"
import { confirmDeleteSource, openSourceDialog } from "./sourceDialogs"

const LINK_STYLES = {
  connected: { icon: mdiLanConnect, tone: "active" },
  waiting: { icon: mdiLanPending, tone: "inactive" },
  failed: { icon: mdiLanDisconnect, tone: "error" },
  unknown: { icon: mdiHelpCircleOutline, tone: "inactive" },
} satisfies Record<string, StatusStyle>

interface SourcePanelProps {
  source: AdminTallySource
  lastStatus: TallyStatus | undefined
  /** If false, the link state and tally in `lastStatus` are not shown. */
  isCurrent: boolean
}

export function SourcePanel({
  source,
  lastStatus,
  isCurrent,
}: SourcePanelProps): ReactElement {
  const { t } = useTranslation()
  const production = useProduction()
  const { productionId, members } = production
  const { protocol, mixerHost, mixerPort, transport, listenPort } = source
  const name = t("tallySources.name", {
    protocol: t(`tallySources.protocols.${protocol}`),
    mixerHost,
  })
  const status = isCurrent ? lastStatus : undefined
  const linkState = status?.linkState ?? "unknown"

  return (
    <Panel aria-label={name}>
      <Stack>
        <Group>
          <Stack gap={2} flex="1 1 240px" miw={0}>
            <Title order={2}>{name}</Title>
            <Text c="dimmed">
              {protocol === "vmix"
                ? t("tallySources.vmixEndpoint", { mixerPort })
                : t("tallySources.tslEndpoint", {
                    transport: transport.toUpperCase(),
                    listenPort,
                  })}
            </Text>
          </Stack>
          <StatusLabel
            {...LINK_STYLES[linkState]}
            label={t(`tallySources.linkStates.${linkState}`)}
          />
          <Group gap={4} ml="auto">
            <Button
              variant="default"
              onClick={() =>
                openMappingDialog(production, source, lastStatus?.inputs ?? [])
              }
            >
              {t("mappings.edit")}
            </Button>
            <ActionMenu name={name}>
              <MenuAction
                icon={mdiPencilOutline}
                label={t("tallySources.edit")}
                onClick={() => openSourceDialog(productionId, source)}
              />
              <MenuAction
                isDestructive
                icon={mdiTrashCanOutline}
                label={t("tallySources.delete")}
                onClick={() =>
                  confirmDeleteSource(productionId, source.id, name)
                }
              />
            </ActionMenu>
          </Group>
        </Group>
        {status?.failure && (
          <Notice severity="error">
            {t(`tallySources.failures.${status.failure}`, {
              defaultValue: t("tallySources.otherFailure", {
                code: status.failure,
              }),
            })}
          </Notice>
        )}
        {status?.refusedAddress && linkState !== "connected" && (
          <Notice severity="info">
            {t("tallySources.refused", { address: status.refusedAddress })}
          </Notice>
        )}
        <InputGrid
          rows={createInputRows(source.inputMappings, status?.inputs ?? [])}
          members={members}
        />
      </Stack>
    </Panel>
  )
}
