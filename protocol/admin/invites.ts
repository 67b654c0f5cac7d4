import * as z from "zod"
import { MAX_MEMBER_COUNT } from "../limits"
import { dateTimeSchema } from "../model"
import { idSchema, productionParamsSchema } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

const MIN_EXPIRY_YEAR = 1970
const MAX_EXPIRY_YEAR = 9999

export const inviteStateSchema = z.enum([
  "active",
  "used",
  "expired",
  "revoked",
])
export type InviteState = z.infer<typeof inviteStateSchema>

/** Also accepts a time without seconds, and an offset as strftime's %z writes it: +0200. */
const expirySchema = z
  .string()
  .overwrite((time) => time.replace(/([+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(
    z.union(
      [
        dateTimeSchema,
        z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
      ],
      "Must be an ISO 8601 time with an offset, such as 2030-01-31T18:00:00Z",
    ),
  )
  .refine((time) => {
    const year = new Date(time).getUTCFullYear()
    return year >= MIN_EXPIRY_YEAR && year <= MAX_EXPIRY_YEAR
  }, `Must be in the years ${MIN_EXPIRY_YEAR} to ${MAX_EXPIRY_YEAR}`)

export const createInviteRequestSchema = z.object({
  memberId: idSchema,
  /** false is accepted only for a member whose role is `crew`. */
  singleUse: z.boolean(),
  expiresAt: expirySchema,
})
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>

export const adminInviteSchema = createInviteRequestSchema.extend({
  id: z.string(),
  productionId: z.string(),
  state: inviteStateSchema,
  useCount: z.int(),
  expiresAt: dateTimeSchema,
  createdAt: dateTimeSchema,
  code: z.string(),
  serverUrl: z.string(),
  pageUrl: z.string(),
  appUrl: z.string(),
})
export type AdminInvite = z.infer<typeof adminInviteSchema>

/** Returns the web page that names the invite's position and opens the app. */
export function createInvitePageUrl(serverUrl: string, code: string): string {
  return `${serverUrl}/join/${encodeURIComponent(code)}`
}

const params = productionParamsSchema.extend({ inviteId: idSchema })

export const inviteRoutes = {
  listServerAddresses: {
    method: "GET",
    url: "/admin/server-addresses",
    schema: {
      summary: "List the addresses that links can carry, the default first",
      response: {
        200: z.array(
          z.object({
            serverUrl: z.string(),
            /** null unless the address is that of a LAN interface. */
            interfaceName: z.string().nullable(),
          }),
        ),
      },
    },
  },
  listInvites: {
    method: "GET",
    url: "/admin/productions/:productionId/invites",
    schema: {
      summary: "List invites, newest first",
      params: productionParamsSchema,
      response: { 200: z.array(adminInviteSchema) },
    },
  },
  createInvite: {
    method: "POST",
    url: "/admin/productions/:productionId/invites",
    schema: {
      summary: "Create an invite",
      params: productionParamsSchema,
      body: createInviteRequestSchema,
      response: { 201: adminInviteSchema },
    },
  },
  createInviteBatch: {
    method: "POST",
    url: "/admin/productions/:productionId/invite-batches",
    schema: {
      summary: "Create one single-use invite for each listed member",
      params: productionParamsSchema,
      body: z.object({
        memberIds: z.array(idSchema).min(1).max(MAX_MEMBER_COUNT),
        expiresAt: expirySchema,
      }),
      response: { 201: z.array(adminInviteSchema) },
    },
  },
  getInvite: {
    method: "GET",
    url: "/admin/productions/:productionId/invites/:inviteId",
    schema: {
      summary: "Get an invite",
      params,
      response: { 200: adminInviteSchema },
    },
  },
  updateInvite: {
    method: "PATCH",
    url: "/admin/productions/:productionId/invites/:inviteId",
    schema: {
      summary: "Change an invite",
      params,
      body: createInviteRequestSchema.partial(),
      response: { 200: adminInviteSchema },
    },
  },
  revokeInvite: {
    method: "DELETE",
    url: "/admin/productions/:productionId/invites/:inviteId",
    schema: {
      summary: "Revoke an invite; guests who have joined by it stay",
      params,
      response: NO_CONTENT,
    },
  },
} satisfies AdminRoutes
