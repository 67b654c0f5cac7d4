import {
  getRecordingPermissionsAsync,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from "expo-audio"
import { Platform } from "react-native"
import type { MicrophonePermission } from "@/services/device/deviceAdapters"

const NOTIFICATION_PERMISSION_API_LEVEL = 33

export const microphonePermission: MicrophonePermission = {
  getStatus: async () => (await getRecordingPermissionsAsync()).status,
  requestPermission: async () => {
    const { status } = await requestRecordingPermissionsAsync()
    // The notification shows an open microphone on the lock screen. Audio works without it.
    if (
      Platform.OS === "android" &&
      Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL
    ) {
      await requestNotificationPermissionsAsync()
    }
    return status
  },
}
