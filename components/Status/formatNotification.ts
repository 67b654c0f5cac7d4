import type { TFunction } from "i18next"
import type { NotificationState } from "@/services/client"
import type { StatusNotification } from "@/services/device/audioEngine"

function formatStatus(state: NotificationState, t: TFunction): string {
  if (state.isMicrophoneOpen) return t("notification.microphoneOpen")
  if (state.connectionStatus === "reconnecting")
    return t("banners.reconnecting.title")
  if (state.audioStatus === "interrupted" || state.audioStatus === "failed")
    return t("notification.resume")
  return t(`connection.${state.connectionStatus}`)
}

function formatTalkLabel(
  state: NotificationState,
  t: TFunction,
): string | null {
  if (state.isMicrophoneOpen) return t("panel.unlatch")
  return state.talkLineName === null
    ? null
    : t("panel.talkKey", { line: state.talkLineName })
}

export function formatNotification(
  state: NotificationState,
  t: TFunction,
): StatusNotification {
  return {
    channelName: t("notification.channel"),
    title: state.productionName || t("appName"),
    text: formatStatus(state, t),
    talkLabel: formatTalkLabel(state, t),
    leaveLabel: t("notification.leave"),
    resumeText: t("notification.resume"),
  }
}
