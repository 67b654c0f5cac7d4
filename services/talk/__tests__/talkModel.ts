interface ModelPress {
  startMs: number
  followsTap: boolean
  unlatches: boolean
}

class ModelKey {
  /** Both maps are keyed by "touch" or "volume". */
  readonly presses = new Map<string, ModelPress>()
  readonly tapEndMs = new Map<string, number>()
  isLatched = false
}

/** The talk rules, restated with mutable state. It shares no code with the client. */
export class TalkModel {
  isOnline = true
  isInterrupted = false
  isForeground = true
  hasHeadset = false
  oneTalkAtATime = false
  readonly offlineMemberIds = new Set<string>()

  private readonly keys = new Map<string, ModelKey>()
  private readonly touchedRows = new Set<string>()
  private readonly heldRows = new Set<string>()
  private calleeId: string | null = null
  private lastLineId = "cameras"
  private headsetLineId: string | null = null
  private volumeHold: { keyId: string; startMs: number } | null = null
  private nowMs = 0

  getTargets() {
    if (this.calleeId) return [`private:${this.calleeId}`]
    if (this.touchedRows.size > 0) return []
    return [...this.keys]
      .filter(([, key]) => key.isLatched || key.presses.size > 0)
      .map(([keyId]) => keyId)
  }

  advanceTime(durationMs) {
    this.nowMs += durationMs
    if (this.volumeHold && this.nowMs - this.volumeHold.startMs >= 60_000) {
      this.cancelKey(this.volumeHold.keyId, "volume")
    }
  }

  pressKey(keyId, source) {
    if (!this.canTalk() || (source === "touch" && !this.isForeground)) return
    const key = this.selectKey(keyId)
    if (key.presses.has(source)) return
    key.presses.set(source, {
      startMs: this.nowMs,
      followsTap: this.nowMs - (key.tapEndMs.get(source) ?? -Infinity) <= 300,
      unlatches: key.isLatched,
    })
    key.isLatched = false
    key.tapEndMs.clear()
  }

  releaseKey(keyId, source) {
    const key = this.keys.get(keyId)
    const press = key?.presses.get(source)
    if (!key || !press) return
    key.presses.delete(source)
    if (keyId === "priority" || press.unlatches) return
    if (this.nowMs - press.startMs >= 300) return
    if (press.followsTap) key.isLatched = true
    else key.tapEndMs.set(source, this.nowMs)
  }

  cancelKey(keyId, source) {
    this.keys.get(keyId)?.presses.delete(source)
  }

  pressVolumeKey() {
    if (this.volumeHold) return
    this.volumeHold = { keyId: this.lastLineId, startMs: this.nowMs }
    this.pressKey(this.lastLineId, "volume")
  }

  releaseVolumeKey() {
    if (this.volumeHold) this.releaseKey(this.volumeHold.keyId, "volume")
    this.volumeHold = null
  }

  cancelVolumeKey() {
    if (this.volumeHold) this.cancelKey(this.volumeHold.keyId, "volume")
    this.volumeHold = null
  }

  clickHeadsetButton() {
    const latchedLineId = [this.headsetLineId, this.lastLineId].find(
      (lineId) => lineId && this.keys.get(lineId)?.isLatched,
    )
    this.headsetLineId = null
    if (latchedLineId) {
      this.keys.delete(latchedLineId)
    } else if (this.canTalk()) {
      this.selectKey(this.lastLineId).isLatched = true
      this.headsetLineId = this.lastLineId
    }
  }

  pressRow(memberId) {
    if (this.canTalk() && this.isForeground) this.touchedRows.add(memberId)
  }

  holdRow(memberId) {
    if (!this.touchedRows.has(memberId) || this.heldRows.has(memberId)) return
    this.heldRows.add(memberId)
    if (!this.offlineMemberIds.has(memberId)) this.calleeId ??= memberId
  }

  releaseRow(memberId) {
    this.touchedRows.delete(memberId)
    this.heldRows.delete(memberId)
    if (this.calleeId === memberId) this.calleeId = null
  }

  cancelRow(memberId) {
    if (this.heldRows.has(memberId)) this.clearTalk()
    else this.touchedRows.delete(memberId)
  }

  togglePresence(memberId) {
    if (!this.offlineMemberIds.delete(memberId))
      this.offlineMemberIds.add(memberId)
    if (this.calleeId === memberId) this.calleeId = null
  }

  toggleForeground() {
    this.isForeground = !this.isForeground
    if (this.isForeground) this.isInterrupted = false
    for (const key of this.keys.values()) key.presses.delete("touch")
    for (const memberId of this.touchedRows) this.cancelRow(memberId)
  }

  toggleHeadset() {
    this.hasHeadset = !this.hasHeadset
    if (this.hasHeadset) return
    for (const key of this.keys.values()) key.presses.clear()
    this.calleeId = null
  }

  clearTalk() {
    this.keys.clear()
    this.touchedRows.clear()
    this.heldRows.clear()
    this.calleeId = null
  }

  private canTalk() {
    return this.isOnline && !this.isInterrupted
  }

  private selectKey(keyId) {
    if (keyId !== "priority") {
      this.lastLineId = keyId
      if (this.oneTalkAtATime)
        this.keys.delete(keyId === "cameras" ? "floor" : "cameras")
    }
    const key = this.keys.get(keyId) ?? new ModelKey()
    this.keys.set(keyId, key)
    return key
  }
}
