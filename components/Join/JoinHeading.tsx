import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Image, StyleSheet, View } from "react-native"
import appIcon from "@/assets/images/splash-icon.png"
import { SPACE } from "@/utils/theme"
import { AppText } from "../Controls/AppText"

export function JoinHeading(): ReactNode {
  const { t } = useTranslation()
  return (
    <View>
      <Image source={appIcon} style={styles.icon} />
      <AppText variant="display" role="heading">
        {t("appName")}
      </AppText>
      <AppText color="onSurfaceVariant">{t("join.subtitle")}</AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, marginBottom: SPACE.md },
})
