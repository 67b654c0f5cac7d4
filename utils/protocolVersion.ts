import { PROTOCOL_VERSION } from "@oncans/protocol"

export type VersionMismatch = "appOutdated" | "serverOutdated"

/** Returns which side needs an update, or null if the versions are equal. */
export function getVersionMismatch(
  serverVersion: number,
): VersionMismatch | null {
  if (serverVersion === PROTOCOL_VERSION) return null
  return serverVersion > PROTOCOL_VERSION ? "appOutdated" : "serverOutdated"
}
