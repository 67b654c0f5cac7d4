export function parseHex(hex) {
  return Buffer.from(hex.replaceAll(" ", ""), "hex")
}

const TSL31_CONTROL = { off: 0x30, preview: 0x31, program: 0x32 }

export function createTsl31Message(index, tally) {
  return Buffer.concat([
    Buffer.of(0x80 + index, TSL31_CONTROL[tally]),
    Buffer.from(`CAM ${index}`.padEnd(16)),
  ])
}
