/** Posts the input to the main thread in blocks of `frameSampleCount` samples. */
class CaptureProcessor extends AudioWorkletProcessor {
  samples = []

  constructor({ processorOptions }) {
    super()
    this.frameSampleCount = processorOptions.frameSampleCount
  }

  process([[channel = []]]) {
    this.samples.push(...channel)
    if (this.samples.length >= this.frameSampleCount) {
      this.port.postMessage(
        Float32Array.from(this.samples.splice(0, this.frameSampleCount)),
      )
    }
    return true
  }
}

registerProcessor("capture", CaptureProcessor)
