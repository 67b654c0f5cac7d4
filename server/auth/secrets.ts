import { createHash } from "node:crypto"
import { createRandomString } from "../database/ids"

/** 43 letters and digits carry 256 bits. */
const SECRET_LENGTH = 43

export function createSecret(): string {
  return createRandomString(SECRET_LENGTH)
}

/** For random secrets only: they cannot be guessed, so a fast hash is enough. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("hex")
}
