import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { type Asset, assetPath, wallClockMs } from '@gallery/api';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';
import { MEDIA_DIR } from '../../../../testing/environment';
import { distinct } from '../../../../testing/pictures';
import { serverForTests } from '../../../../testing/server';

/** A key that is left out is not asserted. Null means that the file has no such value. */
type Expected = Partial<Pick<Asset, 'type' | 'width' | 'height' | 'make' | 'model'>> & {
    taken?: string | null;
    takenUtc?: string;
    utcOffset?: string | null;
    latitude?: number | null;
    longitude?: number | null;
    duration?: number | null;
    livePair?: string;
    embeddedVideo?: boolean;
};

const FOLDER = join(MEDIA_DIR, 'formats');
const LIST = join(FOLDER, 'expected.json');
const files = Object.entries<Expected>(
    existsSync(LIST) ? JSON.parse(readFileSync(LIST, 'utf8')) : {}
);

describe.skipIf(files.length === 0)('real files (needs GALLERY_TEST_MEDIA)', () => {
    const server = serverForTests();
    const ids = new Map<string, string>();

    beforeAll(async () => {
        for (const [path] of files) {
            const bytes = readFileSync(join(FOLDER, path));
            const details = { fileName: basename(path), fileCreatedAt: '2026-06-01T12:00:00Z' };
            const first = await server.admin.api.upload(bytes, details);
            const { id } = first.isNew
                ? first
                : await server.admin.api.upload(distinct(bytes), details);
            ids.set(path, id);
        }
        await server.jobsDone(['metadata', 'thumbnail']);
    }, 300_000);

    test.each(files)('%s', async (path, expected) => {
        const id = ids.get(path) ?? '';
        const asset = await server.admin.api.assets.get({ id });
        const near = (value: number | null | undefined) => value && expect.closeTo(value, 4);
        const { type, width, height, make, model, taken, utcOffset, duration } = expected;
        const wanted = Object.entries({
            ...{ type, width, height, make, model, problem: null },
            takenAt: taken ?? undefined,
            dateSource: taken === null ? expect.stringMatching(/^file/) : undefined,
            timezone: utcOffset ?? undefined,
            latitude: near(expected.latitude),
            longitude: near(expected.longitude),
            isLive: type === 'image' && Boolean(expected.livePair ?? expected.embeddedVideo),
        });
        expect(asset).toMatchObject(Object.fromEntries(wanted.filter(([, v]) => v !== undefined)));
        if (duration) expect(Math.abs((asset.durationSec ?? 0) - duration)).toBeLessThan(0.1);
        if (expected.takenUtc) {
            const moment = Date.parse(expected.takenUtc);
            const offset = DateTime.fromMillis(moment, { zone: asset.timezone ?? 'UTC' }).offset;
            expect(wallClockMs(asset.takenAt) - offset * 60_000).toBe(moment);
        }

        const preview = await server.admin.fetch(assetPath(id, 'preview'));
        const drawn = await sharp(Buffer.from(await preview.arrayBuffer())).metadata();
        expect(drawn.width / drawn.height).toBeCloseTo(asset.width / asset.height, 1);
        expect(drawn.exif).toBeUndefined();
    });
});
