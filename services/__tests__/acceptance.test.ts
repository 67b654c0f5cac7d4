import { expect, it } from "vitest"
import {
  connectHeadset,
  doubleTapKey,
  getGain,
  getJoinError,
  getLineNames,
  getMember,
  getMode,
  getSession,
  getStatus,
  holdRow,
  pressVolumeKey,
  tapKey,
} from "./support/actions"
import {
  captureSpeech,
  collectSpeech,
  joinPhones,
  startPhone,
  startProduction,
  waitForStatus,
} from "./support/crew"

it("acceptance check 1, invite join: a fresh install opens the invite's lines with no typing", async () => {
  const { members } = await startProduction()

  const phone = await startPhone(members.camera1.invite?.appUrl)

  await waitForStatus(phone, "connected")
  expect(getLineNames(phone)).toEqual(["Cameras", "Floor", "Programme"])
})

it("acceptance check 2, used invite: it is refused and the user stays signed out", async () => {
  const { members } = await startProduction()
  await joinPhones(members.camera1)

  const phone = await startPhone(members.camera1.invite?.appUrl)

  await expect.poll(() => getJoinError(phone)).toBe("inviteExpired")
  expect(getSession(phone)).toBeNull()
})

it("acceptance check 3, hold to talk: audio and the talking marker last until release", async () => {
  const { members, lineIds } = await startProduction()
  const [talker, listener] = await joinPhones(members.camera1, members.camera2)

  talker.client.talk.pressKey(lineIds.cameras)
  captureSpeech(talker, "first word")
  await expect
    .poll(() => getMember(listener, talker.id).talkingOn)
    .toEqual([lineIds.cameras])
  talker.adapters.timers.advanceTime(3000)
  captureSpeech(talker, "last word")
  talker.client.talk.releaseKey(lineIds.cameras)
  captureSpeech(talker, "after release")

  await expect.poll(() => getMember(listener, talker.id).talkingOn).toEqual([])
  expect(await collectSpeech(listener, talker)).toEqual([
    "first word",
    "last word",
  ])
})

it("acceptance check 4, latch: a double-tap keeps talk open until a single tap", async () => {
  const { members, lineIds } = await startProduction()
  const [talker, listener] = await joinPhones(members.camera1, members.camera2)

  doubleTapKey(talker, lineIds.cameras)
  talker.adapters.timers.advanceTime(2000)
  expect(getMode(talker, lineIds.cameras)).toBe("latched")
  captureSpeech(talker, "while latched")
  tapKey(talker, lineIds.cameras)
  captureSpeech(talker, "after the tap")

  expect(getMode(talker, lineIds.cameras)).toBe("idle")
  expect(await collectSpeech(listener, talker)).toEqual(["while latched"])
})

it("acceptance check 5, one talk line at a time: pressing line B makes latched line A idle", async () => {
  const { members, lineIds } = await startProduction()
  const [talker, director] = await joinPhones(members.camera1, members.director)
  talker.client.settings.updateAudio({ oneTalkAtATime: true })
  doubleTapKey(talker, lineIds.cameras)

  talker.client.talk.pressKey(lineIds.floor)

  expect(getMode(talker, lineIds.cameras)).toBe("idle")
  await expect
    .poll(() => getMember(director, talker.id).talkingOn)
    .toEqual([lineIds.floor])
})

it("acceptance check 6, IFB ducking: programme drops by 20 dB and returns", async () => {
  const { members, lineIds } = await startProduction()
  const [director, presenter] = await joinPhones(
    members.director,
    members.presenter,
  )
  presenter.client.settings.updateLine(lineIds.programme, { listenLevel: 80 })
  presenter.client.settings.updateAudio({ duckProgrammeDb: -20 })

  director.client.talk.pressKey(lineIds.ifb)
  await expect
    .poll(() => getGain(presenter, lineIds.programme))
    .toBeCloseTo(0.08)
  director.client.talk.releaseKey(lineIds.ifb)

  await expect.poll(() => getGain(presenter, lineIds.programme)).toBe(0.8)
})

