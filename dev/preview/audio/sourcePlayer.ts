import { type AudioFrame, SAMPLE_RATE_HZ } from "@oncans/protocol"
import { SILENCE_DB } from "@/services/device/audioEngine"
import { measureLevelDb } from "./levels"

/** Fixed and generous, since the main thread also renders. */
const JITTER_MARGIN_SECONDS = 0.08

/** Decodes and schedules the frames of one source. */
export class SourcePlayer {
  targets: readonly string[] = []
  private levelDb = SILENCE_DB
  private endTimeSeconds = 0
  private readonly gainNode: GainNode
  private readonly decoder = new AudioDecoder({
    output: (audioData) => this.scheduleAudio(audioData),
    error: reportError,
  })

  constructor(
    private readonly audioContext: AudioContext,
    outputNode: AudioNode,
  ) {
    this.gainNode = new GainNode(audioContext, { gain: 0 })
    this.gainNode.connect(outputNode)
    this.decoder.configure({
      codec: "opus",
      sampleRate: SAMPLE_RATE_HZ,
      numberOfChannels: 1,
    })
  }

  playFrame({ targets, packet }: AudioFrame): void {
    this.targets = targets
    this.decoder.decode(
      new EncodedAudioChunk({ type: "key", timestamp: 0, data: packet }),
    )
  }

  setGain(gain: number): void {
    this.gainNode.gain.value = gain
  }

  getLevelDb(): number {
    return this.endTimeSeconds > this.audioContext.currentTime
      ? this.levelDb
      : SILENCE_DB
  }

  close(): void {
    if (this.decoder.state !== "closed") this.decoder.close()
    this.gainNode.disconnect()
  }

  private scheduleAudio(audioData: AudioData): void {
    const buffer = new AudioBuffer({
      length: audioData.numberOfFrames,
      sampleRate: SAMPLE_RATE_HZ,
    })
    const samples = buffer.getChannelData(0)
    audioData.copyTo(samples, { planeIndex: 0, format: "f32-planar" })
    audioData.close()
    this.levelDb = measureLevelDb(samples)

    const { currentTime } = this.audioContext
    if (this.endTimeSeconds < currentTime)
      this.endTimeSeconds = currentTime + JITTER_MARGIN_SECONDS
    const bufferNode = new AudioBufferSourceNode(this.audioContext, { buffer })
    bufferNode.connect(this.gainNode)
    bufferNode.start(this.endTimeSeconds)
    this.endTimeSeconds += buffer.duration
  }
}
