import type { Line } from "@oncans/protocol"

/** Lists the names of the `lines` that are among `targets`. */
export function formatLineNames(
  lines: readonly Line[],
  targets: readonly string[],
): string {
  return lines
    .filter((line) => targets.includes(line.id))
    .map((line) => line.name)
    .join(", ")
}
