import { expect, it } from "vitest"
import { getRefreshDelayMs } from "../retryDelay"

const HOUR_MS = 3_600_000

it.each([
  ["correct", "2027-01-08T10:00:00Z", HOUR_MS],
  ["a year ahead", "2028-01-08T10:00:00Z", 60_000],
  ["a year behind", "2026-01-08T10:00:00Z", 6 * HOUR_MS],
])(
  "bounds the refresh delay when the phone's clock is %s",
  (_name, phoneTime, expectedDelayMs) => {
    expect(
      getRefreshDelayMs("2027-01-08T12:00:00Z", Date.parse(phoneTime)),
    ).toBe(expectedDelayMs)
  },
)
