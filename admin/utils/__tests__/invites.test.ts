import { describe, expect, it } from "vitest"
import { findUninvitedMembers } from "../invites"

describe("findUninvitedMembers", () => {
  const member = { id: "camera", userId: null }

  it("omits a member with an active invite", () => {
    const invites = [{ memberId: "camera", state: "active" }]

    expect(findUninvitedMembers(invites, [member])).toEqual([])
  })

  it("omits a member that an account or guest fills", () => {
    expect(findUninvitedMembers([], [{ ...member, userId: "user" }])).toEqual(
      [],
    )
  })

  it.each(["used", "expired", "revoked"])(
    "includes a vacant member whose invite is %s",
    (state) => {
      const invites = [{ memberId: "camera", state }]

      expect(findUninvitedMembers(invites, [member])).toEqual([member])
    },
  )
})
