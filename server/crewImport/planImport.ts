import { MAX_LINE_COUNT, MAX_MEMBER_COUNT } from "@oncans/protocol"
import {
  type AdminLine,
  type AdminMember,
  type ImportPlan,
  nameSchema,
} from "@oncans/protocol/admin"
import type { CrewList, CrewRow } from "./parseCrewList"
import { PROBLEMS } from "./problems"
import { getMatchKey } from "./table"

const LINE_SEPARATOR = /[,;|\r\n]/
/** These also occur within names, such as "A/V", so they separate existing lines only. */
const CONJUNCTION = /\s*[/+&]\s*| and /i
const EMPTY_VALUE = /^(\p{Dash}*|n\/a|none)$/iu

function groupByName<Item>(
  items: Item[],
  getName: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const key = getMatchKey(getName(item))
    groups.set(key, [...(groups.get(key) ?? []), item])
  }
  return groups
}

/** Matches rows to a production's members and lines by name, one row at a time. */
class ImportPlanner {
  readonly rows: ImportPlan["rows"] = []
  /** By match key, in the spelling of the first mention. */
  readonly newLineNames = new Map<string, string>()
  private readonly linesByName: Map<string, AdminLine[]>
  private readonly membersByName: Map<string, AdminMember[]>
  private readonly rowNumbersByName = new Map<string, number>()
  private memberCount: number

  constructor(
    private readonly lines: AdminLine[],
    members: AdminMember[],
  ) {
    this.linesByName = groupByName(lines, (line) => line.name)
    this.membersByName = groupByName(members, (member) => member.displayName)
    this.memberCount = members.length
  }

  /** Returns the row's problem, or undefined if the row was added. */
  addRow({
    rowNumber,
    displayName,
    role,
    linesCell,
  }: CrewRow): string | undefined {
    const key = getMatchKey(displayName)
    const firstRowNumber = this.rowNumbersByName.get(key)
    if (firstRowNumber)
      return PROBLEMS.repeatedName(displayName, firstRowNumber)
    this.rowNumbersByName.set(key, rowNumber)

    const [member, otherMember] = this.membersByName.get(key) ?? []
    if (otherMember) return PROBLEMS.ambiguousMember(displayName)
    if (!member) {
      if (this.memberCount >= MAX_MEMBER_COUNT) return PROBLEMS.tooManyMembers
      this.memberCount += 1
    }

    const typedNames = this.splitLinesCell(linesCell)
    for (const typedName of typedNames) {
      const problem = this.addLineIfNew(typedName)
      if (problem) return problem
    }

    const currentLineNames = member ? this.listAssignedLineNames(member) : []
    const lineNames =
      typedNames.length === 0
        ? currentLineNames
        : [...new Set(typedNames.map((name) => this.getLineName(name)))]
    this.rows.push({
      rowNumber,
      displayName: member?.displayName ?? displayName,
      role: role ?? member?.role ?? "crew",
      lineNames,
      removedLineNames: currentLineNames.filter(
        (name) => !lineNames.includes(name),
      ),
      action: member ? "update" : "create",
    })
    return undefined
  }

  private hasLine(name: string): boolean {
    return this.linesByName.has(getMatchKey(name))
  }

  private splitLinesCell(cell: string): string[] {
    if (this.hasLine(cell)) return [cell]
    return cell
      .split(LINE_SEPARATOR)
      .map((name) => name.trim())
      .filter((name) => !EMPTY_VALUE.test(name))
      .flatMap((name) => this.splitAtConjunctions(name))
  }

  private splitAtConjunctions(name: string): string[] {
    const parts = name.split(CONJUNCTION)
    const isList =
      !this.hasLine(name) && parts.every((part) => this.hasLine(part))
    return isList ? parts : [name]
  }

  /** Returns the name's problem, if it has one. */
  private addLineIfNew(name: string): string | undefined {
    const key = getMatchKey(name)
    const [line, otherLine] = this.linesByName.get(key) ?? []
    if (otherLine) return PROBLEMS.ambiguousLine(name)
    if (line || this.newLineNames.has(key)) return undefined
    if (!nameSchema.safeParse(name).success) return PROBLEMS.invalidName(name)
    if (this.lines.length + this.newLineNames.size >= MAX_LINE_COUNT) {
      return PROBLEMS.tooManyLines
    }
    this.newLineNames.set(key, name)
    return undefined
  }

  private getLineName(typedName: string): string {
    const key = getMatchKey(typedName)
    const existingName = this.linesByName.get(key)?.[0]?.name
    return existingName ?? this.newLineNames.get(key) ?? typedName
  }

  private listAssignedLineNames(member: AdminMember): string[] {
    const lineIds = new Set(member.lines.map(({ lineId }) => lineId))
    return this.lines
      .filter(({ id }) => lineIds.has(id))
      .map(({ name }) => name)
  }
}

/** In the plan, names that the production already has are in its spelling. */
export function planImport(
  crewList: CrewList,
  lines: AdminLine[],
  members: AdminMember[],
): ImportPlan {
  const planner = new ImportPlanner(lines, members)
  const problems = [...crewList.problems]
  for (const row of crewList.rows) {
    const message = planner.addRow(row)
    if (message) problems.push({ rowNumber: row.rowNumber, message })
  }
  return {
    rows: planner.rows,
    newLineNames: [...planner.newLineNames.values()],
    ignoredHeadings: crewList.ignoredHeadings,
    problems: problems.sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
  }
}
