import { MAX_TARGET_COUNT, PRIORITY_TARGET } from "@oncans/protocol"
import { shallow } from "zustand/vanilla/shallow"
import {
  getKeyModes,
  getOpenCalleeId,
  getTalkTargets,
  IDLE_KEY_STATE,
  type KeyInput,
  type KeyState,
} from "@/utils/talk/keyState"
import {
  interruptHeldPrivateCall,
  interruptPrivateCall,
} from "@/utils/talk/privateKeys"
import {
  applyLatch,
  applyPress,
  cancelPresses,
  resetKeys,
  resetOtherLines,
} from "@/utils/talk/talkKeys"
import { playAlerts } from "../audio/alerts"
import type { SendMessage } from "../connection/connection"
import type { ClientContext } from "../context"
import { watchStores } from "../watchStores"
import { createTalkPublisher } from "./talkPublisher"
import { canCallMember, canTransmit, hasTalkRight } from "./talkRights"

type KeyTransition = (state: KeyState) => KeyState

/** Owns the key state that the touch screen and the hardware keys share. */
export interface TalkController {
  /** Applies `transition`, then removes whatever the user may not do now. */
  updateKeys: (transition: KeyTransition) => void
  pressKey: (input: KeyInput) => void
  toggleLatch: (keyId: string) => void
  endAllTalk: () => void
}

export function createTalkController(
  context: ClientContext,
  sendMessage: SendMessage,
): TalkController {
  const { stores, events } = context
  const publisher = createTalkPublisher(context, sendMessage)
  let keyState = IDLE_KEY_STATE
  let lastUsedLineId: string | null = null

  /** A removed key is forgotten, so nothing reopens without a new press. */
  function restrictKeys(state: KeyState): KeyState {
    if (!canTransmit(stores)) return IDLE_KEY_STATE

    const permittedState = resetKeys(state, (id) => !hasTalkRight(stores, id))
    const calleeId = getOpenCalleeId(state)
    const isCalleeGone = calleeId !== null && !canCallMember(stores, calleeId)
    return isCalleeGone ? interruptPrivateCall(permittedState) : permittedState
  }

  function updateKeys(transition: KeyTransition): void {
    keyState = restrictKeys(transition(keyState))

    const previous = stores.talk.getState()
    const modes = getKeyModes(keyState)
    const targets = getTalkTargets(keyState)
    if (shallow(modes, previous.modes) && shallow(targets, previous.targets))
      return
    // The microphone changes first: a store update can start a React render.
    publisher.publishState(keyState)
    stores.talk.setState({
      modes,
      targets,
      calleeId: getOpenCalleeId(keyState),
    })
  }

  function openKey(keyId: string, transition: KeyTransition): void {
    if (!canTransmit(stores) || !hasTalkRight(stores, keyId)) return
    const modes = getKeyModes(keyState)
    if (!modes.has(keyId) && modes.size >= MAX_TARGET_COUNT) return

    const { oneTalkAtATime } = stores.settings.getState().audio
    updateKeys((state) =>
      transition(oneTalkAtATime ? resetOtherLines(state, keyId) : state),
    )
    if (keyId !== PRIORITY_TARGET) lastUsedLineId = keyId
    updateHardwareLine()
  }

  function updateHardwareLine(): void {
    const lines = stores.production
      .getState()
      .lines.filter((line) => line.canTalk)
    const line = lines.find(({ id }) => id === lastUsedLineId) ?? lines[0]
    const hardwareLineId = line?.id ?? null
    if (hardwareLineId !== stores.talk.getState().hardwareLineId) {
      stores.talk.setState({ hardwareLineId })
    }
  }

  function endAllTalk(): void {
    publisher.publishIdle()
    updateKeys(() => IDLE_KEY_STATE)
  }

  watchStores(
    [stores.connection, stores.audio],
    () => canTransmit(stores),
    (isPossible) => {
      if (!isPossible) endAllTalk()
    },
  )
  // Either store can withdraw a right or a callee.
  for (const store of [stores.production, stores.roster]) {
    store.subscribe(() => updateKeys((state) => state))
  }
  stores.production.subscribe(updateHardwareLine)

  events.on("serverMessage", (message) => {
    if (message.type !== "event" || message.event.type !== "clearTalk") return
    const wasTalking = getTalkTargets(keyState).length > 0
    endAllTalk()
    // With the phone in a pocket, the user would otherwise go on talking to nobody.
    if (wasTalking) playAlerts(context, ["talkEnded"])
  })
  events.on("headsetDisconnected", () => {
    updateKeys((state) =>
      interruptHeldPrivateCall(cancelPresses(state, () => true)),
    )
  })

  return {
    updateKeys,
    pressKey: (input) =>
      openKey(input.keyId, (state) => applyPress(state, input)),
    toggleLatch(keyId) {
      if (keyState.latchedKeyIds.includes(keyId)) {
        updateKeys((state) => resetKeys(state, (id) => id === keyId))
      } else {
        openKey(keyId, (state) => applyLatch(state, keyId))
      }
    },
    endAllTalk,
  }
}
