import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { beforeEach, expect, it, vi } from "vitest"
import { keepAwake } from "../keepAwake"

vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: vi.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: vi.fn().mockResolvedValue(undefined),
}))

beforeEach(() => {
  vi.clearAllMocks()
})

it("releases the tag of a destroyed activity before it activates", () => {
  keepAwake.setEnabled(true)

  expect(activateKeepAwakeAsync).toHaveBeenCalledAfter(deactivateKeepAwake)
})

it("only deactivates when it is disabled", () => {
  keepAwake.setEnabled(false)

  expect(deactivateKeepAwake).toHaveBeenCalled()
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled()
})
