import { randomUUID } from 'node:crypto';
import sharp, { type Sharp } from 'sharp';
import type { Context } from '../server/src/platform/context';
import { packagePath } from '../server/src/platform/package';

/** Adds a person whose face is in each of these assets, without the models. Gives their id. */
export async function seedPerson(
    { db }: Pick<Context, 'db'>,
    ownerId: string,
    name: string,
    assetIds: string[]
): Promise<string> {
    const personId = randomUUID();
    const face = { personId, boxX: 0.35, boxY: 0.15, boxW: 0.2, boxH: 0.25, model: 'seed' };
    await db.write(async (tx) => {
        await tx.insertInto('people').values({ id: personId, ownerId, name }).execute();
        for (const assetId of assetIds) {
            await tx
                .insertInto('faces')
                .values({ ...face, id: randomUUID(), assetId, embedding: Buffer.alloc(2048) })
                .execute();
        }
    });
    return personId;
}

const VARIATIONS: ((picture: Sharp) => Sharp)[] = [
    (picture) => picture,
    (picture) => picture.rotate(12, { background: '#777' }).resize(1100),
    (picture) => picture.flop().modulate({ brightness: 0.7 }),
    (picture) => picture.rotate(-9).greyscale().blur(1),
];

/** Four different photos of one person, made from a portrait in `testing/faces`. */
export const photosOf = (who: 'collins' | 'hopper'): Promise<Buffer[]> =>
    Promise.all(
        VARIATIONS.map((vary) =>
            vary(sharp(packagePath('testing', 'faces', `${who}.jpg`)))
                .jpeg()
                .toBuffer()
        )
    );
