import { Select } from "@mantine/core"
import { inviteRoutes } from "@oncans/protocol/admin"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useRouteQuery } from "../services/queries"

interface ServerAddress {
  serverUrl: string
  serverUrls: string[]
  onChange: (serverUrl: string | null) => void
}

/** The server's address for gallery equipment, which may be on another network than the phones. */
export function useServerAddress(): ServerAddress {
  const addresses =
    useRouteQuery(inviteRoutes.listServerAddresses, {}).data ?? []
  const serverUrls = addresses.map(({ serverUrl }) => serverUrl)
  const [chosenUrl, setChosenUrl] = useState<string | null>(null)
  const serverUrl = chosenUrl ?? serverUrls[0] ?? window.location.origin
  return { serverUrl, serverUrls, onChange: setChosenUrl }
}

export function ServerAddressSelect({
  serverUrl,
  serverUrls,
  onChange,
}: ServerAddress): ReactNode {
  const { t } = useTranslation()
  if (serverUrls.length < 2) return null
  return (
    <Select
      label={t("address.label")}
      allowDeselect={false}
      data={serverUrls}
      value={serverUrl}
      onChange={onChange}
    />
  )
}
