import ipaddr from "ipaddr.js"

const LOCAL_IP_RANGES = ["loopback", "private", "linkLocal", "uniqueLocal"]
const LOCAL_DOMAIN_PATTERN = /\.(local|localhost|lan|internal|home\.arpa)$/
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\//i
const IPV4_HOST_PATTERN = /(?<=^|\/\/)\d+(\.\d+){3}(?![\w.-])/
/** People copy the address from the console or from an invite page. */
const PAGE_PATH_PATTERN = /\/(console|join)(\/.*)?$/i

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

function isLocalHostname(hostname: string): boolean {
  const host = hostname.toLowerCase().replace(/^\[|\]$|\.$/g, "")
  if (ipaddr.isValid(host)) {
    return LOCAL_IP_RANGES.includes(ipaddr.process(host).range())
  }
  return !host.includes(".") || LOCAL_DOMAIN_PATTERN.test(host)
}

function normalizeAddress(address: string): string {
  // The phone's URL parser keeps full-width and invisible characters in a host name.
  const text = address.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "")
  // Equipment displays 192.168.001.020, whose zero-padded numbers a URL reads as octal.
  return text.replace(IPV4_HOST_PATTERN, (host) =>
    host.split(".").map(Number).join("."),
  )
}

/**
 * Returns the base URL for an address as typed, or null if it is invalid.
 * Without a scheme, a local address gets http and any other gets https.
 */
export function parseServerAddress(address: string): string | null {
  const text = normalizeAddress(address)
  const hasScheme = SCHEME_PATTERN.test(text)
  const url = parseUrl(hasScheme ? text : `${getDefaultScheme(text)}://${text}`)
  if (!url || !["http:", "https:"].includes(url.protocol)) return null
  // An email address in the server field would otherwise parse as user@host.
  if (url.username || url.password) return null

  const path = url.pathname.replace(PAGE_PATH_PATTERN, "").replace(/\/+$/, "")
  return `${url.protocol}//${url.host.toLowerCase()}${path}`
}

function getDefaultScheme(address: string): "http" | "https" {
  const url = parseUrl(`http://${address}`)
  const isPlain = url && isLocalHostname(url.hostname) && url.port !== "443"
  return isPlain ? "http" : "https"
}

export function isLocalServer(serverUrl: string): boolean {
  return isLocalHostname(new URL(serverUrl).hostname)
}

export function needsPlainHttpWarning(serverUrl: string): boolean {
  return serverUrl.startsWith("http:") && !isLocalServer(serverUrl)
}

export function createSocketUrl(
  serverUrl: string,
  productionId: string,
): string {
  const baseUrl = serverUrl.replace(/^http/, "ws")
  return `${baseUrl}/ws?production=${encodeURIComponent(productionId)}`
}
