import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import type { KeyTest } from "@/stores/controls"
import { SPACE } from "@/utils/theme"
import { useClient } from "../clientContext"
import { AppText } from "../Controls/AppText"
import { Card } from "../Controls/Card"
import { ListRow } from "../Controls/ListRow"

interface KeyResultProps {
  title: string
  pressCount: number
  isDown?: boolean
}

function KeyResult({
  title,
  pressCount,
  isDown = false,
}: KeyResultProps): ReactNode {
  const { t } = useTranslation()
  if (pressCount === 0) {
    return (
      <ListRow
        icon="circle-outline"
        title={title}
        description={t("settings.keys.notPressed")}
      />
    )
  }
  return (
    <ListRow
      icon={isDown ? "record-circle" : "check-circle"}
      title={title}
      description={t("settings.keys.pressCount", { total: pressCount })}
    />
  )
}

export function KeyTestResults({ keyTest }: { keyTest: KeyTest }): ReactNode {
  const { t } = useTranslation()
  const { hasVolumeKeyTalk, hasHeadsetButtonTalk } =
    useClient().audio.capabilities
  return (
    <Card>
      {hasHeadsetButtonTalk && (
        <KeyResult
          title={t("settings.keys.headsetButton")}
          pressCount={keyTest.headsetButtonPressCount}
        />
      )}
      {hasVolumeKeyTalk && (
        <>
          <KeyResult
            title={t("settings.keys.volumeKey")}
            pressCount={keyTest.volumeKeyPressCount}
            isDown={keyTest.isVolumeKeyDown}
          />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.hint}
          >
            {t("settings.keys.lockedHint")}
          </AppText>
        </>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  hint: { marginBottom: SPACE.sm },
})
