import type { Sidecar } from '@gallery/api';
import { changeAssets, dated } from '../assets/changes';
import { dateTaken } from '../media/dates/date-taken';
import { type Facts, NO_FACTS, positionOf } from '../media/metadata/facts';
import type { MetadataReader } from '../media/metadata/reader';
import type { Context } from '../platform/context';
import type { Transaction } from '../platform/database';
import type { JobKind } from '../platform/jobs/kind';

/** Reads the row anew, since the user may have edited it while the file was being read. */
async function saveFacts(tx: Transaction, id: string, facts: Facts): Promise<void> {
    const asset = await tx
        .selectFrom('assets')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
    const sidecar: Sidecar = JSON.parse(asset.sidecar ?? '{}');
    const position = positionOf(sidecar.latitude, sidecar.longitude) ?? facts.position;
    const { takenAt, timezone, dateSource } = dateTaken({
        ...facts,
        sidecar,
        fileName: asset.originalFileName,
        fileCreatedAt: asset.fileCreatedAt,
        uploadedAt: asset.createdAt,
    });
    await changeAssets(tx, [id], {
        ...(asset.dateSource !== 'edit' && { ...dated(takenAt), dateSource }),
        timezone,
        latitude: position?.latitude ?? null,
        longitude: position?.longitude ?? null,
        make: facts.make ?? null,
        model: facts.model ?? null,
    });
}

export function metadataJob(
    { storage }: Context,
    reader: MetadataReader,
    concurrency: number
): JobKind {
    return {
        name: 'metadata',
        concurrency,
        isForUpload: () => true,
        isMissing: (eb) => eb('assets.dateSource', '=', 'fileTime'),
        async run({ id, storageKey }) {
            const facts = await storage.withFile(storageKey, reader.facts);
            return (tx) => saveFacts(tx, id, facts);
        },
        onFailed: (tx, id) => saveFacts(tx, id, NO_FACTS),
    };
}
