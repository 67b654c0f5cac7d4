import type {
  SettingsStorage,
  TokenStorage,
} from "@/services/device/deviceAdapters"

export class FakeTokenStorage implements TokenStorage {
  value: string | null = null

  readValue(): Promise<string | null> {
    return Promise.resolve(this.value)
  }

  writeValue(value: string): Promise<void> {
    this.value = value
    return Promise.resolve()
  }

  deleteValue(): Promise<void> {
    this.value = null
    return Promise.resolve()
  }
}

export function createFakeSettingsStorage(): SettingsStorage {
  const items = new Map<string, string>()
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
    getAllKeys: () => [...items.keys()],
  }
}
