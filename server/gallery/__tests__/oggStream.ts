/** A 10 ms CELT packet. */
export const OPUS_PACKET = Buffer.of(0xf0, 0xff, 0xfe)

/** Returns an Ogg page, without a checksum, for one packet of under 255 bytes. */
export function createOggPage(packet) {
  return Buffer.concat([
    Buffer.from("OggS"),
    Buffer.alloc(22),
    Buffer.of(1, packet.length),
    packet,
  ])
}

export function createHeaderPages(mappingFamily = 0) {
  const head = Buffer.concat([
    Buffer.from("OpusHead"),
    Buffer.of(1, 1),
    Buffer.alloc(8),
    Buffer.of(mappingFamily),
  ])
  return Buffer.concat([head, Buffer.from("OpusTags")].map(createOggPage))
}

export function createAudioPages(packetCount, packet = OPUS_PACKET) {
  return Buffer.concat(Array(packetCount).fill(createOggPage(packet)))
}

export function createOggStream(packetCount, packet = OPUS_PACKET) {
  return Buffer.concat([
    createHeaderPages(),
    createAudioPages(packetCount, packet),
  ])
}
