import { expect, it } from "vitest"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  createGuestClient,
  doubleTapKey,
  getMode,
  getSession,
  getStatus,
  getTargets,
  restartApp,
} from "../../__tests__/support/actions"

function chooseAction({ adapters }, action) {
  adapters.audioEngine.emitEvent({ type: "notificationAction", action })
}

it("passes each change of state through the formatter to the engine", async () => {
  const phone = await createScriptedClient()
  phone.client.notification.setFormatter((state) => ({
    channelName: "Comms",
    title: state.productionName,
    text: state.isMicrophoneOpen ? "Microphone open" : "Listening",
    talkLabel: state.talkLineName,
    leaveLabel: "Leave",
    resumeText: "Resume",
  }))

  phone.client.talk.pressKey("floor")

  expect(phone.adapters.audioEngine.notification).toMatchObject({
    title: "Saturday Match",
    text: "Microphone open",
    talkLabel: "Floor",
  })
})

it("latches the hardware line with the Talk action while the screen is locked", async () => {
  const phone = await createScriptedClient()
  phone.adapters.foregroundMonitor.setForeground(false)

  chooseAction(phone, "talk")

  expect(getMode(phone, "cameras")).toBe("latched")
})

it("ends all talk with the Talk action while the microphone is open", async () => {
  const phone = await createScriptedClient()
  doubleTapKey(phone, "cameras")
  doubleTapKey(phone, "floor")

  chooseAction(phone, "talk")

  expect(getTargets(phone)).toEqual([])
})

it("disconnects and keeps the sign-in with the Leave action", async () => {
  const phone = await createGuestClient()

  chooseAction(phone, "leave")

  expect(getStatus(phone)).toBe("left")
  expect(phone.server.getSocket().isClosed).toBe(true)
  expect(getSession(await restartApp(phone))).not.toBeNull()
})
