import * as z from "zod"
import { MAX_NAME_LENGTH } from "../limits"

/** The name of a production, line, member or account. */
export const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^\P{Cc}*$/u, "Must not contain control characters")

/** An id that names nothing is 404 in a path, and 400 in a body. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/)

export const productionParamsSchema = z.object({ productionId: idSchema })
