import * as z from "zod"
import { dateTimeSchema } from "../model"
import { productionParamsSchema } from "./fields"
import type { AdminRoutes } from "./route"

export const feedStatusSchema = z.object({
  lineId: z.string(),
  liveFeed: z
    .object({ apiKeyId: z.string(), startedAt: dateTimeSchema })
    .nullable(),
  /** Why the line's latest feed was refused. FFmpeg does not print the response. */
  lastRefusal: z.string().nullable(),
})
export type FeedStatus = z.infer<typeof feedStatusSchema>

export const feedRoutes = {
  listFeeds: {
    method: "GET",
    url: "/admin/productions/:productionId/feeds",
    schema: {
      summary:
        "List the state of each line that was sent a feed since the server started",
      params: productionParamsSchema,
      response: { 200: z.array(feedStatusSchema) },
    },
  },
} satisfies AdminRoutes

export function createFeedUrl(
  serverUrl: string,
  productionId: string,
  lineId: string,
): string {
  return `${serverUrl}/productions/${productionId}/lines/${lineId}/feed`
}

/** Returns FFmpeg's output options and URL for a feed with one 10 ms packet per Ogg page. */
export function getFeedOutputArguments(
  feedUrl: string,
  apiKey: string,
): string[] {
  return [
    ..."-vn -ac 1 -c:a libopus -b:a 64k -application lowdelay -frame_duration 10".split(
      " ",
    ),
    ..."-f ogg -page_duration 10000 -flush_packets 1".split(" "),
    ..."-content_type audio/ogg -method PUT".split(" "),
    "-headers",
    `Authorization: Bearer ${apiKey}`,
    feedUrl,
  ]
}
