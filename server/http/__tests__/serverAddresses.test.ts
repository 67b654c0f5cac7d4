import os from "node:os"
import { describe, expect, it, onTestFinished, vi } from "vitest"
import { createApp } from "../createApp"
import { listServerAddresses } from "../serverAddresses"

const PROXY_HEADERS = {
  host: "backend:8080",
  "x-forwarded-host": "comms.example.com",
  "x-forwarded-proto": "https",
  "x-forwarded-for": "192.0.2.1, 192.0.2.2",
}

vi.spyOn(os, "networkInterfaces").mockReturnValue({
  lo: [{ address: "127.0.0.1", family: "IPv4", internal: true }],
  docker0: [{ address: "172.17.0.1", family: "IPv4", internal: false }],
  eth0: [{ address: "10.0.0.5", family: "IPv4", internal: false }],
  wlan0: [
    { address: "fe80::1", family: "IPv6", internal: false },
    { address: "192.168.1.20", family: "IPv4", internal: false },
  ],
})

/** Injects a request, so that no test listens on a real LAN interface. */
async function inspectRequest(
  headers,
  { boundAddress = "0.0.0.0", ...options } = {},
) {
  const app = await createApp(options)
  onTestFinished(() => app.close())
  vi.spyOn(app.server, "address").mockReturnValue({ address: boundAddress })
  app.get("/", (request) => ({
    clientAddress: request.ip,
    serverUrls: listServerAddresses(request).map(({ serverUrl }) => serverUrl),
  }))
  return (await app.inject({ url: "/", headers })).json()
}

describe("listServerAddresses", () => {
  it("returns the address that the request came to, with a mapped port", async () => {
    const { serverUrls } = await inspectRequest({ host: "truck.local:9000" })

    expect(serverUrls).toEqual(["http://truck.local:9000"])
  })

  it.each(["localhost", "127.0.0.1", "[::1]"])(
    "replaces %s with the LAN addresses",
    async (hostname) => {
      const { serverUrls } = await inspectRequest({ host: `${hostname}:8080` })

      expect(serverUrls).toEqual([
        "http://10.0.0.5:8080",
        "http://192.168.1.20:8080",
      ])
    },
  )

  it("keeps localhost when the server listens only there", async () => {
    const { serverUrls } = await inspectRequest(
      { host: "localhost:8080" },
      { boundAddress: "127.0.0.1" },
    )

    expect(serverUrls).toEqual(["http://localhost:8080"])
  })

  it("prefers publicUrl", async () => {
    const publicUrl = "https://public.example.com"

    const { serverUrls } = await inspectRequest(
      { host: "localhost" },
      { publicUrl },
    )

    expect(serverUrls).toEqual([publicUrl])
  })
})

describe("X-Forwarded headers", () => {
  it.each([[true], [["127.0.0.0/8"]]])(
    "count for the nearest hop when trustProxy is %j",
    async (trustProxy) => {
      expect(await inspectRequest(PROXY_HEADERS, { trustProxy })).toEqual({
        clientAddress: "192.0.2.2",
        serverUrls: ["https://comms.example.com"],
      })
    },
  )

  it.each([[false], [["10.0.0.9"]]])(
    "are ignored when trustProxy is %j",
    async (trustProxy) => {
      expect(await inspectRequest(PROXY_HEADERS, { trustProxy })).toEqual({
        clientAddress: "127.0.0.1",
        serverUrls: ["http://backend:8080"],
      })
    },
  )
})
