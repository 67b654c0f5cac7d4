import { type SharedValue, useSharedValue } from "react-native-reanimated"
import { type AudioLevels, SILENCE_DB } from "@/services/device/audioEngine"
import { useClient } from "./clientContext"
import { usePolling } from "./usePolling"

const METER_INTERVAL_MS = 50

/** One poll serves every meter of a screen. */
export function useAudioLevels(): SharedValue<AudioLevels> {
  const { audio } = useClient()
  const levels = useSharedValue<AudioLevels>({
    microphoneDb: SILENCE_DB,
    lineDb: {},
  })
  usePolling(() => levels.set(audio.getLevels()), METER_INTERVAL_MS)
  return levels
}
