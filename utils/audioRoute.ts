/** A USB headset counts as `wired`. */
export type AudioRoute = "earpiece" | "speaker" | "wired" | "bluetooth"
