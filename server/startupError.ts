/** Connecting to a name with several addresses fails with an empty AggregateError. */
function describeCause(cause: unknown): string {
  if (cause instanceof AggregateError) return describeCause(cause.errors[0])
  return cause instanceof Error ? cause.message : String(cause)
}

/** A fault in the environment. Commands print its message without a stack. */
export class StartupError extends Error {
  constructor(message: string, cause?: unknown) {
    super(cause ? `${message} (${describeCause(cause)})` : message)
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}
