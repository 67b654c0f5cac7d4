import type { DeviceAdapters, SettingsStorage } from "../device/deviceAdapters"

const STORAGE_KEY = "redeemIdempotencyKey"

/** Returns the same key until it is deleted, also after the app restarts. */
export function getIdempotencyKey({
  settingsStorage,
  createUuid,
}: DeviceAdapters): string {
  const key = settingsStorage.getItem(STORAGE_KEY) ?? createUuid()
  settingsStorage.setItem(STORAGE_KEY, key)
  return key
}

export function deleteIdempotencyKey(storage: SettingsStorage): void {
  storage.removeItem(STORAGE_KEY)
}
