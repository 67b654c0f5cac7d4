import { emailSchema, MAX_PASSWORD_LENGTH } from "@oncans/protocol"
import * as z from "zod"
import { parseServerAddress } from "./serverAddress"

/** The `message` of a field's error. */
export type JoinFormError =
  | "serverAddressRequired"
  | "serverAddressInvalid"
  | "emailRequired"
  | "emailInvalid"
  | "passwordRequired"
  | "passwordTooLong"

export const joinFormSchema = z.object({
  serverAddress: z
    .string()
    .trim()
    .min(1, "serverAddressRequired" satisfies JoinFormError)
    .refine(
      (address) => parseServerAddress(address) !== null,
      "serverAddressInvalid" satisfies JoinFormError,
    ),
  email: z
    .string()
    .trim()
    .min(1, "emailRequired" satisfies JoinFormError)
    .refine(
      (email) => emailSchema.safeParse(email).success,
      "emailInvalid" satisfies JoinFormError,
    ),
  password: z
    .string()
    .min(1, "passwordRequired" satisfies JoinFormError)
    .max(MAX_PASSWORD_LENGTH, "passwordTooLong" satisfies JoinFormError),
})
export type JoinForm = z.infer<typeof joinFormSchema>
