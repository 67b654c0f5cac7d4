import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { NavigationContainer } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useScreenLayout } from "@/components/useScreenLayout"
import { useAppTheme } from "@/utils/theme"
import { PanelScreen } from "./PanelScreen"
import { RosterScreen } from "./RosterScreen"
import { SettingsScreen } from "./SettingsScreen"
import { TabBar, type TabParams } from "./TabBar"

const Tabs = createBottomTabNavigator<TabParams>()

export function TabNavigator(): ReactNode {
  const { colors } = useAppTheme()
  const { isLandscape } = useScreenLayout()
  const insets = useSafeAreaInsets()

  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          // A phone on its side needs its whole height for two rows of tiles.
          tabBarPosition: isLandscape ? "left" : "bottom",
          sceneStyle: [
            { backgroundColor: colors.surface },
            isLandscape && {
              paddingRight: insets.right,
              paddingBottom: insets.bottom,
            },
          ],
        }}
      >
        <Tabs.Screen name="panel" component={PanelScreen} />
        <Tabs.Screen name="roster" component={RosterScreen} />
        <Tabs.Screen name="settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </NavigationContainer>
  )
}
