import { knownTallySchema } from "@oncans/protocol"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useClient } from "../clientContext"
import { ChoiceRow } from "../Controls/ChoiceRow"
import { Confirmation } from "../Controls/Confirmation"
import { ButtonRow } from "../Controls/ListRow"
import { Sheet } from "../Controls/Sheet"
import { showToast } from "../Controls/Toasts"
import { useCanSendEvent, useMember } from "../selectors"
import { CountInForm } from "./CountInForm"

interface MemberMenuProps {
  memberId: string
  onClose: () => void
}

export function MemberMenu({ memberId, onClose }: MemberMenuProps): ReactNode {
  const { t } = useTranslation()
  const { commands } = useClient()
  const member = useMember(memberId)
  const canClearTalk = useCanSendEvent("clearTalk")
  const canRemove = useCanSendEvent("remove")
  const [step, setStep] = useState<"actions" | "countIn" | "remove">("actions")
  if (!member) return null

  const name = member.displayName
  const titles = {
    actions: name,
    countIn: t("countIn.member", { name }),
    remove: t("roster.removeTitle", { name }),
  }

  function finishCommand(isSent: boolean, successMessage?: string): void {
    onClose()
    const message = isSent ? successMessage : t("connection.notSent")
    if (message !== undefined) showToast(message)
  }

  return (
    <Sheet title={titles[step]} onDismiss={onClose}>
      {step === "actions" && (
        <View>
          <ChoiceRow
            label={t("roster.setTally")}
            options={knownTallySchema.options.map((value) => ({
              value,
              label: t(`roster.tallies.${value}`),
            }))}
            selectedValue={member.tally}
            onSelect={(tally) =>
              finishCommand(commands.setTally(memberId, tally))
            }
          />
          <ButtonRow
            icon="timer-outline"
            title={t("countIn.start")}
            onPress={() => setStep("countIn")}
          />
          {canClearTalk && (
            <ButtonRow
              icon="microphone-off"
              title={t("roster.clearTalk")}
              description={t("roster.clearTalkHint")}
              onPress={() =>
                finishCommand(
                  commands.clearTalk(memberId),
                  t("roster.talkCleared", { name }),
                )
              }
            />
          )}
          {canRemove && (
            <ButtonRow
              icon="account-remove-outline"
              title={t("roster.remove")}
              color="error"
              onPress={() => setStep("remove")}
            />
          )}
        </View>
      )}
      {step === "countIn" && (
        <CountInForm
          onStart={(seconds) =>
            finishCommand(
              commands.startCountIn(memberId, seconds),
              t("countIn.started", { name }),
            )
          }
        />
      )}
      {step === "remove" && (
        <Confirmation
          message={t("roster.removeMessage")}
          confirmLabel={t("roster.removeConfirm")}
          confirmVariant="danger"
          onConfirm={() =>
            finishCommand(
              commands.removeMember(memberId),
              t("roster.removed", { name }),
            )
          }
          onCancel={onClose}
        />
      )}
    </Sheet>
  )
}
