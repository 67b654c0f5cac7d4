import { expect, test } from "./support/fixtures"
import { getAudibleMs, getSilentMs } from "./support/outputMeter"
import {
  getTalkKey,
  holdKey,
  releaseKey,
  waitUntilConnected,
} from "./support/phone"

/** Longer than any pause in the looped microphone clip, and than any beep. */
const DURATION_MS = 1500

test("acceptance check 3, hold to talk: a guest hears and sees a signed-in talker until release", async ({
  production,
  joinAsMember,
}) => {
  const talker = await joinAsMember(production.members.director)
  const listener = await joinAsMember(production.members.camera3)
  const talkingMarker = listener
    .getByTestId(`tile-${production.lineIds.cameras}`)
    .getByText("Director")

  await holdKey(getTalkKey(talker, "Cameras"))

  await expect(talkingMarker).toBeVisible()
  await expect.poll(() => getAudibleMs(listener)).toBeGreaterThan(3000)

  await releaseKey(talker)

  await expect(talkingMarker).toBeHidden()
  await expect.poll(() => getSilentMs(listener)).toBeGreaterThan(DURATION_MS)
})

test("acceptance check 12, network loss: talk ends, and the line works again after rejoining", async ({
  production,
  joinAsMember,
}) => {
  const talker = await joinAsMember(production.members.director)
  const listener = await joinAsMember(production.members.camera3)
  const talkKey = getTalkKey(talker, "Cameras")
  await holdKey(talkKey)
  await expect.poll(() => getAudibleMs(listener)).toBeGreaterThan(DURATION_MS)

  await talker.context().setOffline(true)

  await expect(talker.getByText("Reconnecting").first()).toBeVisible()
  await expect.poll(() => getSilentMs(listener)).toBeGreaterThan(DURATION_MS)

  const audibleBeforeMs = await getAudibleMs(listener)
  await releaseKey(talker)
  await talker.context().setOffline(false)
  await waitUntilConnected(talker)
  await holdKey(talkKey)

  await expect
    .poll(() => getAudibleMs(listener))
    .toBeGreaterThan(audibleBeforeMs + DURATION_MS)
})
