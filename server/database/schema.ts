import { knownTallySchema, lineKindSchema, roleSchema } from "@oncans/protocol"
import {
  type Assignment,
  tallyProtocolSchema,
  tallyTransportSchema,
} from "@oncans/protocol/admin"
import {
  type AnyPgColumn,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
} from "drizzle-orm/pg-core"

const CASCADE = { onDelete: "cascade" } as const
const SET_NULL = { onDelete: "set null" } as const

export const roleEnum = pgEnum("member_role", roleSchema.enum)
export const lineKindEnum = pgEnum("line_kind", lineKindSchema.enum)
export const tallyEnum = pgEnum("tally", knownTallySchema.enum)
export const tallyProtocolEnum = pgEnum(
  "tally_protocol",
  tallyProtocolSchema.enum,
)
export const tallyTransportEnum = pgEnum(
  "tally_transport",
  tallyTransportSchema.enum,
)

/** A user with no row in `accounts` is a guest, who joined by invite. */
export const users = pgTable("users", { id: text().primaryKey() })

export const accounts = pgTable("accounts", {
  id: text()
    .primaryKey()
    .references(() => users.id, CASCADE),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  displayName: text().notNull(),
  isAdmin: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull(),
})
export type AccountRow = typeof accounts.$inferSelect

/** One sign-in. Deleting it revokes all of its tokens. */
export const sessions = pgTable(
  "sessions",
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [index().on(table.userId)],
)

export const tokens = pgTable(
  "tokens",
  {
    hash: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, CASCADE),
    /** The token that this one was refreshed from, until this one is first used. */
    previousHash: text().references((): AnyPgColumn => tokens.hash, SET_NULL),
    issuedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.sessionId), index().on(table.previousHash)],
)

export const productions = pgTable("productions", {
  id: text().primaryKey(),
  name: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

export const lines = pgTable(
  "lines",
  {
    id: text().primaryKey(),
    productionId: text()
      .notNull()
      .references(() => productions.id, CASCADE),
    name: text().notNull(),
    kind: lineKindEnum().notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [index().on(table.productionId)],
)
export type LineRow = typeof lines.$inferSelect

export const members = pgTable(
  "members",
  {
    id: text().primaryKey(),
    productionId: text()
      .notNull()
      .references(() => productions.id, CASCADE),
    displayName: text().notNull(),
    role: roleEnum().notNull(),
    userId: text().references(() => users.id, SET_NULL),
    // A production is reloaded at each edit, on the thread that relays audio.
    // A table of assignments would make that a row per cell instead of per member.
    lines: jsonb().$type<Assignment[]>().notNull(),
    tally: tallyEnum().notNull(),
    sortIndex: integer().notNull(),
  },
  (table) => [
    unique().on(table.productionId, table.userId),
    index().on(table.userId),
  ],
)
export type MemberRow = typeof members.$inferSelect

export const invites = pgTable(
  "invites",
  {
    id: text().primaryKey(),
    /** Not hashed, because the console shows and prints a link again. */
    code: text().notNull().unique(),
    memberId: text()
      .notNull()
      .references(() => members.id, CASCADE),
    singleUse: boolean().notNull(),
    useCount: integer().notNull(),
    isRevoked: boolean().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.memberId)],
)
export type InviteRow = typeof invites.$inferSelect

/** Redeems that carried an `Idempotency-Key`. */
export const redemptions = pgTable(
  "redemptions",
  {
    sessionId: text()
      .primaryKey()
      .references(() => sessions.id, CASCADE),
    inviteId: text()
      .notNull()
      .references(() => invites.id, CASCADE),
    keyHash: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.inviteId, table.keyHash)],
)

export const apiKeys = pgTable("api_keys", {
  id: text().primaryKey(),
  productionId: text()
    .notNull()
    .references(() => productions.id, CASCADE),
  name: text().notNull(),
  hash: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})
export type ApiKeyRow = typeof apiKeys.$inferSelect

export const tallySources = pgTable("tally_sources", {
  id: text().primaryKey(),
  productionId: text()
    .notNull()
    .references(() => productions.id, CASCADE),
  protocol: tallyProtocolEnum().notNull(),
  mixerHost: text().notNull(),
  transport: tallyTransportEnum().notNull(),
  listenPort: integer(),
  programTallyNumber: integer().$type<1 | 2>().notNull(),
  mixerPort: integer().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
})

export const tallyMappings = pgTable(
  "tally_mappings",
  {
    tallySourceId: text()
      .notNull()
      .references(() => tallySources.id, CASCADE),
    inputIndex: integer().notNull(),
    memberId: text()
      .notNull()
      .references(() => members.id, CASCADE),
  },
  (table) => [
    primaryKey({
      columns: [table.tallySourceId, table.inputIndex, table.memberId],
    }),
    index().on(table.memberId),
  ],
)
