import * as z from "zod"
import { roleSchema } from "../model"
import { productionParamsSchema as params } from "./fields"
import type { AdminRoutes } from "./route"

export const importProblemSchema = z.object({
  /** Counted from 1 as a spreadsheet does, titles and empty rows included. */
  rowNumber: z.int(),
  /** The cause and its remedy, for the administrator. */
  message: z.string(),
})
export type ImportProblem = z.infer<typeof importProblemSchema>

export const importPlanSchema = z.object({
  rows: z.array(
    z.object({
      rowNumber: z.int(),
      displayName: z.string(),
      role: roleSchema,
      lineNames: z.array(z.string()),
      /** Lines that the member has now and the row does not list. */
      removedLineNames: z.array(z.string()),
      /** `update` sets the role and lines of the member with that name. */
      action: z.enum(["create", "update"]),
    }),
  ),
  /** Lines that the import creates, as party lines. */
  newLineNames: z.array(z.string()),
  /** Headings of the columns that the import does not read. */
  ignoredHeadings: z.array(z.string()),
  /** The import can be applied only if this is empty. */
  problems: z.array(importProblemSchema),
})
export type ImportPlan = z.infer<typeof importPlanSchema>

/** The file's bytes, undecoded, so that the server can refuse other encodings. */
const body = z
  .custom<Uint8Array>((value) => value instanceof Uint8Array, {
    error: "Content-Type must be text/csv",
  })
  .meta({ type: "string", format: "binary" })

export const crewImportRoutes = {
  previewCrewImport: {
    method: "POST",
    url: "/admin/productions/:productionId/crew-import/preview",
    schema: {
      summary: "Show what importing a crew list would change",
      consumes: ["text/csv"],
      params,
      body,
      response: { 200: importPlanSchema },
    },
  },
  applyCrewImport: {
    method: "POST",
    url: "/admin/productions/:productionId/crew-import",
    schema: {
      summary: "Import a crew list, whole or not at all",
      consumes: ["text/csv"],
      params,
      body,
      response: { 200: importPlanSchema },
    },
  },
} satisfies AdminRoutes
