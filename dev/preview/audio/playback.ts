import {
  decodeAudioFrame,
  isPrivateTarget,
  PRIORITY_TARGET,
} from "@oncans/protocol"
import {
  type PlaybackMix,
  SILENCE_DB,
  type Tone,
} from "@/services/device/audioEngine"
import { SourcePlayer } from "./sourcePlayer"

const TONE_GAIN = 0.1

/** Mixes the sources and the tones. */
export class Playback {
  readonly volumeNode: GainNode
  private lineGains: PlaybackMix["lineGains"] = {}
  private readonly players = new Map<number, SourcePlayer>()
  private readonly outputNode: GainNode
  private readonly toneNode: GainNode

  constructor(private readonly audioContext: AudioContext) {
    this.volumeNode = new GainNode(audioContext)
    this.outputNode = new GainNode(audioContext)
    this.toneNode = new GainNode(audioContext, { gain: TONE_GAIN })
    this.toneNode
      .connect(this.outputNode)
      .connect(this.volumeNode)
      .connect(audioContext.destination)
  }

  playFrame(bytes: Uint8Array): void {
    const frame = decodeAudioFrame(bytes)
    if (!frame || this.audioContext.state !== "running") return
    const player =
      this.players.get(frame.sourceId) ??
      new SourcePlayer(this.audioContext, this.outputNode)
    this.players.set(frame.sourceId, player)
    player.playFrame(frame)
    player.setGain(
      Math.max(0, ...frame.targets.map((target) => this.getTargetGain(target))),
    )
  }

  playTones(tones: readonly Tone[]): void {
    let startTimeSeconds = this.audioContext.currentTime
    for (const { frequencyHz, durationMs } of tones) {
      const oscillator = new OscillatorNode(this.audioContext, {
        frequency: frequencyHz,
      })
      oscillator.connect(this.toneNode)
      oscillator.start(startTimeSeconds)
      startTimeSeconds += durationMs / 1000
      oscillator.stop(startTimeSeconds)
    }
  }

  setMix({ lineGains, isMuted }: PlaybackMix): void {
    this.lineGains = lineGains
    this.outputNode.gain.value = isMuted ? 0 : 1
  }

  getLineLevelsDb(): Record<string, number> {
    const lineDb: Record<string, number> = {}
    for (const player of this.players.values()) {
      for (const target of player.targets) {
        lineDb[target] = Math.max(
          lineDb[target] ?? SILENCE_DB,
          player.getLevelDb(),
        )
      }
    }
    return lineDb
  }

  removeSources(): void {
    for (const player of this.players.values()) player.close()
    this.players.clear()
  }

  private getTargetGain(target: string): number {
    if (target === PRIORITY_TARGET || isPrivateTarget(target)) return 1
    return this.lineGains[target] ?? 0
  }
}
