import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useAudioLevels } from "../useAudioLevels"
import type { GridPage } from "./gridLayout"
import { LineTile } from "./LineTile"

/** The tiles are siblings, not nested in rows, so that a new line remounts no held key. */
export function TileGrid({ page }: { page: GridPage<Line> }): ReactNode {
  const levels = useAudioLevels()
  return (
    <View style={styles.grid}>
      {page.map(({ item: line, frame }) => (
        <LineTile key={line.id} line={line} frame={frame} levels={levels} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
})
