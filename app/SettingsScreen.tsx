import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"
import { useClient } from "@/components/clientContext"
import { Card } from "@/components/Controls/Card"
import { Icon } from "@/components/Controls/Icon"
import { ButtonRow } from "@/components/Controls/ListRow"
import { AboutSection } from "@/components/Settings/AboutSection"
import { AccountSection } from "@/components/Settings/AccountSection"
import { DisplaySection } from "@/components/Settings/DisplaySection"
import { DuckingSection } from "@/components/Settings/DuckingSection"
import { HardwareKeysSection } from "@/components/Settings/HardwareKeysSection"
import { ListenSection } from "@/components/Settings/ListenSection"
import { MicrophoneSection } from "@/components/Settings/MicrophoneSection"
import { OutputSection } from "@/components/Settings/OutputSection"
import { TalkSection } from "@/components/Settings/TalkSection"
import { DockSpacer, FloatingDock } from "@/components/Status/FloatingDock"
import { CONTENT_COLUMN, SPACE } from "@/utils/theme"
import type { TabParams } from "./TabBar"

export function SettingsScreen({
  navigation,
}: BottomTabScreenProps<TabParams, "settings">): ReactNode {
  const { t } = useTranslation()
  const { controls } = useClient()

  function lockTouch(): void {
    controls.setTouchLocked(true)
    // Unlocking then returns to the Panel.
    navigation.navigate("panel")
  }

  return (
    <View style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <ButtonRow
            icon="cellphone-lock"
            title={t("touchLock.title")}
            description={t("touchLock.description")}
            onPress={lockTouch}
          >
            <Icon name="chevron-right" color="onSurfaceVariant" />
          </ButtonRow>
        </Card>
        <ListenSection />
        <MicrophoneSection />
        <DuckingSection />
        <TalkSection />
        <OutputSection />
        <HardwareKeysSection />
        <DisplaySection />
        <AccountSection />
        <AboutSection />
        <DockSpacer />
      </ScrollView>
      <FloatingDock />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
  },
})
