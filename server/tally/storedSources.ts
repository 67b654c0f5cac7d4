import type { AdminTallySource } from "@oncans/protocol/admin"
import { eq } from "drizzle-orm"
import type { Connection } from "../database/database"
import { tallyMappings, tallySources } from "../database/schema"
import { requireFound } from "../http/apiError"

export interface StoredTallySource extends AdminTallySource {
  productionId: string
}

/** Without `productionId`, lists the sources of every production. */
export async function listTallySources(
  db: Connection,
  productionId?: string,
): Promise<StoredTallySource[]> {
  const rows = await db
    .select({
      source: tallySources,
      mapping: {
        index: tallyMappings.inputIndex,
        memberId: tallyMappings.memberId,
      },
    })
    .from(tallySources)
    .leftJoin(tallyMappings, eq(tallyMappings.tallySourceId, tallySources.id))
    .where(
      productionId === undefined
        ? undefined
        : eq(tallySources.productionId, productionId),
    )
    .orderBy(
      tallySources.createdAt,
      tallyMappings.inputIndex,
      tallyMappings.memberId,
    )

  const sources = new Map<string, StoredTallySource>()
  for (const { source, mapping } of rows) {
    const stored = sources.get(source.id) ?? { ...source, inputMappings: [] }
    if (mapping) stored.inputMappings.push(mapping)
    sources.set(source.id, stored)
  }
  return [...sources.values()]
}

export async function getTallySource(
  db: Connection,
  productionId: string,
  tallySourceId: string,
): Promise<StoredTallySource> {
  const sources = await listTallySources(db, productionId)
  const source = sources.find(({ id }) => id === tallySourceId)
  return requireFound(source, "tallySourceId", tallySourceId)
}

/** Creates the source, or replaces it and its mappings. */
export async function saveTallySource(
  db: Connection,
  { inputMappings, ...source }: StoredTallySource,
): Promise<void> {
  await db
    .insert(tallySources)
    .values(source)
    .onConflictDoUpdate({ target: tallySources.id, set: source })
  await db
    .delete(tallyMappings)
    .where(eq(tallyMappings.tallySourceId, source.id))
  const rows = inputMappings.map(({ index, memberId }) => ({
    tallySourceId: source.id,
    inputIndex: index,
    memberId,
  }))
  if (rows.length > 0)
    await db.insert(tallyMappings).values(rows).onConflictDoNothing()
}

export async function deleteTallySource(
  db: Connection,
  tallySourceId: string,
): Promise<void> {
  await db.delete(tallySources).where(eq(tallySources.id, tallySourceId))
}
