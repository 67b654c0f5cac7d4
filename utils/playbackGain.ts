import type { Line } from "@oncans/protocol"
import type { IncomingCall } from "./incomingCall"
import { type AudioSettings, getLineSettings, type Settings } from "./settings"

function getDuckDb(
  line: Line,
  call: IncomingCall,
  audio: AudioSettings,
): number {
  switch (call.kind) {
    case "priority":
      return audio.duckPriorityDb
    case "private":
      return audio.duckPrivateDb
    case "ifb":
      return line.kind === "programme" ? audio.duckProgrammeDb : 0
  }
}

/** Returns the linear gain of `line`. Of several duckings, the deepest applies. */
export function getLineGain(
  line: Line,
  settings: Settings,
  incomingCalls: readonly IncomingCall[],
): number {
  const { listenOn, listenLevel } = getLineSettings(settings, line.id)
  if (!line.canListen || !listenOn) return 0

  const duckDb = Math.min(
    0,
    ...incomingCalls.map((call) => getDuckDb(line, call, settings.audio)),
  )
  return (listenLevel / 100) * 10 ** (duckDb / 20)
}
