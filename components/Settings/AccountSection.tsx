import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { selectIsOnComms } from "@/stores/connection"
import { selectIsGuest } from "@/stores/session"
import { useClient, useClientState } from "../clientContext"
import { ConfirmationSheet } from "../Controls/Confirmation"
import { ButtonRow, ListRow } from "../Controls/ListRow"
import { useMemberName, useOwnMemberId } from "../selectors"
import { DeleteDataSheet } from "./DeleteDataSheet"
import { Section } from "./Section"
import { SwitchProductionSheet } from "./SwitchProductionSheet"

export function AccountSection(): ReactNode {
  const { t } = useTranslation()
  const { account, connection } = useClient()
  const ownName = useMemberName(useOwnMemberId())
  const role = useClientState("production", (state) => state.role)
  const serverUrl = useClientState(
    "session",
    (state) => state.session?.serverUrl,
  )
  const isGuest = useClientState("session", selectIsGuest)
  const isOnComms = useClientState("connection", selectIsOnComms)
  const [openSheet, setOpenSheet] = useState<
    "switchProduction" | "signOut" | "deleteData" | null
  >(null)

  function closeSheet(): void {
    setOpenSheet(null)
  }

  return (
    <Section icon="account-circle-outline" title={t("settings.account.title")}>
      {ownName !== undefined && (
        <ListRow
          title={ownName}
          description={[t(`roles.${role}`), serverUrl].join(" · ")}
        />
      )}
      {!isGuest && (
        <ButtonRow
          icon="swap-horizontal"
          title={t("settings.account.switchProduction")}
          onPress={() => setOpenSheet("switchProduction")}
        />
      )}
      {isOnComms ? (
        <ButtonRow
          icon="headset-off"
          title={t("settings.account.leave")}
          description={t("settings.account.leaveHint")}
          onPress={connection.leaveComms}
        />
      ) : (
        <ButtonRow
          icon="headset"
          title={t("settings.account.rejoin")}
          description={t("banners.left.hint")}
          onPress={connection.rejoinComms}
        />
      )}
      <ButtonRow
        icon="logout"
        title={t("settings.account.signOut")}
        onPress={() => setOpenSheet("signOut")}
      />
      <ButtonRow
        icon="delete-outline"
        title={t("settings.account.deleteData")}
        color="error"
        onPress={() => setOpenSheet("deleteData")}
      />

      {openSheet === "switchProduction" && (
        <SwitchProductionSheet onClose={closeSheet} />
      )}
      {openSheet === "deleteData" && <DeleteDataSheet onClose={closeSheet} />}
      {openSheet === "signOut" && (
        <ConfirmationSheet
          title={t("settings.account.signOutTitle")}
          message={
            isGuest
              ? t("settings.account.signOutGuestMessage")
              : t("settings.account.signOutMessage")
          }
          confirmLabel={t("settings.account.signOut")}
          confirmVariant={isGuest ? "danger" : "filled"}
          onConfirm={() => void account.signOut()}
          onCancel={closeSheet}
        />
      )}
    </Section>
  )
}
