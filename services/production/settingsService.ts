import type { Line, Session } from "@oncans/protocol"
import { preferencesSchema } from "@/stores/preferences"
import {
  getLineSettings,
  type Settings,
  settingsSchema,
} from "@/utils/settings"
import type { SettingsService } from "../client"
import type { ClientContext } from "../context"
import { deserializeState, serializeState } from "../storage/storedState"

const SETTINGS_VERSION = 1
const PREFERENCES_VERSION = 1
const PREFERENCES_KEY = "preferences"

function getSettingsKey({ serverUrl, productionId }: Session): string {
  return `settings/${productionId}@${serverUrl}`
}

export function createSettingsService({
  adapters,
  stores,
  events,
}: ClientContext): SettingsService {
  const storage = adapters.settingsStorage

  function updateSettings(changes: Partial<Settings>): void {
    const { session } = stores.session.getState()
    if (!session) return
    stores.settings.setState(changes)
    storage.setItem(
      getSettingsKey(session),
      serializeState(SETTINGS_VERSION, stores.settings.getState()),
    )
  }

  function dropUnknownLines(knownLines: readonly Line[]): void {
    const entries = Object.entries(stores.settings.getState().lines)
    const knownEntries = entries.filter(([lineId]) =>
      knownLines.some((line) => line.id === lineId),
    )
    if (knownEntries.length < entries.length) {
      updateSettings({ lines: Object.fromEntries(knownEntries) })
    }
  }

  // The first render needs the theme and the language.
  stores.preferences.setState(
    preferencesSchema.parse(deserializeState(storage.getItem(PREFERENCES_KEY))),
  )

  events.on("sessionOpened", (session) => {
    const text = storage.getItem(getSettingsKey(session))
    stores.settings.setState(settingsSchema.parse(deserializeState(text)))
  })
  events.on("sessionClosed", () => {
    stores.settings.setState(stores.settings.getInitialState())
  })
  events.on("serverMessage", (message) => {
    if (message.type === "config") dropUnknownLines(message.lines)
  })

  return {
    updateAudio(changes) {
      updateSettings({
        audio: { ...stores.settings.getState().audio, ...changes },
      })
    },
    updateLine(lineId, changes) {
      const settings = stores.settings.getState()
      const lineSettings = { ...getLineSettings(settings, lineId), ...changes }
      updateSettings({ lines: { ...settings.lines, [lineId]: lineSettings } })
    },
    updatePreferences(changes) {
      stores.preferences.setState(changes)
      storage.setItem(
        PREFERENCES_KEY,
        serializeState(PREFERENCES_VERSION, stores.preferences.getState()),
      )
    },
  }
}
