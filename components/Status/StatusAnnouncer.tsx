import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { showToast } from "../Controls/Toasts"
import { useAnnouncement } from "../Controls/useAnnouncement"
import { useOwnTally } from "../selectors"
import { useBanner } from "./useBanner"

/** Reports changes once for all tabs: to the screen reader, or as a toast. */
export function StatusAnnouncer(): ReactNode {
  const { t } = useTranslation()
  const { join, stores } = useClient()
  const tally = useOwnTally()
  const banner = useBanner()
  const countInSeconds = useClientState(
    "calls",
    (state) => state.countIn?.secondsRemaining,
  )
  const joinError = useClientState("join", (state) => state.error)

  useAnnouncement(t(`tally.${tally}`))
  useAnnouncement(banner?.title)
  useAnnouncement(countInSeconds?.toString())

  useEffect(
    () =>
      stores.connection.subscribe(({ lastRefusal }, previousState) => {
        if (lastRefusal && lastRefusal !== previousState.lastRefusal)
          showToast(t("connection.refused"))
      }),
    [stores, t],
  )

  useEffect(() => {
    // The reason for a sign-out is for the Join screen to show.
    if (joinError === null || stores.session.getState().session === null) return
    showToast(
      `${t(`join.errors.${joinError}.title`)}. ${t(`join.errors.${joinError}.hint`)}`,
    )
    join.dismissError()
  }, [joinError, join, stores, t])

  return null
}
