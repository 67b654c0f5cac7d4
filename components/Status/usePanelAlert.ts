import { useTranslation } from "react-i18next"
import type { ColorRole } from "@/utils/theme"
import { useClientState } from "../clientContext"
import type { IconName } from "../Controls/Icon"
import { ACTIVITY_STYLES } from "../Panel/activityStyles"

export interface PanelAlert {
  icon: IconName
  background: ColorRole
  foreground: ColorRole
  text: string
}

/** Reports a latched key or a call signal, whose tile and page button may both be off screen. */
export function usePanelAlert(): PanelAlert | null {
  const { t } = useTranslation()
  const isLatched = useClientState("talk", (state) =>
    [...state.modes.values()].includes("latched"),
  )
  const isCalled = useClientState(
    "calls",
    (state) => state.callSignals.size > 0,
  )
  if (!isLatched && !isCalled) return null

  const activity = isLatched ? "talking" : "called"
  return {
    ...ACTIVITY_STYLES[activity],
    text: t(`panel.pageStates.${activity}`),
  }
}