it("acceptance check 7, private call: only the callee hears it, and others see no talk", async () => {
  const { members } = await startProduction()
  const [caller, callee, director] = await joinPhones(
    members.camera1,
    members.camera2,
    members.director,
  )

  holdRow(caller, callee.id)
  captureSpeech(caller, "private")
  await expect.poll(() => callee.heardSpeech).toEqual(["private"])

  // The tally change shows that the director has the caller's state from during the call.
  director.client.commands.setTally(caller.id, "preview")
  await expect.poll(() => getMember(director, caller.id).tally).toBe("preview")
  expect(getMember(director, caller.id).talkingOn).toEqual([])
  caller.client.talk.releaseMember(callee.id)
  expect(await collectSpeech(director, caller)).toEqual([])
})

it("acceptance check 8, stuck talk cleared: both latched keys become idle", async () => {
  const { members, lineIds } = await startProduction()
  const [camera, operator] = await joinPhones(members.camera1, members.operator)
  doubleTapKey(camera, lineIds.cameras)
  doubleTapKey(camera, lineIds.floor)
  await expect
    .poll(() => getMember(operator, camera.id).talkingOn)
    .toHaveLength(2)

  operator.client.commands.clearTalk(camera.id)

  await expect.poll(() => getMode(camera, lineIds.cameras)).toBe("idle")
  expect(getMode(camera, lineIds.floor)).toBe("idle")
  expect(camera.adapters.audioEngine.isTransmitting()).toBe(false)
})

it("acceptance check 9, count-in: the member sees 10 to 0 and feels vibration", async () => {
  const { members } = await startProduction()
  const [camera, operator] = await joinPhones(members.camera1, members.operator)
  const getSeconds = () =>
    camera.client.stores.calls.getState().countIn?.secondsRemaining

  operator.client.commands.startCountIn(camera.id, 10)

  await expect.poll(getSeconds).toBe(10)
  expect(camera.adapters.vibration.playedPatterns).toHaveLength(1)
  const laterSeconds = Array.from({ length: 11 }, () => {
    camera.adapters.timers.advanceTime(1000)
    return getSeconds()
  })
  expect(laterSeconds).toEqual([9, 8, 7, 6, 5, 4, 3, 2, 1, 0, undefined])
})

it("acceptance check 10, locked screen: a volume key talks on the line", async () => {
  const { members } = await startProduction()
  const [talker, listener] = await joinPhones(members.camera1, members.camera2)
  talker.client.settings.updateAudio({ hardwarePtt: true })
  talker.adapters.foregroundMonitor.setForeground(false)

  pressVolumeKey(talker)
  captureSpeech(talker, "while locked")

  await expect.poll(() => listener.heardSpeech).toEqual(["while locked"])
})

it("acceptance check 11, headset routing: Bluetooth replaces the loudspeaker", async () => {
  const { members } = await startProduction()
  const [phone] = await joinPhones(members.camera1)
  const getRoute = () => phone.client.stores.audio.getState().activeRoute
  phone.client.settings.updateAudio({ route: "speaker" })
  await expect.poll(getRoute).toBe("speaker")

  await connectHeadset(phone, "bluetooth")

  expect(getRoute()).toBe("bluetooth")
  expect(phone.adapters.audioEngine).toMatchObject({
    activeRoute: "bluetooth",
    playbackMix: { isMuted: false },
  })
})

it("acceptance check 12, network loss: talk ends, and the lines rejoin without user action", async () => {
  const { members, lineIds } = await startProduction()
  const [camera, director] = await joinPhones(members.camera1, members.director)
  camera.client.talk.pressKey(lineIds.cameras)

  camera.adapters.networkMonitor.setConnected(false)
  expect(getMode(camera, lineIds.cameras)).toBe("idle")
  expect(getStatus(camera)).toBe("reconnecting")
  camera.adapters.networkMonitor.setConnected(true)

  await waitForStatus(camera, "connected")
  director.client.talk.pressKey(lineIds.cameras)
  captureSpeech(director, "welcome back")
  await expect.poll(() => camera.heardSpeech).toEqual(["welcome back"])
  expect(camera.adapters.audioEngine.isTransmitting()).toBe(false)
})
