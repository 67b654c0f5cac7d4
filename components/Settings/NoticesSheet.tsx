import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import notices from "@/assets/notices.json"
import { AppText } from "../Controls/AppText"
import { Icon } from "../Controls/Icon"
import { ButtonRow } from "../Controls/ListRow"
import { Sheet } from "../Controls/Sheet"

function NoticeRow({
  name,
  license,
  copyrightHolder,
  textIndex,
}: (typeof notices.libraries)[number]): ReactNode {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <>
      <ButtonRow
        title={name}
        description={license}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Icon
          name={isExpanded ? "chevron-up" : "chevron-down"}
          color="onSurfaceVariant"
        />
      </ButtonRow>
      {isExpanded && (
        <AppText variant="caption" color="onSurfaceVariant">
          {copyrightHolder !== undefined &&
            `${t("settings.about.copyright", { holder: copyrightHolder })}\n\n`}
          {notices.texts[textIndex]}
        </AppText>
      )}
    </>
  )
}

export function NoticesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation()
  return (
    <Sheet title={t("settings.about.notices")} onDismiss={onClose}>
      <View>
        {notices.libraries.map((notice) => (
          <NoticeRow key={notice.name} {...notice} />
        ))}
      </View>
    </Sheet>
  )
}
