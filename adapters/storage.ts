import * as SecureStore from "expo-secure-store"
import { createMMKV } from "react-native-mmkv"
import type {
  SettingsStorage,
  TokenStorage,
} from "@/services/device/deviceAdapters"

const TOKEN_KEY = "session"

// The Keychain's default would refuse to store a token that is refreshed while the phone is locked.
const TOKEN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const tokenStorage: TokenStorage = {
  readValue: () => SecureStore.getItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
  writeValue: (value) =>
    SecureStore.setItemAsync(TOKEN_KEY, value, TOKEN_OPTIONS),
  deleteValue: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
}

export function createSettingsStorage(): SettingsStorage {
  const storage = createMMKV({ id: "settings" })
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => {
      storage.remove(key)
      // MMKV only appends, so a removed value stays in its file until the file is rewritten.
      storage.trim()
    },
    getAllKeys: () => storage.getAllKeys(),
  }
}
