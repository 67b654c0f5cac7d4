import { useTranslation } from "react-i18next"
import type { ColorRole } from "@/utils/theme"
import { useClientState } from "../clientContext"
import type { IconName } from "../Controls/Icon"
import { useMemberName } from "../selectors"

/** An incoming call, a count-in, or both at once. */
export interface Cue {
  kind: keyof typeof CUE_STYLES
  title: string
  caption: string
  icon: IconName
  background: ColorRole
  foreground: ColorRole
  secondsRemaining: number | undefined
}

const CUE_STYLES = {
  priority: { icon: "bullhorn", background: "call", foreground: "onCall" },
  private: { icon: "account-voice", background: "call", foreground: "onCall" },
  ifb: { icon: "ear-hearing", background: "listen", foreground: "onPrimary" },
  countIn: {
    icon: "timer-outline",
    background: "primary",
    foreground: "onPrimary",
  },
} as const

export function useCue(): Cue | null {
  const { t } = useTranslation()
  const call = useClientState("calls", (state) => state.incomingCalls[0])
  const countIn = useClientState("calls", (state) => state.countIn)
  const senderName = useMemberName((call ?? countIn)?.fromId)
  if (!call && !countIn) return null

  const kind = call?.kind ?? "countIn"
  return {
    ...CUE_STYLES[kind],
    kind,
    title: t(`calls.${kind}`),
    caption:
      senderName === undefined
        ? t("calls.fromGallery")
        : t("calls.from", { name: senderName }),
    secondsRemaining: countIn?.secondsRemaining,
  }
}
