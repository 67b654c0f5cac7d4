import * as z from "zod"
import { dateTimeSchema, roleSchema } from "./model"

export const MAX_EMAIL_LENGTH = 254
export const MAX_PASSWORD_LENGTH = 1024

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>

export const healthResponseSchema = z.object({
  protocolVersion: z.int(),
  database: z.enum(["up", "down"]),
})
export type HealthResponse = z.infer<typeof healthResponseSchema>

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email({ pattern: z.regexes.unicodeEmail }))

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
})
export type LoginRequest = z.infer<typeof loginRequestSchema>

export const tokenResponseSchema = z.object({
  token: z.string().min(1),
  expiresAt: dateTimeSchema,
})
export type TokenResponse = z.infer<typeof tokenResponseSchema>

export const loginResponseSchema = tokenResponseSchema.extend({
  userId: z.string(),
})
export type LoginResponse = z.infer<typeof loginResponseSchema>

export const productionSchema = z.object({
  id: z.string(),
  name: z.string(),
  serverUrl: z.string(),
  role: roleSchema,
})
export type Production = z.infer<typeof productionSchema>

export const redeemRequestSchema = z.object({ code: z.string().trim().min(1) })

export const sessionSchema = loginResponseSchema.extend({
  serverUrl: z.string(),
  productionId: z.string(),
  role: roleSchema,
})
export type Session = z.infer<typeof sessionSchema>
