import { createStore, type StoreApi } from "zustand/vanilla"

export interface KeyTest {
  isVolumeKeyDown: boolean
  volumeKeyPressCount: number
  headsetButtonPressCount: number
}

/** Temporary modes that change what the touch screen, keys and microphone do. */
export interface ControlsState {
  isTouchLocked: boolean
  isMicrophoneCheckActive: boolean
  /** Not null during a key test. */
  keyTest: KeyTest | null
}

export function createControlsStore(): StoreApi<ControlsState> {
  return createStore<ControlsState>(() => ({
    isTouchLocked: false,
    isMicrophoneCheckActive: false,
    keyTest: null,
  }))
}
