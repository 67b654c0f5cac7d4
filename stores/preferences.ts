import * as z from "zod"
import { createStore, type StoreApi } from "zustand/vanilla"

/** The settings that apply to every production. */
export const preferencesSchema = z.object({
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  language: z.enum(["system", "en", "de", "es", "fr"]).catch("system"),
  /** The Join form's initial values, from the last successful sign-in. */
  lastServerAddress: z.string().catch(""),
  lastEmail: z.string().catch(""),
})
export type Preferences = z.infer<typeof preferencesSchema>

export function createPreferencesStore(): StoreApi<Preferences> {
  return createStore<Preferences>(() => preferencesSchema.parse({}))
}
