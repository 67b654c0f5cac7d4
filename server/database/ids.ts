import { customAlphabet } from "nanoid"

const ALPHANUMERIC =
  "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz"

/** Short enough for an audio frame, and too long to equal the target `priority`. */
const ID_LENGTH = 10

export const createRandomString = customAlphabet(ALPHANUMERIC)

export function createId(): string {
  return createRandomString(ID_LENGTH)
}
