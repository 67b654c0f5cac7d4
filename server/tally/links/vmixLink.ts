import { connect } from "node:net"
import { Watchdog } from "../../watchdog"
import { createVmixParser } from "../protocols/vmix"
import { getErrorCode, type OpenTallyLink } from "./tallyLink"

/** vMix is silent between cuts, so only an unanswered request shows a dead link. */
const POLL_DELAY_MS = 2000
const SILENCE_TIMEOUT_MS = 5000

export const openVmixLink: OpenTallyLink = (
  { mixerHost, mixerPort },
  context,
) => {
  const { clock, signal, replaceInputs, reportFailure } = context
  const parseChunk = createVmixParser()
  const socket = connect({ host: mixerHost, port: mixerPort, noDelay: true })
  const requestTally = (): boolean => socket.write("TALLY\r\n")
  const pollTimer = new Watchdog(clock, POLL_DELAY_MS, requestTally)
  const silenceTimer = new Watchdog(clock, SILENCE_TIMEOUT_MS, () =>
    reportFailure("ETIMEDOUT"),
  )

  signal.addEventListener("abort", () => {
    pollTimer.cancelTimeout()
    silenceTimer.cancelTimeout()
    socket.destroy()
  })
  socket.on("connect", context.reportOpen)
  socket.on("error", (error) => reportFailure(getErrorCode(error)))
  socket.on("close", () => reportFailure("ECONNRESET"))
  socket.setEncoding("utf8").on("data", (chunk: string) => {
    for (const response of parseChunk(chunk)) {
      if (response.type === "subscribed") {
        requestTally()
      } else {
        replaceInputs(response.inputs)
        pollTimer.restartTimeout()
        silenceTimer.restartTimeout()
      }
    }
  })

  silenceTimer.restartTimeout()
  socket.write("SUBSCRIBE TALLY\r\n")
}
