import { isDeepStrictEqual } from "node:util"
import type {
  LineAssignment,
  MemberConfig,
  ProductionConfig,
} from "./productionConfig"

function isSameAssignment(
  first: LineAssignment,
  second: LineAssignment | undefined,
): boolean {
  return (
    first.lineId === second?.lineId &&
    first.canTalk === second.canTalk &&
    first.canListen === second.canListen
  )
}

/** Compares by field, since `isDeepStrictEqual` on 2,000 members would delay audio. */
function isSameMember(
  first: MemberConfig,
  second: MemberConfig | undefined,
): boolean {
  return (
    first.displayName === second?.displayName &&
    first.role === second.role &&
    first.userId === second.userId &&
    first.lines.length === second.lines.length &&
    first.lines.every((line, index) =>
      isSameAssignment(line, second.lines[index]),
    )
  )
}

/** Returns the members of `next` that are new, or that the change may affect. */
export function getChangedMembers(
  previous: ProductionConfig,
  next: ProductionConfig,
): readonly MemberConfig[] {
  if (
    previous.name !== next.name ||
    !isDeepStrictEqual(previous.lines, next.lines)
  ) {
    return next.members
  }
  const previousMembers = new Map(
    previous.members.map((member) => [member.id, member]),
  )
  return next.members.filter(
    (member) => !isSameMember(member, previousMembers.get(member.id)),
  )
}
