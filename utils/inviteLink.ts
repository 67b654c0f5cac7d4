import { parseServerAddress, parseUrl } from "./serverAddress"

export interface Invite {
  serverUrl: string
  code: string
}

const APP_LINK_PATTERN = /^intercom:\/+join\b/i
const PAGE_LINK_PATTERN = /^(.+)\/join\/([\w-]+)\/?(?:[?#].*)?$/

/** Other URLs reach the app too, such as the one that launches a development build. */
export function isAppInviteLink(link: string): boolean {
  return APP_LINK_PATTERN.test(link)
}

/** Reads an `intercom://join` link or an invite page's address. Returns null if it is neither. */
export function parseInviteLink(link: string): Invite | null {
  const text = link.trim()
  if (isAppInviteLink(text)) {
    const query = parseUrl(text)?.searchParams
    return createInvite(query?.get("server") ?? "", query?.get("code") ?? "")
  }
  const [, address = "", code = ""] = PAGE_LINK_PATTERN.exec(text) ?? []
  return createInvite(address, code)
}

function createInvite(address: string, code: string): Invite | null {
  const serverUrl = parseServerAddress(address)
  return serverUrl && code.trim() ? { serverUrl, code: code.trim() } : null
}
