import { getFeedOutputArguments } from "@oncans/protocol/admin"

export const FEED_PLATFORMS = ["linux", "macos", "windows"] as const
export type FeedPlatform = (typeof FEED_PLATFORMS)[number]

// prettier-ignore
const INPUT_ARGUMENTS: Record<FeedPlatform, string[]> = {
  linux: ["-f", "alsa", "-i", "default"],
  macos: ["-f", "avfoundation", "-i", ":default"],
  // DirectShow's default buffer is about 500 ms long.
  windows: ["-f", "dshow", "-audio_buffer_size", "20", "-i", "audio=DEVICE NAME"],
}

export const DEVICE_LIST_COMMANDS: Record<FeedPlatform, string> = {
  linux: "ffmpeg -sources alsa",
  macos: 'ffmpeg -f avfoundation -list_devices true -i ""',
  windows: "ffmpeg -f dshow -list_devices true -i dummy",
}

/** Double quotes mean the same in sh, cmd and PowerShell for these arguments. */
function quoteArgument(argument: string): string {
  return /^[\w:/.-]+$/.test(argument) ? argument : `"${argument}"`
}

export function createFeedCommand(
  platform: FeedPlatform,
  feedUrl: string,
  apiKey: string,
): string {
  return [
    "ffmpeg",
    ...INPUT_ARGUMENTS[platform],
    ...getFeedOutputArguments(feedUrl, apiKey),
  ]
    .map(quoteArgument)
    .join(" ")
}
