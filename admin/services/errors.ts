import { type ErrorResponse, errorResponseSchema } from "@oncans/protocol"
import { isAxiosError } from "axios"
import { t } from "i18next"

/** Returns undefined if the server did not respond. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined
}

/** Returns undefined unless the response has the API's error body. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return isAxiosError(error)
    ? errorResponseSchema.safeParse(error.response?.data).data
    : undefined
}

/** Returns text for the administrator; the server's own for a code without a translation. */
export function getErrorMessage(error: unknown): string {
  if (!isAxiosError(error)) return t("errors.unexpected")
  const response = getErrorResponse(error)
  if (!response) return t("errors.unreachable")
  return t(`errors.codes.${response.code}`, {
    defaultValue: "{{message}}",
    message: response.message,
  })
}
