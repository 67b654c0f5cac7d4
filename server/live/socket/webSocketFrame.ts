import { Sender } from "ws"

// `ws` exports `Sender`, but @types/ws does not declare it.
declare module "ws" {
  export const Sender: {
    frame(payload: Uint8Array, options: { fin: true; opcode: number }): Buffer[]
  }
}

/** RFC 6455, section 5.2. */
const OPCODES = { text: 0x1, binary: 0x2, ping: 0x9, pong: 0xa }

/** A server's frames are unmasked, so the same bytes serve every receiver. */
export function encodeWebSocketFrame(
  type: keyof typeof OPCODES,
  payload: Uint8Array,
): Buffer {
  const options = { fin: true, opcode: OPCODES[type] } as const
  return Buffer.concat(Sender.frame(payload, options))
}
