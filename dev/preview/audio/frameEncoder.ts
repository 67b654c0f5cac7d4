import {
  encodeAudioFrame,
  FRAME_DURATION_MS,
  FRAME_SAMPLE_COUNT,
  SAMPLE_RATE_HZ,
} from "@oncans/protocol"

/** Encodes captured blocks as audio frames, with the targets of their capture time. */
export class FrameEncoder {
  private timestamp = 0
  private lastFrameSent: Promise<void> = Promise.resolve()
  private readonly packetHandlers: ((packet: Uint8Array) => void)[] = []
  private readonly encoder = new AudioEncoder({
    output: (chunk) => {
      const packet = new Uint8Array(chunk.byteLength)
      chunk.copyTo(packet)
      this.packetHandlers.shift()?.(packet)
    },
    error: reportError,
  })

  constructor(
    private readonly sendFrame: (bytes: Uint8Array<ArrayBuffer>) => void,
  ) {
    this.encoder.configure({
      codec: "opus",
      sampleRate: SAMPLE_RATE_HZ,
      numberOfChannels: 1,
      bitrate: 40_000,
      opus: { frameDuration: FRAME_DURATION_MS * 1000 },
    })
  }

  /** Advances the clock by a block that is not sent. */
  skipBlock(): void {
    this.timestamp += FRAME_SAMPLE_COUNT
  }

  sendBlock(
    samples: Float32Array<ArrayBuffer>,
    targets: readonly string[],
    isLast = false,
  ): void {
    const { timestamp } = this
    this.timestamp += FRAME_SAMPLE_COUNT
    this.lastFrameSent = new Promise((resolve) => {
      this.packetHandlers.push((packet) => {
        this.sendFrame(
          encodeAudioFrame({ isLast, sourceId: 0, timestamp, targets, packet }),
        )
        resolve()
      })
    })
    const audioData = new AudioData({
      format: "f32",
      sampleRate: SAMPLE_RATE_HZ,
      numberOfChannels: 1,
      numberOfFrames: samples.length,
      timestamp: (timestamp / SAMPLE_RATE_HZ) * 1e6,
      data: samples,
    })
    this.encoder.encode(audioData)
    audioData.close()
  }

  waitUntilSent(): Promise<void> {
    return this.lastFrameSent
  }
}
