import type { Page } from "@playwright/test"

interface OutputDurations {
  /** The total duration of audible output. */
  audibleMs: number
  /** The duration of the silence since the last audible output. */
  silentMs: number
}

declare global {
  interface Window {
    outputDurations: OutputDurations
  }
}

/** Runs in the page. Routes the audio output through a node that measures it. */
export function installOutputMeter() {
  const AUDIBLE_AMPLITUDE = 0.01
  const durations = { audibleMs: 0, silentMs: 0 }
  window.outputDurations = durations

  window.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options)
      /* eslint-disable @typescript-eslint/no-deprecated -- An AudioWorklet cannot be created synchronously. */
      const meterNode = this.createScriptProcessor(2048, 1, 1)
      meterNode.onaudioprocess = ({ inputBuffer }) => {
        const blockMs = inputBuffer.duration * 1000
        if (
          inputBuffer
            .getChannelData(0)
            .some((sample) => sample > AUDIBLE_AMPLITUDE)
        ) {
          durations.audibleMs += blockMs
          durations.silentMs = 0
        } else {
          durations.silentMs += blockMs
        }
      }
      /* eslint-enable @typescript-eslint/no-deprecated */
      meterNode.connect(this.destination)
      Object.defineProperty(this, "destination", { value: meterNode })
    }
  }
}

export function getAudibleMs(phone: Page) {
  return phone.evaluate(() => window.outputDurations.audibleMs)
}

export function getSilentMs(phone: Page) {
  return phone.evaluate(() => window.outputDurations.silentMs)
}
