import type { Line } from "@oncans/protocol"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { getLineSettings, SETTING_RANGES } from "@/utils/settings"
import { useClient, useClientState } from "../clientContext"
import { ListRow } from "../Controls/ListRow"
import { useLines } from "../selectors"
import { Section } from "./Section"
import { SliderRow } from "./SliderRow"

function ListenLevelSlider({ line }: { line: Line }): ReactNode {
  const { t } = useTranslation()
  const { settings } = useClient()
  const { listenLevel, listenOn } = useClientState("settings", (state) =>
    getLineSettings(state, line.id),
  )
  return (
    <SliderRow
      title={line.name}
      description={listenOn ? undefined : t("settings.listen.off")}
      range={SETTING_RANGES.listenLevel}
      value={listenLevel}
      onChange={(value) => settings.updateLine(line.id, { listenLevel: value })}
    />
  )
}

export function ListenSection(): ReactNode {
  const { t } = useTranslation()
  const lines = useLines().filter((line) => line.canListen)
  return (
    <Section icon="headphones" title={t("settings.listen.title")}>
      {lines.length === 0 && (
        <ListRow title={t("settings.listen.empty")} color="onSurfaceVariant" />
      )}
      {lines.map((line) => (
        <ListenLevelSlider key={line.id} line={line} />
      ))}
    </Section>
  )
}
