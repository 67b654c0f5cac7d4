import { Anchor, Button, Stack, Text } from "@mantine/core"
import { useSessionStorage } from "@mantine/hooks"
import { mdiLan } from "@mdi/js"
import { inviteRoutes } from "@oncans/protocol/admin"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useRouteQuery } from "../../services/queries"
import { EmptyPanel } from "../EmptyPanel"
import { Notice } from "../Notice"
import { QueryStatus } from "../QueryResult"

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"]

interface ServerAddressGateProps {
  children: (serverUrl: string) => ReactNode
}

/** Provides the address that invite links carry. Where the server has several, it asks first. */
export function ServerAddressGate({
  children,
}: ServerAddressGateProps): ReactElement {
  const { t } = useTranslation()
  const addressesQuery = useRouteQuery(inviteRoutes.listServerAddresses, {})
  const [chosenUrl, setChosenUrl] = useSessionStorage({
    key: "oncans.console.serverUrl",
    defaultValue: "",
    getInitialValueInEffect: false,
  })

  const addresses = addressesQuery.data
  if (!addresses) return <QueryStatus queries={[addressesQuery]} />

  const hasChoice = addresses.length > 1
  const address = hasChoice
    ? addresses.find(({ serverUrl }) => serverUrl === chosenUrl)
    : addresses[0]
  if (!address) {
    return (
      <EmptyPanel
        icon={mdiLan}
        title={t("address.question")}
        description={t("address.questionHint")}
      >
        <Stack gap="xs">
          {addresses.map((option) => (
            <Button
              key={option.serverUrl}
              variant="default"
              onClick={() => setChosenUrl(option.serverUrl)}
            >
              {t("address.option", option)}
            </Button>
          ))}
        </Stack>
      </EmptyPanel>
    )
  }

  const { serverUrl } = address
  return (
    <>
      {LOOPBACK_HOSTNAMES.includes(new URL(serverUrl).hostname) && (
        <Notice severity="error" title={t("address.loopbackTitle")}>
          {t("address.loopbackMessage", { serverUrl })}
        </Notice>
      )}
      {hasChoice && (
        <Text c="dimmed" className="screen-only">
          {t("address.current", address)}{" "}
          <Anchor
            component="button"
            inherit
            underline="always"
            onClick={() => setChosenUrl("")}
          >
            {t("address.change")}
          </Anchor>
        </Text>
      )}
      {children(serverUrl)}
    </>
  )
}
