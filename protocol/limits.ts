export const PROTOCOL_VERSION = 1

export const MAX_ID_LENGTH = 12
export const MAX_NAME_LENGTH = 64
export const MAX_LINE_COUNT = 128
export const MAX_MEMBER_COUNT = 2000

export const MIN_COUNT_IN_SECONDS = 3
export const MAX_COUNT_IN_SECONDS = 30

export const MAX_HTTP_BODY_BYTES = 1024 * 1024
export const MAX_CLIENT_MESSAGE_BYTES = 16 * 1024
export const MAX_SERVER_MESSAGE_BYTES = 2 * 1024 * 1024
export const MAX_OPUS_PACKET_BYTES = 1500
export const MAX_TARGET_COUNT = 32

export interface RateLimit {
  perSecond: number
  burstSize: number
}

export const CONTROL_MESSAGE_RATE: RateLimit = { perSecond: 50, burstSize: 200 }
export const AUDIO_FRAME_RATE: RateLimit = { perSecond: 150, burstSize: 500 }
export const UPGRADES_PER_SECOND = 200

/** Failed logins per minute for one account from one address. */
export const MAX_FAILURES_PER_ACCOUNT = 10
/** Failed logins and redeems per minute from one address. */
export const MAX_FAILURES_PER_ADDRESS = 100

export const HEARTBEAT_INTERVAL_MS = 1000
/** Either side drops a connection that has been silent for this long. */
export const CONNECTION_TIMEOUT_MS = 6000

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

export const TOKEN_LIFETIME_MS = 12 * HOUR_MS
export const TOKEN_REFRESH_WINDOW_MS = 30 * 24 * HOUR_MS
export const IDEMPOTENCY_WINDOW_MS = 10 * MINUTE_MS
