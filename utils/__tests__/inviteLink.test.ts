import { createInviteLink } from "@oncans/protocol"
import { expect, it, vi } from "vitest"
import { URL } from "whatwg-url-minimum"
import { parseInviteLink } from "../inviteLink"

// Expo installs this implementation on the phone.
vi.stubGlobal("URL", URL)

it.each([
  createInviteLink("https://comms.example.tv", "aB3-x_9"),
  " INTERCOM://join/?code=aB3-x_9&server=Comms.Example.tv/ \n",
  "intercom://join?server=https://comms.example.tv&code=aB3-x_9",
  "https://comms.example.tv/join/aB3-x_9",
  "comms.example.tv/join/aB3-x_9/?utm_source=chat",
])("reads the invite in %j", (link) => {
  expect(parseInviteLink(link)).toEqual({
    serverUrl: "https://comms.example.tv",
    code: "aB3-x_9",
  })
})

it.each([
  "",
  "intercom://join",
  "intercom://join?code=abc",
  "intercom://join?server=ftp://example.tv&code=abc",
  "intercom://join?server=%E0%A4%A&code=abc",
  "https://comms.example.tv/join/",
])("refuses %j", (link) => {
  expect(parseInviteLink(link)).toBeNull()
})
