import * as z from "zod"
import { MAX_MEMBER_COUNT } from "../limits"
import { knownTallySchema } from "../model"
import { idSchema, productionParamsSchema } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

export const DEFAULT_VMIX_PORT = 8099

export const tallyProtocolSchema = z.enum(["tsl31", "tsl50", "vmix"])
export type TallyProtocol = z.infer<typeof tallyProtocolSchema>

export const tallyTransportSchema = z.enum(["tcp", "udp"])

export const INPUT_INDEX_RANGES: Record<
  TallyProtocol,
  { min: number; max: number }
> = {
  tsl31: { min: 0, max: 126 },
  tsl50: { min: 0, max: 65_534 },
  vmix: { min: 1, max: 1000 },
}

const portSchema = z.int().min(1).max(65_535)

const inputMappingSchema = z.object({ index: z.int(), memberId: idSchema })
export type InputMapping = z.infer<typeof inputMappingSchema>

/** Mixers display addresses such as 192.168.000.010, which a resolver would read as octal. */
function removeOctetPadding(host: string): string {
  const isIpv4 = /^\d{1,3}(\.\d{1,3}){3}$/.test(host)
  return isIpv4 ? host.split(".").map(Number).join(".") : host
}

const tallySourceFieldsSchema = z.object({
  protocol: tallyProtocolSchema,
  /** TSL: the only sender that is accepted. vMix: the address to connect to. */
  mixerHost: z
    .string()
    .trim()
    .overwrite(removeOctetPadding)
    .pipe(
      z.union([z.hostname(), z.ipv6()], "Must be an IP address or a host name"),
    ),
  /** TSL only. */
  transport: tallyTransportSchema,
  /** TSL only. */
  listenPort: portSchema.nullable(),
  /** TSL 3.1 only. The other number is preview. */
  programTallyNumber: z.literal([1, 2]),
  /** vMix only. */
  mixerPort: portSchema,
  inputMappings: z.array(inputMappingSchema).max(MAX_MEMBER_COUNT),
})
const { shape } = tallySourceFieldsSchema

export const adminTallySourceSchema = tallySourceFieldsSchema.extend({
  id: z.string(),
})
export type AdminTallySource = z.infer<typeof adminTallySourceSchema>

export const createTallySourceRequestSchema = tallySourceFieldsSchema
  .extend({
    transport: shape.transport.default("tcp"),
    listenPort: shape.listenPort.default(null),
    programTallyNumber: shape.programTallyNumber.default(2),
    mixerPort: shape.mixerPort.default(DEFAULT_VMIX_PORT),
    inputMappings: shape.inputMappings.default([]),
  })
  .refine(
    ({ protocol, listenPort }) => protocol === "vmix" || listenPort !== null,
    {
      path: ["listenPort"],
      error: "Required for a TSL source",
    },
  )
  .superRefine(({ protocol, inputMappings }, context) => {
    const { min, max } = INPUT_INDEX_RANGES[protocol]
    for (const [mappingIndex, { index }] of inputMappings.entries()) {
      if (index >= min && index <= max) continue
      context.addIssue({
        code: "custom",
        path: ["inputMappings", mappingIndex, "index"],
        message: `Must be ${min}–${max} for ${protocol}, received ${index}`,
      })
    }
  })
export type CreateTallySourceRequest = z.input<
  typeof createTallySourceRequestSchema
>

const tallyInputSchema = z.object({
  index: z.int(),
  tally: knownTallySchema,
  label: z.string(),
})
export type TallyInput = z.infer<typeof tallyInputSchema>

export const tallyStatusSchema = z.object({
  tallySourceId: z.string(),
  linkState: z.enum(["connected", "waiting", "failed"]),
  /** The system's error code while the link has failed, such as EADDRINUSE or ECONNREFUSED. */
  failure: z.string().nullable(),
  /** The last TSL sender that was not `mixerHost`. */
  refusedAddress: z.string().nullable(),
  /** Every input that the mixer has reported on this link, mapped or not. */
  inputs: z.array(tallyInputSchema),
})
export type TallyStatus = z.infer<typeof tallyStatusSchema>

const params = productionParamsSchema.extend({ tallySourceId: idSchema })

export const tallySourceRoutes = {
  listTallySources: {
    method: "GET",
    url: "/admin/productions/:productionId/tally-sources",
    schema: {
      summary: "List tally sources, oldest first",
      params: productionParamsSchema,
      response: { 200: z.array(adminTallySourceSchema) },
    },
  },
  createTallySource: {
    method: "POST",
    url: "/admin/productions/:productionId/tally-sources",
    schema: {
      summary: "Create a tally source and open its link",
      params: productionParamsSchema,
      body: createTallySourceRequestSchema,
      response: { 201: adminTallySourceSchema },
    },
  },
  getTallySource: {
    method: "GET",
    url: "/admin/productions/:productionId/tally-sources/:tallySourceId",
    schema: {
      summary: "Get a tally source",
      params,
      response: { 200: adminTallySourceSchema },
    },
  },
  updateTallySource: {
    method: "PATCH",
    url: "/admin/productions/:productionId/tally-sources/:tallySourceId",
    schema: {
      summary:
        "Change a tally source; a change of mappings keeps the link open",
      params,
      body: tallySourceFieldsSchema.partial(),
      response: { 200: adminTallySourceSchema },
    },
  },
  deleteTallySource: {
    method: "DELETE",
    url: "/admin/productions/:productionId/tally-sources/:tallySourceId",
    schema: {
      summary: "Delete a tally source and close its link",
      params,
      response: NO_CONTENT,
    },
  },
  listTallyStatuses: {
    method: "GET",
    url: "/admin/productions/:productionId/tally-status",
    schema: {
      summary: "List the link state and incoming tally of each source",
      params: productionParamsSchema,
      response: { 200: z.array(tallyStatusSchema) },
    },
  },
} satisfies AdminRoutes
