import {
  type AudioFrame,
  decodeAudioFrame,
  encodeAudioFrame,
} from "@oncans/protocol"
import { encodeWebSocketFrame } from "../socket/webSocketFrame"
import type { AudioListener, RoutingTable } from "./routingTable"

export interface FrameCounters {
  /** Frames sent to listeners: one frame heard by three counts three times. */
  relayedFrameCount: number
  /** Frames that were invalid, over the rate, without an open target, or behind a backlog. */
  discardedFrameCount: number
}

export interface AudioSender {
  readonly sourceId: number
  /** The sender's own entry in the routing table, which never gets its frames. */
  readonly output: AudioListener
  isTargetActive(target: string): boolean
}

/** Relays one production's audio frames. It never inspects an Opus packet. */
export class AudioRouter {
  constructor(
    private readonly routingTable: RoutingTable,
    private readonly counters: FrameCounters,
  ) {}

  routeClientFrame(sender: AudioSender, bytes: Uint8Array): void {
    const frame = decodeAudioFrame(bytes)
    const targets = [...new Set(frame?.targets)].filter((target) =>
      sender.isTargetActive(target),
    )
    if (!frame || targets.length === 0) {
      this.countDiscardedFrame()
      return
    }
    const { sourceId, output } = sender
    this.relayFrame({ ...frame, sourceId, targets }, output)
  }

  /** Trusts `frame.targets`. Each listener gets the frame once. */
  relayFrame(frame: AudioFrame, excluded?: AudioListener): void {
    const [target] = frame.targets
    if (target !== undefined && frame.targets.length === 1) {
      this.sendFrame(frame, this.routingTable.getListeners(target), excluded)
      return
    }
    for (const [targetMask, listeners] of this.groupListeners(frame.targets)) {
      const targets = frame.targets.filter(
        (_, index) => targetMask & (1 << index),
      )
      this.sendFrame({ ...frame, targets }, listeners, excluded)
    }
  }

  countDiscardedFrame(): void {
    this.counters.discardedFrameCount++
  }

  /** Bit `index` of a group's key says that `targets[index]` reaches it; a frame has at most 32. */
  private groupListeners(
    targets: readonly string[],
  ): Map<number, AudioListener[]> {
    const targetMasks = new Map<AudioListener, number>()
    for (const [index, target] of targets.entries()) {
      for (const listener of this.routingTable.getListeners(target)) {
        const targetMask = targetMasks.get(listener) ?? 0
        targetMasks.set(listener, targetMask | (1 << index))
      }
    }

    const groups = new Map<number, AudioListener[]>()
    for (const [listener, targetMask] of targetMasks) {
      const group = groups.get(targetMask)
      if (group) group.push(listener)
      else groups.set(targetMask, [listener])
    }
    return groups
  }

  private sendFrame(
    frame: AudioFrame,
    listeners: Iterable<AudioListener>,
    excluded: AudioListener | undefined,
  ): void {
    const bytes = encodeWebSocketFrame("binary", encodeAudioFrame(frame))
    for (const listener of listeners) {
      if (listener === excluded) continue
      if (listener.sendAudioFrame(bytes)) this.counters.relayedFrameCount++
      else this.countDiscardedFrame()
    }
  }
}
