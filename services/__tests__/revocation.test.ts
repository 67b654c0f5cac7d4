import { expect, it } from "vitest"
import { getJoinError, getMember, getSession } from "./support/actions"
import {
  finishBackoff,
  joinPhones,
  startProduction,
  waitForStatus,
} from "./support/crew"

it("rejoins with a new token when the server refuses the old one", async () => {
  const { server, members } = await startProduction()
  const [phone] = await joinPhones(members.camera1)
  const refusedToken = getSession(phone).token

  server.refuseTokens()
  server.dropConnections()
  await finishBackoff(phone, 1000)

  await waitForStatus(phone, "connected")
  expect(getSession(phone).token).not.toBe(refusedToken)
})

it("returns to Join when the server refuses the refresh too", async () => {
  const { server, members } = await startProduction()
  const [phone] = await joinPhones(members.camera1)

  server.refuseTokens({ isRefreshable: false })
  server.dropConnections()
  await finishBackoff(phone, 1000)

  await expect.poll(() => getJoinError(phone)).toBe("sessionExpired")
})

it("ends the session of a member whom the operator removes", async () => {
  const { members } = await startProduction()
  const [camera, operator] = await joinPhones(members.camera1, members.operator)

  operator.client.commands.removeMember(camera.id)

  await expect.poll(() => getJoinError(camera)).toBe("removed")
  expect(camera.adapters.tokenStorage.value).toBeNull()
  expect(camera.adapters.audioEngine.isRunning).toBe(false)
})

it("revokes the token on the server at sign-out", async () => {
  const { server, members } = await startProduction()
  const [phone] = await joinPhones(members.camera1)
  const { token } = getSession(phone)

  await phone.client.account.signOut()

  await expect.poll(() => server.database.verifyToken(token)).toBeNull()
})

it("deletes the user's data on the server", async () => {
  const { members } = await startProduction()
  const [camera, operator] = await joinPhones(members.camera1, members.operator)

  const error = await camera.client.account.deleteData()

  expect(error).toBeNull()
  await expect
    .poll(() => getMember(operator, camera.id).displayName)
    .toBe("Unassigned")
})
