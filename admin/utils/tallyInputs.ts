import type { Tally } from "@oncans/protocol"
import type { InputMapping, TallyInput } from "@oncans/protocol/admin"

export interface InputRow {
  index: number
  label: string
  tally: Tally
  memberIds: string[]
}

/** Returns every mapped or reported input in index order. One that is not reported is `unknown`. */
export function createInputRows(
  mappings: InputMapping[],
  inputs: TallyInput[],
): InputRow[] {
  const inputsByIndex = new Map(inputs.map((input) => [input.index, input]))
  const indices = new Set([...mappings, ...inputs].map(({ index }) => index))

  return [...indices]
    .sort((first, second) => first - second)
    .map((index) => ({
      index,
      label: inputsByIndex.get(index)?.label ?? "",
      tally: inputsByIndex.get(index)?.tally ?? "unknown",
      memberIds: mappings
        .filter((mapping) => mapping.index === index)
        .map(({ memberId }) => memberId),
    }))
}
