import { lookup } from "node:dns/promises"
import { BlockList, type IPVersion, isIPv6, type Socket } from "node:net"
import { Watchdog } from "../../watchdog"
import { createTsl31Format } from "../protocols/tsl31"
import { TSL50_FORMAT } from "../protocols/tsl50"
import type { TslFormat } from "../protocols/tslFormat"
import { listenOnTcp, listenOnUdp } from "./listeners"
import {
  getErrorCode,
  type LinkSettings,
  type OpenTallyLink,
  type TallyLinkContext,
} from "./tallyLink"

/** Some mixers repeat their state only once a minute. */
export const UDP_TIMEOUT_MS = 3 * 60_000

interface TslContext extends TallyLinkContext {
  port: number
  format: TslFormat
  /** Reports any sender other than the mixer, and returns false for it. */
  acceptSender: (address: string) => boolean
}

function getIpVersion(address: string): IPVersion {
  return isIPv6(address) ? "ipv6" : "ipv4"
}

async function receiveDatagrams(context: TslContext): Promise<void> {
  const socket = await listenOnUdp(context)
  const silenceTimer = new Watchdog(context.clock, UDP_TIMEOUT_MS, () =>
    context.replaceInputs([]),
  )
  socket.on("close", () => silenceTimer.cancelTimeout())
  socket.on("error", (error) => context.reportFailure(getErrorCode(error)))
  socket.on("message", (datagram, sender) => {
    if (!context.acceptSender(sender.address)) return
    const inputs = context.format.parseDatagram(datagram)
    if (inputs.length === 0) return
    silenceTimer.restartTimeout()
    context.updateInputs(inputs)
  })
}

async function receiveStreams(context: TslContext): Promise<void> {
  const { host, port, signal } = context
  const server = await listenOnTcp({ host, port, signal })
  const sockets = new Set<Socket>()
  /** The connection that sent tally last. A mixer that restarts leaves its previous one open. */
  let activeSocket: Socket | null = null

  signal.addEventListener("abort", () => {
    for (const socket of sockets) socket.destroy()
  })
  server.on("error", (error) => context.reportFailure(getErrorCode(error)))
  server.on("connection", (socket) => {
    if (!socket.remoteAddress || !context.acceptSender(socket.remoteAddress)) {
      socket.destroy()
      return
    }
    sockets.add(socket)
    const parseChunk = context.format.createStreamParser()
    socket.on("data", (chunk) => {
      const inputs = parseChunk(chunk)
      if (inputs.length === 0) return
      if (socket === activeSocket) context.updateInputs(inputs)
      else context.replaceInputs(inputs)
      activeSocket = socket
    })
    socket.on("error", () => socket.destroy())
    socket.on("close", () => {
      sockets.delete(socket)
      if (socket === activeSocket) context.replaceInputs([])
    })
  })
}

async function openTslLink(
  format: TslFormat,
  { mixerHost, transport, listenPort }: LinkSettings,
  context: TallyLinkContext,
): Promise<void> {
  if (listenPort === null)
    throw new TypeError("listenPort must not be null for a TSL source")
  // Unlike a string comparison, this list matches the IPv4-mapped form of an address.
  const mixerAddresses = new BlockList()
  for (const { address } of await lookup(mixerHost, { all: true })) {
    mixerAddresses.addAddress(address, getIpVersion(address))
  }
  context.signal.throwIfAborted()

  function acceptSender(address: string): boolean {
    const isMixer = mixerAddresses.check(address, getIpVersion(address))
    if (!isMixer) context.reportRefusedSender(address)
    return isMixer
  }
  const receiveTally = transport === "udp" ? receiveDatagrams : receiveStreams
  await receiveTally({ ...context, port: listenPort, format, acceptSender })
  context.reportOpen()
}

export const openTsl31Link: OpenTallyLink = (settings, context) =>
  openTslLink(createTsl31Format(settings.programTallyNumber), settings, context)

export const openTsl50Link: OpenTallyLink = (settings, context) =>
  openTslLink(TSL50_FORMAT, settings, context)
