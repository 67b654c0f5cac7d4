import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { BackHandler, StyleSheet, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { useClient } from "@/components/clientContext"
import { FixedText } from "@/components/Controls/AppText"
import { Icon } from "@/components/Controls/Icon"
import { useOwnTally } from "@/components/selectors"
import { useHardwareLineText } from "@/components/Settings/useHardwareLineText"
import { CueDisplay } from "@/components/Status/CueDisplay"
import { isTallyLit } from "@/components/Status/isTallyLit"
import { OpenMicrophoneStrip } from "@/components/Status/OpenMicrophoneStrip"
import { useBanner } from "@/components/Status/useBanner"
import { useCue } from "@/components/Status/useCue"
import { useOpenMicrophoneText } from "@/components/Status/useOpenMicrophoneText"
import { UnlockSlider } from "@/components/TouchLock/UnlockSlider"
import { useScreenLayout } from "@/components/useScreenLayout"
import {
  AppThemeContext,
  CONTENT_COLUMN,
  CORNER,
  DARK_THEME,
  SPACE,
} from "@/utils/theme"

/** Pocket mode: black in either theme, with nothing to touch but the unlock slider. */
export function TouchLockScreen(): ReactNode {
  const { t } = useTranslation()
  const { controls } = useClient()
  const { isLandscape } = useScreenLayout()
  const tally = useOwnTally()
  const cue = useCue()
  const banner = useBanner()
  const openMicrophoneText = useOpenMicrophoneText()
  const hardwareLineText = useHardwareLineText()

  // Android's back gesture would send the app to the background, where it may lose the volume keys.
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => true,
    )
    return () => subscription.remove()
  }, [])

  return (
    <AppThemeContext value={DARK_THEME}>
      <StatusBar hidden />
      <SafeAreaView style={[StyleSheet.absoluteFill, styles.screen]}>
        <View style={styles.content}>
          {cue && (
            <View
              style={[
                styles.cue,
                { backgroundColor: DARK_THEME.colors[cue.background] },
              ]}
            >
              <CueDisplay cue={cue} />
            </View>
          )}
          <View style={styles.status}>
            <FixedText
              variant={isTallyLit(tally) ? "numeral" : "headline"}
              color={isTallyLit(tally) ? tally : "outline"}
              adjustsFontSizeToFit
            >
              {t(`tally.${tally}`)}
            </FixedText>
            <View style={styles.caption}>
              <Icon
                name={banner?.icon ?? "lock"}
                size="sm"
                color="onSurfaceVariant"
              />
              <FixedText variant="label" color="onSurfaceVariant">
                {banner?.title ?? t("touchLock.title")}
              </FixedText>
            </View>
            <FixedText variant="caption" color="outline">
              {banner?.hint ?? hardwareLineText}
            </FixedText>
          </View>
          <View style={[styles.footer, isLandscape && styles.row]}>
            <View style={isLandscape && styles.sideStrip}>
              {openMicrophoneText !== null && (
                <OpenMicrophoneStrip text={openMicrophoneText} />
              )}
            </View>
            <UnlockSlider onUnlock={() => controls.setTouchLocked(false)} />
          </View>
        </View>
      </SafeAreaView>
    </AppThemeContext>
  )
}

const styles = StyleSheet.create({
  screen: { backgroundColor: "black" },
  content: { ...CONTENT_COLUMN, flex: 1, gap: SPACE.md, padding: SPACE.xl },
  cue: {
    flexDirection: "row",
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.lg,
  },
  status: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  footer: { gap: SPACE.md },
  row: { flexDirection: "row" },
  sideStrip: { flex: 1, justifyContent: "center" },
})
