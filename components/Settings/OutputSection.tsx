import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { useClient, useClientState } from "../clientContext"
import { ChoiceRow } from "../Controls/ChoiceRow"
import { Icon } from "../Controls/Icon"
import { ListRow } from "../Controls/ListRow"
import { useAudioSetting } from "../selectors"
import { ROUTE_ICONS } from "../Status/RouteIndicator"
import { usePolling } from "../usePolling"
import { Section } from "./Section"
import { SliderRow } from "./SliderRow"

const BUILT_IN_ROUTES = ["earpiece", "speaker"] as const
const PERCENT_RANGE = { min: 0, max: 100 }
/** The volume keys and a change of route alter the volume without an event. */
const VOLUME_POLL_INTERVAL_MS = 1000

function SystemVolumeSlider(): ReactNode {
  const { t } = useTranslation()
  const { audio } = useClient()
  const [volume, setVolume] = useState(audio.getSystemVolume)
  usePolling(() => setVolume(audio.getSystemVolume()), VOLUME_POLL_INTERVAL_MS)

  function changeVolume(percent: number): void {
    audio.setSystemVolume(percent / 100)
    setVolume(percent / 100)
  }

  return (
    <SliderRow
      title={t("settings.output.volume")}
      range={PERCENT_RANGE}
      value={Math.round(volume * 100)}
      onChange={changeVolume}
    />
  )
}

export function OutputSection(): ReactNode {
  const { t } = useTranslation()
  const { audio, settings } = useClient()
  const preferredRoute = useAudioSetting("route")
  const headset = useClientState("audio", (state) => state.headset)
  // A tablet has no earpiece. A phone may also omit it while a headset is connected.
  const isSpeakerOnly = useClientState(
    "audio",
    ({ availableRoutes }) =>
      availableRoutes.length === 1 && availableRoutes[0] === "speaker",
  )

  return (
    <Section icon="volume-high" title={t("settings.output.title")}>
      <ListRow
        title={t(`settings.output.${headset ?? "noHeadset"}`)}
        description={t("settings.output.headsetHint")}
      >
        {headset && <Icon name={ROUTE_ICONS[headset]} />}
      </ListRow>
      {!isSpeakerOnly && (
        <ChoiceRow
          label={t("settings.output.route")}
          options={BUILT_IN_ROUTES.map((value) => ({
            value,
            label: t(`routes.${value}`),
          }))}
          selectedValue={preferredRoute}
          onSelect={(route) => settings.updateAudio({ route })}
        />
      )}
      {audio.capabilities.canSetSystemVolume && <SystemVolumeSlider />}
    </Section>
  )
}
