/** A target is where a voice goes: a line id, `priority` or `private:<calleeId>`. */
export const PRIORITY_TARGET = "priority"

const PRIVATE_TARGET_PREFIX = "private:"

export function createPrivateTarget(calleeId: string): string {
  return PRIVATE_TARGET_PREFIX + calleeId
}

export function isPrivateTarget(target: string): boolean {
  return target.startsWith(PRIVATE_TARGET_PREFIX)
}
