import type { FastifyRequest } from "fastify"
import os from "node:os"
import { ApiError } from "./apiError"

declare module "fastify" {
  interface FastifyInstance {
    publicUrl: string | undefined
  }
}

interface ServerAddress {
  serverUrl: string
  interfaceName: string | null
}

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1\])$/
const WILDCARD_ADDRESSES = ["0.0.0.0", "::"]
/** Bridges to containers and virtual machines, which no phone can reach. */
const VIRTUAL_INTERFACE_NAME = /^(docker|br-[0-9a-f]{12}|virbr|vmnet|vboxnet)/

function getRequestOrigin(request: FastifyRequest): URL {
  const origin = `${request.protocol}://${request.host}`
  if (!URL.canParse(origin)) {
    throw new ApiError("invalid_input", `Host "${request.host}" is invalid`)
  }
  return new URL(origin)
}

function isListeningOn(request: FastifyRequest, ipAddress: string): boolean {
  return request.server
    .addresses()
    .filter((binding) => typeof binding !== "string")
    .some(({ address }) => [ipAddress, ...WILDCARD_ADDRESSES].includes(address))
}

function listLanAddresses(request: FastifyRequest): ServerAddress[] {
  const lanAddresses: ServerAddress[] = []
  for (const [interfaceName, entries] of Object.entries(
    os.networkInterfaces(),
  )) {
    if (VIRTUAL_INTERFACE_NAME.test(interfaceName)) continue
    for (const { address, family, internal } of entries ?? []) {
      if (family === "IPv4" && !internal && isListeningOn(request, address)) {
        const url = getRequestOrigin(request)
        url.hostname = address
        lanAddresses.push({ serverUrl: url.origin, interfaceName })
      }
    }
  }
  return lanAddresses
}

/** Returns the addresses by which phones can reach the server, the default first. */
export function listServerAddresses(
  request: FastifyRequest,
): [ServerAddress, ...ServerAddress[]] {
  const { publicUrl } = request.server
  if (publicUrl) return [{ serverUrl: publicUrl, interfaceName: null }]

  const { origin, hostname } = getRequestOrigin(request)
  if (LOOPBACK_HOSTNAME.test(hostname)) {
    const [firstAddress, ...otherAddresses] = listLanAddresses(request)
    if (firstAddress) return [firstAddress, ...otherAddresses]
  }
  return [{ serverUrl: origin, interfaceName: null }]
}

export function getServerUrl(request: FastifyRequest): string {
  return listServerAddresses(request)[0].serverUrl
}
