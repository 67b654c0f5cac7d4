const STATUS_CODES = {
  invalid_input: 400,
  limit_exceeded: 400,
  wrong_password: 400,
  reusable_invite_role: 400,
  import_refused: 400,
  feed_too_fast: 400,
  invalid_credentials: 401,
  invalid_token: 401,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  last_administrator: 409,
  account_assigned: 409,
  feed_replaced: 409,
  port_unavailable: 409,
  invite_expired: 410,
  invite_used: 410,
  invite_revoked: 410,
  body_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
}

export type ApiErrorCode = keyof typeof STATUS_CODES

/** A refusal that reaches the client as `{ code, message }`. */
export class ApiError extends Error {
  readonly statusCode: number

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options)
    this.statusCode = STATUS_CODES[code]
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(
      "rate_limited",
      `Too many failed attempts; retry in ${retryAfterSeconds} s`,
    )
  }
}

/** Returns `value`, or throws a 404 that names the id parameter and its value. */
export function requireFound<Value>(
  value: Value | undefined,
  idName: string,
  id: string,
): Value {
  if (value === undefined) {
    throw new ApiError("not_found", `${idName} "${id}" does not exist`)
  }
  return value
}
