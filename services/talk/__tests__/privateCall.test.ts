import { describe, expect, it } from "vitest"
import { OWN_MEMBER_ID } from "@/dev/fakes/sampleProduction"
import { createScriptedClient } from "@/dev/fakes/scriptedClient"
import {
  doubleTapKey,
  getMode,
  getSentMessages,
  getTargets,
  holdRow,
} from "../../__tests__/support/actions"

async function createLatchedClient() {
  const phone = await createScriptedClient()
  doubleTapKey(phone, "cameras")
  return phone
}

function receivePrivateCall({ server }, callerId) {
  server.updateMember(callerId, { talkingOn: [`private:${OWN_MEMBER_ID}`] })
}

describe("a roster row, with a line latched", () => {
  it("stops the line at touch-down, before the call opens", async () => {
    const phone = await createLatchedClient()

    phone.client.talk.pressMember("director")

    expect(getTargets(phone)).toEqual([])
  })

  it("restores the line and calls nobody when the touch becomes a scroll", async () => {
    const phone = await createLatchedClient()
    phone.client.talk.pressMember("director")

    phone.client.talk.cancelMember("director")

    expect(getTargets(phone)).toEqual(["cameras"])
    expect(getSentMessages(phone).map(({ type }) => type)).not.toContain(
      "private",
    )
  })

  it("keeps the voice private when another key is pressed during the call", async () => {
    const phone = await createLatchedClient()
    holdRow(phone, "director")

    phone.client.talk.pressKey("floor")

    expect(getTargets(phone)).toEqual(["private:director"])
  })

  it("resumes the line only when the finger lifts, even if the callee has gone", async () => {
    const phone = await createLatchedClient()
    holdRow(phone, "director")
    phone.server.updateMember("director", { online: false })
    expect(getTargets(phone)).toEqual([])

    phone.client.talk.releaseMember("director")

    expect(getTargets(phone)).toEqual(["cameras"])
  })

  it.each([
    [
      "the touch is cancelled",
      ({ client }) => client.talk.cancelMember("director"),
    ],
    [
      "the app leaves the foreground",
      ({ adapters }) => adapters.foregroundMonitor.setForeground(false),
    ],
  ])(
    "never reopens the line when %s during the call",
    async (_name, causeEvent) => {
      const phone = await createLatchedClient()
      holdRow(phone, "director")

      causeEvent(phone)

      expect(phone.adapters.audioEngine.talkTargetHistory.slice(-2)).toEqual([
        ["private:director"],
        [],
      ])
      expect(getMode(phone, "cameras")).toBe("idle")
    },
  )

  it.each(["camera3", OWN_MEMBER_ID])(
    "talks to nobody while the row of %s, who cannot be called, is held",
    async (memberId) => {
      const phone = await createLatchedClient()

      holdRow(phone, memberId)

      expect(getTargets(phone)).toEqual([])
    },
  )

  it("keeps the first callee when a second row is held", async () => {
    const phone = await createLatchedClient()
    holdRow(phone, "director")

    holdRow(phone, "camera1")

    expect(getTargets(phone)).toEqual(["private:director"])
  })
})

describe("the Reply key", () => {
  it("keeps its target when someone else calls during the hold", async () => {
    const phone = await createScriptedClient()
    receivePrivateCall(phone, "director")
    phone.client.talk.pressReply()

    receivePrivateCall(phone, "camera1")

    expect(getTargets(phone)).toEqual(["private:director"])
  })

  it("calls the newest caller at the next press", async () => {
    const phone = await createScriptedClient()
    receivePrivateCall(phone, "director")
    phone.client.talk.pressReply()
    receivePrivateCall(phone, "camera1")
    phone.client.talk.releaseReply()

    phone.client.talk.pressReply()

    expect(getTargets(phone)).toEqual(["private:camera1"])
  })

  it("leaves a latched line idle when its touch is cancelled", async () => {
    const phone = await createLatchedClient()
    receivePrivateCall(phone, "director")
    phone.client.talk.pressReply()

    phone.client.talk.cancelReply()

    expect(getTargets(phone)).toEqual([])
  })

  it("ignores a press while the touch lock is on", async () => {
    const phone = await createScriptedClient()
    receivePrivateCall(phone, "director")
    phone.client.controls.setTouchLocked(true)

    phone.client.talk.pressReply()

    expect(getTargets(phone)).toEqual([])
  })

  it("forgets a caller who is deleted", async () => {
    const phone = await createScriptedClient()
    receivePrivateCall(phone, "director")

    phone.server.sendMessage({ type: "memberDeleted", memberId: "director" })

    expect(phone.client.stores.calls.getState().lastPrivateCallerId).toBeNull()
  })
})

describe("a screen reader's latched private call, with a line latched", () => {
  async function createCallingClient() {
    const phone = await createLatchedClient()
    phone.client.talk.togglePrivateLatch("director")
    return phone
  }

  it("resumes the line when it is toggled off", async () => {
    const phone = await createCallingClient()

    phone.client.talk.togglePrivateLatch("director")

    expect(getTargets(phone)).toEqual(["cameras"])
  })

  it("stays private through a scroll of the roster", async () => {
    const phone = await createCallingClient()

    phone.client.talk.pressMember("camera1")
    phone.client.talk.cancelMember("camera1")

    expect(getTargets(phone)).toEqual(["private:director"])
  })

  it("moves to another member without opening the line between", async () => {
    const phone = await createCallingClient()

    phone.client.talk.togglePrivateLatch("camera1")

    expect(phone.adapters.audioEngine.talkTargetHistory.slice(-2)).toEqual([
      ["private:director"],
      ["private:camera1"],
    ])
  })

  it("ends all talk when the callee goes offline", async () => {
    const phone = await createCallingClient()

    phone.server.updateMember("director", { online: false })

    expect(getTargets(phone)).toEqual([])
    expect(getMode(phone, "cameras")).toBe("idle")
  })
})
