import { StatusBar } from "expo-status-bar"
import { setBackgroundColorAsync } from "expo-system-ui"
import { type ReactNode, useEffect } from "react"
import { useColorScheme } from "react-native"
import { useClientState } from "@/components/clientContext"
import { AppThemeContext, DARK_THEME, LIGHT_THEME } from "@/utils/theme"

export function ThemeProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const systemScheme = useColorScheme()
  const preference = useClientState("preferences", (state) => state.theme)
  const scheme = preference === "system" ? systemScheme : preference
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME

  // The window's own background shows during a rotation.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.surface)
  }, [theme])

  return (
    <AppThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      {children}
    </AppThemeContext>
  )
}
