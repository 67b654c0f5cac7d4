import { TOKEN_LIFETIME_MS } from "@oncans/protocol"
import { describe, expect, it, vi } from "vitest"
import { REVERIFY_TIMEOUT_MS, SessionRegistry } from "../sessionRegistry"
import { createManualClock } from "./support/manualClock"

/** The registry has verified the token "first", and the database has gone down since. */
function createRegistry() {
  const clock = createManualClock()
  const verifyToken = vi.fn().mockRejectedValue(new Error("down"))
  const registry = new SessionRegistry({ verifyToken }, clock)

  function issueToken() {
    const expiresAt = new Date(clock.getDate().getTime() + TOKEN_LIFETIME_MS)
    return { sessionId: "session1", userId: "user1", expiresAt }
  }

  registry.rememberVerifiedToken("first", issueToken())
  clock.advanceTime(1000)
  return { registry, clock, verifyToken, issueToken }
}

describe("SessionRegistry", () => {
  it("does not wait for a silent database to verify a token again", async () => {
    const { registry, clock, verifyToken } = createRegistry()
    verifyToken.mockReturnValue(new Promise(vi.fn()))

    const result = registry.verifyToken("first")
    clock.advanceTime(REVERIFY_TIMEOUT_MS)

    expect(await result).toMatchObject({ sessionId: "session1" })
  })

  it("refuses a remembered token after its expiry", async () => {
    const { registry, clock } = createRegistry()
    const expiresAt = clock.getDate()

    registry.rememberToken("expired", {
      sessionId: "session2",
      userId: "user2",
      expiresAt,
    })

    expect(await registry.verifyToken("expired")).toBeNull()
  })

  it("forgets a token that the database has refused", async () => {
    const { registry, verifyToken } = createRegistry()
    verifyToken.mockResolvedValueOnce(null)

    await registry.verifyToken("first")

    await expect(registry.verifyToken("first")).rejects.toThrow("down")
  })

  it("keeps the previous token while the refreshed one is unused", async () => {
    const { registry, issueToken } = createRegistry()

    registry.rememberToken("second", issueToken())

    expect(await registry.verifyToken("first")).not.toBeNull()
  })

  it("forgets the previous token once the refreshed one is used", async () => {
    const { registry, issueToken } = createRegistry()

    registry.rememberVerifiedToken("second", issueToken())

    await expect(registry.verifyToken("first")).rejects.toThrow("down")
  })

  it("keeps a revocation until every token of the session has expired", () => {
    const { registry, clock } = createRegistry()
    registry.markRevoked("session1")

    clock.advanceTime(TOKEN_LIFETIME_MS)

    expect(registry.isRevoked("session1")).toBe(true)
  })

  it("prunes old revocations and expired tokens", async () => {
    const { registry, clock } = createRegistry()
    registry.markRevoked("session1")

    clock.advanceTime(2 * TOKEN_LIFETIME_MS)

    expect(registry.isRevoked("session1")).toBe(false)
    await expect(registry.verifyToken("first")).rejects.toThrow("down")
  })
})
