import { createPrivateTarget } from "@oncans/protocol"

/** Where one connection's voice may go. */
export class TalkState {
  /** Line ids and `priority`, in the order opened. A private call suspends them all. */
  readonly openTargets = new Set<string>()
  calleeId: string | null = null

  setTargetOpen(target: string, isOpen: boolean): void {
    if (isOpen) this.openTargets.add(target)
    else this.openTargets.delete(target)
  }

  clearTalk(): void {
    this.openTargets.clear()
    this.calleeId = null
  }

  isTargetActive(target: string): boolean {
    return this.calleeId === null
      ? this.openTargets.has(target)
      : target === createPrivateTarget(this.calleeId)
  }

  /** The active targets that every member may know about. */
  getPublicTargets(): string[] {
    return this.calleeId === null ? [...this.openTargets] : []
  }
}
