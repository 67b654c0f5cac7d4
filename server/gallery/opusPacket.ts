/** Frame durations for each value of the TOC byte's configuration field (RFC 6716, section 3.1). */
const SILK_DURATIONS_MS = [10, 20, 40, 60]
const HYBRID_DURATIONS_MS = [10, 20]
const CELT_DURATIONS_MS = [2.5, 5, 10, 20]
const FIRST_HYBRID_CONFIGURATION = 12
const FIRST_CELT_CONFIGURATION = 16

function getModeDurationsMs(configuration: number): number[] {
  if (configuration >= FIRST_CELT_CONFIGURATION) return CELT_DURATIONS_MS
  return configuration >= FIRST_HYBRID_CONFIGURATION
    ? HYBRID_DURATIONS_MS
    : SILK_DURATIONS_MS
}

function getFrameCount(countCode: number, countByte = 0): number {
  if (countCode === 0) return 1
  return countCode === 3 ? countByte & 0b11_1111 : 2
}

/** Reads the duration from the packet's header, without decoding. Returns 0 if the header is truncated. */
export function getOpusDurationMs(packet: Uint8Array): number {
  const [tocByte, countByte] = packet
  if (tocByte === undefined) return 0
  const configuration = tocByte >> 3
  const durationsMs = getModeDurationsMs(configuration)
  const frameDurationMs = durationsMs[configuration % durationsMs.length] ?? 0
  return frameDurationMs * getFrameCount(tocByte & 0b11, countByte)
}
