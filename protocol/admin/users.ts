import * as z from "zod"
import { emailSchema, MAX_PASSWORD_LENGTH } from "../http"
import { dateTimeSchema } from "../model"
import { idSchema, nameSchema } from "./fields"
import { type AdminRoutes, NO_CONTENT } from "./route"

export const MIN_PASSWORD_LENGTH = 8

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH)

/** An account. Guests, who joined by invite, are not listed as accounts. */
export const adminUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isAdmin: z.boolean(),
  createdAt: dateTimeSchema,
})
export type AdminUser = z.infer<typeof adminUserSchema>

export const createUserRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: nameSchema,
  isAdmin: z.boolean().optional(),
})
export type CreateUserRequest = z.infer<typeof createUserRequestSchema>

export const updateUserRequestSchema = createUserRequestSchema.partial()

export const changePasswordRequestSchema = z.object({
  currentPassword: z.string().min(1).max(MAX_PASSWORD_LENGTH),
  newPassword: newPasswordSchema,
})

const params = z.object({ userId: idSchema })

export const userRoutes = {
  getCurrentUser: {
    method: "GET",
    url: "/admin/me",
    schema: {
      summary: "Get the signed-in administrator",
      response: { 200: adminUserSchema },
    },
  },
  changePassword: {
    method: "PUT",
    url: "/admin/me/password",
    schema: {
      summary: "Change one's own password and end one's other sessions",
      body: changePasswordRequestSchema,
      response: NO_CONTENT,
    },
  },
  listUsers: {
    method: "GET",
    url: "/admin/users",
    schema: {
      summary: "List accounts",
      response: { 200: z.array(adminUserSchema) },
    },
  },
  createUser: {
    method: "POST",
    url: "/admin/users",
    schema: {
      summary: "Create an account",
      body: createUserRequestSchema,
      response: { 201: adminUserSchema },
    },
  },
  getUser: {
    method: "GET",
    url: "/admin/users/:userId",
    schema: {
      summary: "Get an account",
      params,
      response: { 200: adminUserSchema },
    },
  },
  updateUser: {
    method: "PATCH",
    url: "/admin/users/:userId",
    schema: {
      summary: "Change an account; a new password ends its sessions",
      params,
      body: updateUserRequestSchema,
      response: { 200: adminUserSchema },
    },
  },
  deleteUser: {
    method: "DELETE",
    url: "/admin/users/:userId",
    schema: { summary: "Delete an account", params, response: NO_CONTENT },
  },
} satisfies AdminRoutes
