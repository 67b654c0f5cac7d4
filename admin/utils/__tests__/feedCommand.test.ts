import { describe, expect, it } from "vitest"
import { createFeedCommand } from "../feedCommand"

describe("createFeedCommand", () => {
  it("quotes the Authorization header", () => {
    const command = createFeedCommand("linux", "http://192.0.2.10/feed", "KEY")

    expect(command).toContain(' -headers "Authorization: Bearer KEY" ')
  })

  it("quotes an IPv6 URL, whose brackets a shell would expand", () => {
    const command = createFeedCommand(
      "macos",
      "http://[2001:db8::1]/feed",
      "KEY",
    )

    expect(command).toContain(' "http://[2001:db8::1]/feed"')
  })
})
