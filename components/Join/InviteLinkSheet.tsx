import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { parseInviteLink } from "@/utils/inviteLink"
import { useClient } from "../clientContext"
import { AppButton } from "../Controls/AppButton"
import { AppText } from "../Controls/AppText"
import { Sheet } from "../Controls/Sheet"
import { TextField } from "../Controls/TextField"

export function InviteLinkSheet({
  onClose,
}: {
  onClose: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { join } = useClient()
  const [link, setLink] = useState("")
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isValid = parseInviteLink(link) !== null

  function submitLink(): void {
    setIsSubmitted(true)
    if (!isValid) return
    onClose()
    void join.openInvite(link)
  }

  return (
    <Sheet title={t("join.invite.title")} onDismiss={onClose}>
      <AppText color="onSurfaceVariant">{t("join.invite.pasteHint")}</AppText>
      <TextField
        label={t("join.invite.link")}
        value={link}
        errorMessage={
          isSubmitted && !isValid
            ? t("join.errors.inviteLinkInvalid.title")
            : undefined
        }
        inputMode="url"
        enterKeyHint="go"
        onChangeText={setLink}
        onSubmitEditing={submitLink}
      />
      <AppButton label={t("join.invite.submit")} onPress={submitLink} />
    </Sheet>
  )
}
