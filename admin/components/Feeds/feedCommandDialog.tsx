import {
  Button,
  Group,
  SegmentedControl,
  Stack,
  Text,
  TextInput,
} from "@mantine/core"
import { useOs } from "@mantine/hooks"
import {
  type AdminLine,
  apiKeyRoutes,
  createFeedUrl,
} from "@oncans/protocol/admin"
import { useMutation } from "@tanstack/react-query"
import { t } from "i18next"
import { type ReactElement, useState } from "react"
import { callRoute } from "../../services/api"
import { getErrorMessage } from "../../services/errors"
import { refetchStoredData } from "../../services/queries"
import {
  createFeedCommand,
  DEVICE_LIST_COMMANDS,
  FEED_PLATFORMS,
} from "../../utils/feedCommand"
import { CopyableCode } from "../CopyableCode"
import { openDialog } from "../dialogs"
import { ServerAddressSelect, useServerAddress } from "../ServerAddressSelect"

const API_KEY_PLACEHOLDER = "API_KEY"

interface FeedCommandProps {
  productionId: string
  line: AdminLine
}

function FeedCommand({ productionId, line }: FeedCommandProps): ReactElement {
  const operatingSystem = useOs({ getValueInEffect: false })
  const [platform, setPlatform] = useState(
    FEED_PLATFORMS.find((name) => name === operatingSystem) ?? "linux",
  )
  const [apiKey, setApiKey] = useState("")
  const address = useServerAddress()
  const keyCreation = useMutation({
    mutationFn: () =>
      callRoute(apiKeyRoutes.createApiKey, {
        params: { productionId },
        body: { name: line.name },
      }),
    onSuccess: async (createdKey) => {
      setApiKey(createdKey.apiKey)
      await refetchStoredData()
    },
  })
  const feedUrl = createFeedUrl(address.serverUrl, productionId, line.id)

  return (
    <Stack>
      <Group gap="xs" align="flex-start" wrap="nowrap">
        <TextInput
          flex={1}
          label={t("feeds.apiKey")}
          placeholder={t("feeds.apiKeyPlaceholder")}
          description={keyCreation.isSuccess && t("feeds.keyShownOnce")}
          error={keyCreation.error && getErrorMessage(keyCreation.error)}
          autoComplete="off"
          spellCheck={false}
          value={apiKey}
          onChange={(event) => setApiKey(event.currentTarget.value.trim())}
        />
        <Button
          mt={26}
          disabled={apiKey !== ""}
          loading={keyCreation.isPending}
          onClick={() => keyCreation.mutate()}
        >
          {t("apiKeys.create")}
        </Button>
      </Group>
      <ServerAddressSelect {...address} />
      <SegmentedControl
        aria-label={t("feeds.platform")}
        data={FEED_PLATFORMS.map((value) => ({
          value,
          label: t(`feeds.platforms.${value}.name`),
        }))}
        value={platform}
        onChange={setPlatform}
      />
      <CopyableCode
        label={t("feeds.command")}
        text={createFeedCommand(
          platform,
          feedUrl,
          apiKey || API_KEY_PLACEHOLDER,
        )}
      />
      <Text c="dimmed">{t(`feeds.platforms.${platform}.deviceHint`)}</Text>
      <CopyableCode
        label={t("feeds.deviceListCommand")}
        text={DEVICE_LIST_COMMANDS[platform]}
      />
    </Stack>
  )
}

export function openFeedCommandDialog(
  productionId: string,
  line: AdminLine,
): void {
  openDialog(
    t("feeds.commandTitle", { name: line.name }),
    <FeedCommand productionId={productionId} line={line} />,
    "xl",
  )
}
