import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard } from "react-native"
import { Card } from "../Controls/Card"
import { Icon } from "../Controls/Icon"
import { ButtonRow } from "../Controls/ListRow"
import { InviteLinkSheet } from "./InviteLinkSheet"

export function InviteCard(): ReactNode {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function openSheet(): void {
    Keyboard.dismiss()
    setIsSheetOpen(true)
  }

  return (
    <Card>
      <ButtonRow
        icon="qrcode"
        title={t("join.invite.title")}
        description={t("join.invite.hint")}
        onPress={openSheet}
      >
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </ButtonRow>
      {isSheetOpen && <InviteLinkSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  )
}
