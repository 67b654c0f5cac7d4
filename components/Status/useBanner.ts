import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import type { IconName } from "../Controls/Icon"

export interface Banner {
  icon: IconName
  title: string
  hint: string
  action?: { label: string; onPress: () => void }
}

const AS_OBJECT = { returnObjects: true } as const

function useConnectionBanner(): Banner | null {
  const { t } = useTranslation()
  const { rejoinComms } = useClient().connection
  const status = useClientState("connection", (state) => state.status)

  const action = { label: t("banners.actions.rejoin"), onPress: rejoinComms }

  switch (status) {
    case "reconnecting":
      // No button: this banner ends by itself, and a late press would land on Priority.
      return { icon: "wifi-off", ...t("banners.reconnecting", AS_OBJECT) }
    case "left":
    case "replaced":
      return {
        icon: "headset-off",
        ...t(`banners.${status}`, AS_OBJECT),
        action,
      }
    case "appOutdated":
    case "serverOutdated":
      return {
        icon: "update",
        ...t(`join.errors.${status}`, AS_OBJECT),
        action,
      }
    default:
      return null
  }
}

function useAudioBanner(): Banner | null {
  const { t } = useTranslation()
  const { audio, permission } = useClient()
  const state = useClientState("audio", (audioState) => audioState)

  if (state.failure) {
    return {
      icon: "volume-off",
      ...t(`banners.${state.failure}`, AS_OBJECT),
      action: { label: t("banners.actions.retry"), onPress: audio.resumeAudio },
    }
  }
  if (state.status === "interrupted") {
    return {
      icon: "pause-circle-outline",
      ...t("banners.interrupted", AS_OBJECT),
      action: {
        label: t("banners.actions.resume"),
        onPress: audio.resumeAudio,
      },
    }
  }
  if (state.isHeadsetDropped) {
    return { icon: "headphones-off", ...t("banners.headsetDropped", AS_OBJECT) }
  }
  if (state.isSpeakerBlocked) {
    return {
      icon: "headphones-off",
      ...t("banners.speakerBlocked", AS_OBJECT),
      action: {
        label: t("banners.actions.unmute"),
        onPress: audio.allowSpeaker,
      },
    }
  }
  // Before audio runs, `permission` may not have been read yet.
  const isListenOnly =
    state.status === "running" &&
    state.permission !== "granted" &&
    !state.isPermissionSheetOpen
  if (!isListenOnly) return null

  return {
    icon: "microphone-off",
    ...t("banners.listenOnly", AS_OBJECT),
    // The system settings list the microphone only after the app has asked for it.
    action:
      state.permission === "denied"
        ? {
            label: t("banners.actions.openSettings"),
            onPress: () => void permission.openSystemSettings(),
          }
        : {
            label: t("banners.actions.allow"),
            onPress: () => void permission.requestMicrophone(),
          },
  }
}

/** Returns the most serious reason why the user cannot talk or hear, or null. */
export function useBanner(): Banner | null {
  const connectionBanner = useConnectionBanner()
  const audioBanner = useAudioBanner()
  return connectionBanner ?? audioBanner
}
