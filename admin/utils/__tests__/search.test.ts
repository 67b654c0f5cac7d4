import { expect, it } from "vitest"
import { matchesSearch } from "../search"

it.each([
  ["CAMÉRA", true],
  ["camera", true],
  ["  era 2 ", true],
  ["", true],
  ["camera 3", false],
  [".*", false],
])('matchesSearch("Caméra 2", %j) is %s', (searchText, expected) => {
  expect(matchesSearch("Caméra 2", searchText)).toBe(expected)
})
