import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { AppButton } from "../Controls/AppButton"
import { ErrorMessage } from "../Controls/ErrorMessage"

export function JoinErrorMessage(): ReactNode {
  const { t } = useTranslation()
  const { join } = useClient()
  const error = useClientState("join", (state) => state.error)
  const canRetryInvite = useClientState("join", (state) => state.canRetryInvite)
  if (error === null) return null

  return (
    <>
      <ErrorMessage
        message={t(`join.errors.${error}.title`)}
        hint={t(`join.errors.${error}.hint`)}
      />
      {canRetryInvite && (
        <AppButton
          label={t("actions.retry")}
          variant="tonal"
          onPress={() => void join.retryInvite()}
        />
      )}
    </>
  )
}
