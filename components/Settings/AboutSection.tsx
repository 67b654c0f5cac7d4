import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useSystemInfo } from "../clientContext"
import { AppText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"
import { ButtonRow, ListRow } from "../Controls/ListRow"
import { NoticesSheet } from "./NoticesSheet"
import { Section } from "./Section"

export function AboutSection(): ReactNode {
  const { t } = useTranslation()
  const { appVersion } = useSystemInfo()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  return (
    <Section icon="information-outline" title={t("settings.about.title")}>
      <ListRow title={t("settings.about.version")}>
        <AppText color="onSurfaceVariant">{appVersion}</AppText>
      </ListRow>
      <ButtonRow
        title={t("settings.about.notices")}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </ButtonRow>
      {isSheetOpen && <NoticesSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  )
}
