import { hash, verify } from "@node-rs/argon2"
import { Semaphore } from "async-mutex"

// libuv has four threads, and new database connections need one for DNS.
const hashSlots = new Semaphore(3)

/** Uses the library's defaults: argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in whether they compose accented letters.
  return hashSlots.runExclusive(() => hash(password.normalize()))
}

/** Takes as long without a `passwordHash`, so that timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password)
    return false
  }
  return hashSlots.runExclusive(() =>
    verify(passwordHash, password.normalize()),
  )
}
