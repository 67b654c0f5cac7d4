import * as Linking from "expo-linking"
import { expect, it, vi } from "vitest"
import { links } from "../links"

const INVITE_URL = "intercom://join?code=ABC"
const nativeState = vi.hoisted(() => ({ latestUrl: null }))

vi.mock("expo-linking", () => ({
  getLinkingURL: () => nativeState.latestUrl,
  clearInitialURL: () => {
    nativeState.latestUrl = null
  },
  addEventListener: vi.fn(),
  openSettings: vi.fn(),
}))

it("returns the link that opened the app once", async () => {
  nativeState.latestUrl = INVITE_URL

  expect(await links.getInitialUrl()).toBe(INVITE_URL)
  expect(await links.getInitialUrl()).toBeNull()
})

it("reports a later link to the listener only", async () => {
  const listener = vi.fn()
  links.addListener(listener)
  const [, emitLink] = Linking.addEventListener.mock.lastCall

  nativeState.latestUrl = INVITE_URL
  emitLink({ url: INVITE_URL })

  expect(listener).toHaveBeenCalledWith(INVITE_URL)
  expect(await links.getInitialUrl()).toBeNull()
})
