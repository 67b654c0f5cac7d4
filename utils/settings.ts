import * as z from "zod"

export interface Range {
  min: number
  max: number
}

export const SETTING_RANGES = {
  listenLevel: { min: 0, max: 100 },
  micGainDb: { min: -12, max: 24 },
  sidetone: { min: 0, max: 100 },
  noiseGateDb: { min: -80, max: -20 },
  duckProgrammeDb: { min: -40, max: 0 },
  duckPriorityDb: { min: -40, max: 0 },
  duckPrivateDb: { min: -40, max: 0 },
} satisfies Record<string, Range>

function createRangeSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max)
}

// Each `catch` value is the default. It also replaces a corrupt stored value.
const audioSettingsSchema = z.object({
  micGainDb: createRangeSchema(SETTING_RANGES.micGainDb).catch(0),
  sidetone: createRangeSchema(SETTING_RANGES.sidetone).catch(0),
  noiseGateDb: createRangeSchema(SETTING_RANGES.noiseGateDb).catch(-60),
  duckProgrammeDb: createRangeSchema(SETTING_RANGES.duckProgrammeDb).catch(-20),
  duckPriorityDb: createRangeSchema(SETTING_RANGES.duckPriorityDb).catch(-20),
  duckPrivateDb: createRangeSchema(SETTING_RANGES.duckPrivateDb).catch(-12),
  muteHeadsetWhileTalking: z.boolean().catch(false),
  oneTalkAtATime: z.boolean().catch(false),
  micAlwaysOn: z.boolean().catch(false),
  beeps: z.boolean().catch(true),
  vibrate: z.boolean().catch(true),
  /** The route while no headset is connected. */
  route: z.enum(["earpiece", "speaker"]).catch("earpiece"),
  hardwarePtt: z.boolean().catch(false),
})
export type AudioSettings = z.infer<typeof audioSettingsSchema>

const lineSettingsSchema = z.object({
  listenLevel: createRangeSchema(SETTING_RANGES.listenLevel).catch(80),
  listenOn: z.boolean().catch(true),
})
export type LineSettings = z.infer<typeof lineSettingsSchema>

export const DEFAULT_AUDIO_SETTINGS = audioSettingsSchema.parse({})
const DEFAULT_LINE_SETTINGS = lineSettingsSchema.parse({})

export const settingsSchema = z.object({
  audio: audioSettingsSchema.catch(DEFAULT_AUDIO_SETTINGS),
  /** By line id. Read it with `getLineSettings`. */
  lines: z
    .record(z.string(), lineSettingsSchema.catch(DEFAULT_LINE_SETTINGS))
    .catch({}),
})
export type Settings = z.infer<typeof settingsSchema>

export function getLineSettings(
  settings: Settings,
  lineId: string,
): LineSettings {
  return settings.lines[lineId] ?? DEFAULT_LINE_SETTINGS
}
