import { createStore, type StoreApi } from "zustand/vanilla"
import { type Settings, settingsSchema } from "@/utils/settings"

/** Holds the settings of the open production. */
export function createSettingsStore(): StoreApi<Settings> {
  return createStore<Settings>(() => settingsSchema.parse({}))
}
