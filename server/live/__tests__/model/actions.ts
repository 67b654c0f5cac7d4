import { expect } from "vitest"
import { createAssignment } from "@/dev/seed/seedProduction"
import { openSocket } from "@/dev/socketClient/connect"
import { redeemInvite } from "@/dev/testServer"
import {
  createEvent,
  createListen,
  createPrivate,
  createTalk,
} from "../support/messages"
import {
  canListen,
  canTalk,
  createConnectionModel,
  enforceRights,
} from "./productionModel"

// Each action does the same thing to the server and to the model. Clients also
// attempt what they have no right to, and name members of the other production.

export function getClient({ show, key }) {
  return show.clients[key]
}

/** Resolves to false if `member` is offline. */
async function sendMessage(member, message) {
  if (!member.connection) return false
  getClient(member).sendMessage(message)
  await getClient(member).waitForRoundTrip()
  return true
}

export async function connectMember({ server, member }) {
  const { show, key } = member
  if (member.isRevoked) {
    expect(await openSocket(show.credentials[key]).waitForClose()).toBe(4401)
    const { code } = await show.createInvite(key)
    show.credentials[key] = await redeemInvite(server.url, code)
    member.isRevoked = false
  }
  const previousClient = getClient(member)
  await show.connectMember(key)
  await previousClient.waitForClose()
  member.connection = createConnectionModel()
}

export async function dropConnection({ server, member }) {
  const production = await server.hub.getProduction(member.show.productionId)
  getClient(member).webSocket.terminate()
  await expect
    .poll(() => production.getMember(member.id).connection === null)
    .toBe(true)
  member.connection = null
}

export async function setTalk({ member, lineKey, isOn }) {
  const message = createTalk(
    member.show.lineIds[lineKey],
    isOn ? "latched" : "idle",
  )
  if (await sendMessage(member, message)) setKeyOpen(member, lineKey, isOn)
}

export async function setPriority({ member, isOn }) {
  const message = createEvent(isOn ? "priorityStart" : "priorityEnd")
  if (await sendMessage(member, message)) setKeyOpen(member, "priority", isOn)
}

function setKeyOpen(member, key, isOn) {
  if (isOn && canTalk(member, key)) member.connection.openKeys.add(key)
  else member.connection.openKeys.delete(key)
}

export async function setMuted({ member, lineKey, isOn }) {
  const message = createListen(member.show.lineIds[lineKey], !isOn)
  if (!(await sendMessage(member, message))) return
  if (isOn && canListen(member, lineKey))
    member.connection.mutedLineKeys.add(lineKey)
  else member.connection.mutedLineKeys.delete(lineKey)
}

export async function togglePrivateCall({ member, target }) {
  const callee = member.connection?.callee ? null : target
  if (!(await sendMessage(member, createPrivate(callee?.id ?? null)))) return
  if (!callee || (callee.show === member.show && callee !== member)) {
    member.connection.callee = callee
  }
}

/** Resolves to whether the server must accept the event. */
async function sendEvent({ member, target }, type, value, allowedRoles) {
  const isSent = await sendMessage(member, createEvent(type, target.id, value))
  return (
    isSent && allowedRoles.includes(member.role) && target.show === member.show
  )
}

export async function setTally(step) {
  if (await sendEvent(step, "tally", step.tally, ["director", "operator"])) {
    step.target.tally = step.tally
  }
}

export async function clearTalk(step) {
  const { connection } = step.target
  if ((await sendEvent(step, "clearTalk", "", ["operator"])) && connection) {
    connection.openKeys.clear()
    connection.callee = null
  }
}

export async function removeMember(step) {
  const { member, target } = step
  if (member === target || !(await sendEvent(step, "remove", "", ["operator"])))
    return
  await getClient(target).waitForClose()
  target.connection = null
  target.isRevoked = true
}

export async function changeRole({ server, member, role }) {
  await server.admin.updateMember(member.show.productionId, member.id, { role })
  member.role = role
  enforceRights(member)
}

export async function changeLine({ server, member, lineKey, rights }) {
  member.lines[lineKey] = rights
  const lines = Object.entries(member.lines)
    .filter(([, lineRights]) => lineRights !== "none")
    .map(([key, lineRights]) =>
      createAssignment(member.show.lineIds[key], lineRights),
    )
  await server.admin.updateMember(member.show.productionId, member.id, {
    lines,
  })
  enforceRights(member)
}
