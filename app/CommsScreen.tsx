import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useIsTouchLocked } from "@/components/selectors"
import { StatusAnnouncer } from "@/components/Status/StatusAnnouncer"
import { TallyFrame } from "@/components/Status/TallyFrame"
import { TopBar } from "@/components/Status/TopBar"
import { TabNavigator } from "./TabNavigator"
import { TouchLockScreen } from "./TouchLockScreen"

/** Everything that a signed-in user sees. */
export function CommsScreen(): ReactNode {
  const isTouchLocked = useIsTouchLocked()
  return (
    <>
      {/* If it were collapsable, locking would reparent the native tab container. */}
      <View
        collapsable={false}
        aria-hidden={isTouchLocked}
        style={[styles.content, isTouchLocked && styles.locked]}
      >
        <TopBar />
        <TabNavigator />
      </View>
      {isTouchLocked && <TouchLockScreen />}
      <TallyFrame />
      <StatusAnnouncer />
    </>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  locked: { pointerEvents: "none" },
})
