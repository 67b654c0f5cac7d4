import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useClientState } from "@/components/clientContext"
import { EmptyState, LoadingState } from "@/components/Controls/EmptyState"
import { MemberList } from "@/components/Roster/MemberList"
import { MemberMenu } from "@/components/Roster/MemberMenu"
import { RosterHeading } from "@/components/Roster/RosterHeading"
import { useOwnMemberId } from "@/components/selectors"
import { FloatingDock } from "@/components/Status/FloatingDock"

export function RosterScreen(): ReactNode {
  const { t } = useTranslation()
  const ownId = useOwnMemberId()
  const memberIds = useClientState("roster", (state) => state.memberIds)
  const [menuMemberId, setMenuMemberId] = useState<string | null>(null)

  const isLoading = ownId === null
  const otherIds = memberIds.filter((memberId) => memberId !== ownId)

  return (
    <View style={styles.screen}>
      {isLoading && <LoadingState title={t("roster.loading")} />}
      {!isLoading && otherIds.length === 0 && (
        <EmptyState
          icon="account-group-outline"
          title={t("roster.empty")}
          description={t("roster.emptyHint")}
        />
      )}
      {otherIds.length > 0 && (
        <>
          <RosterHeading />
          <MemberList memberIds={otherIds} onOpenMenu={setMenuMemberId} />
        </>
      )}
      <FloatingDock />
      {menuMemberId !== null && (
        <MemberMenu
          key={menuMemberId}
          memberId={menuMemberId}
          onClose={() => setMenuMemberId(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
