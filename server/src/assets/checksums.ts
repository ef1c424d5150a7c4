import { anyOf, type Queries } from '../platform/database';

export async function checkChecksums(
    db: Queries,
    ownerId: string,
    checksums: string[]
): Promise<{ held: string[]; assets: Record<string, string>; deleted: string[] }> {
    const rows = await db
        .selectFrom('assets')
        .select(['id', 'checksum', 'deletedAt'])
        .where('ownerId', '=', ownerId)
        .where('checksum', 'in', anyOf(checksums))
        .execute();
    const purged = await db
        .selectFrom('purgedAssets')
        .select('checksum')
        .where('ownerId', '=', ownerId)
        .where('checksum', 'in', anyOf(checksums))
        .execute();
    const held = [...new Set([...rows, ...purged].map((row) => row.checksum))];
    const assets = Object.fromEntries(
        rows.filter((row) => row.deletedAt === null).map((row) => [row.checksum, row.id])
    );
    return { held, assets, deleted: held.filter((checksum) => !(checksum in assets)) };
}
