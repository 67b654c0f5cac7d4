import { lineSchema, memberSchema, shortIdSchema } from "@oncans/protocol"
import * as z from "zod"
import type { SettingsStorage } from "../device/deviceAdapters"
import { deserializeState, serializeState } from "./storedState"

const CACHE_KEY = "productionCache"
const CACHE_VERSION = 1

/** Returns a schema for an array that drops its invalid items. */
function createLenientArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .catch([])
    .transform((items) => items.filter((item) => item !== null))
}

const cacheSchema = z.object({
  memberId: shortIdSchema.nullable().catch(null),
  name: z.string().catch(""),
  lines: createLenientArraySchema(lineSchema),
  members: createLenientArraySchema(
    memberSchema.pick({ id: true, displayName: true, role: true }),
  ),
})
type ProductionCache = z.infer<typeof cacheSchema>

export function readProductionCache(storage: SettingsStorage): ProductionCache {
  return cacheSchema.parse(deserializeState(storage.getItem(CACHE_KEY)))
}

export function writeProductionCache(
  storage: SettingsStorage,
  cache: ProductionCache,
): void {
  storage.setItem(CACHE_KEY, serializeState(CACHE_VERSION, cache))
}

export function deleteProductionCache(storage: SettingsStorage): void {
  storage.removeItem(CACHE_KEY)
}
