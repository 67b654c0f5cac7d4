export interface AudioListener {
  /** Returns false if the frame was discarded. */
  sendAudioFrame(bytes: Buffer): boolean
}

const NO_LISTENERS: ReadonlySet<AudioListener> = new Set()

/** Who hears each target. It changes with control messages, so a frame costs one lookup. */
export class RoutingTable {
  private readonly listenersByTarget = new Map<string, Set<AudioListener>>()
  private readonly targetsByListener = new Map<AudioListener, string[]>()

  getListeners(target: string): ReadonlySet<AudioListener> {
    return this.listenersByTarget.get(target) ?? NO_LISTENERS
  }

  /** Replaces the targets that `listener` hears. */
  setListener(listener: AudioListener, targets: string[]): void {
    this.deleteListener(listener)
    this.targetsByListener.set(listener, targets)
    for (const target of targets) {
      const listeners = this.listenersByTarget.get(target) ?? new Set()
      this.listenersByTarget.set(target, listeners.add(listener))
    }
  }

  deleteListener(listener: AudioListener): void {
    for (const target of this.targetsByListener.get(listener) ?? []) {
      const listeners = this.listenersByTarget.get(target)
      listeners?.delete(listener)
      if (listeners?.size === 0) this.listenersByTarget.delete(target)
    }
    this.targetsByListener.delete(listener)
  }
}
