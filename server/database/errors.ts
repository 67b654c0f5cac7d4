import { DrizzleQueryError } from "drizzle-orm"
import { DatabaseError } from "pg"
import { ApiError } from "../http/apiError"

/** SQLSTATE: connection, resources, shutdown, system, read-only, idle timeout. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57|58|25006|25P03)/
/** SQLSTATE class 22: a value that cannot be stored, such as a NUL character. */
const DATA_EXCEPTION_SQLSTATE = /^22/

export class DatabaseUnavailableError extends ApiError {
  constructor(cause?: unknown) {
    super("database_unavailable", "The database is unreachable", { cause })
  }
}

/** Replaces Drizzle's error, whose message lists parameters such as invite codes. */
export function translateQueryError(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error
  const { cause, query } = error
  if (!(cause instanceof DatabaseError)) {
    return new DatabaseUnavailableError(cause)
  }
  const sqlState = cause.code ?? ""
  if (UNAVAILABLE_SQLSTATE.test(sqlState)) {
    return new DatabaseUnavailableError(cause)
  }
  if (DATA_EXCEPTION_SQLSTATE.test(sqlState)) {
    return new ApiError(
      "invalid_input",
      `A value is out of range or has an invalid character (SQLSTATE ${sqlState})`,
    )
  }
  return new Error(`Query failed with SQLSTATE ${sqlState}: ${query}`)
}
