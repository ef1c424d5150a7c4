import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { MEDIA_DIR, MODELS_DIR } from '../../../../testing/environment';
import { ensureSmallModel } from '../../../../testing/search-model';
import { CLIP, SMALL } from '../catalogue';
import { openTokenizer, pixelsOf } from '../encoders';

const clipTokenizer = [
    join(MODELS_DIR, 'clip', 'textual', 'tokenizer.json'),
    join(MEDIA_DIR, '..', 'models', 'clip-tokenizer.json'),
].find(existsSync);

test("clip's tokenizer gives the published ids, padded with zeros", async ({ skip }) => {
    if (!clipTokenizer) return skip("clip's tokenizer.json is not on this machine");
    const tokenize = await openTokenizer(clipTokenizer, CLIP);
    const ids = [49406, 320, 1125, 539, 320, 1929, 49407];
    expect([...tokenize('A photo of a  dog')]).toEqual([...ids, ...Array(70).fill(0)]);
    expect(tokenize('Anna’s “dog”')).toEqual(tokenize(`Anna's "dog"`));
    expect([...tokenize('dog '.repeat(200)).slice(75)]).toEqual([1929, 49407]);
});

test('a long text is cut to 77 ids and keeps its end id', async () => {
    await ensureSmallModel();
    const tokenize = await openTokenizer(join(MODELS_DIR, 'small/textual/tokenizer.json'), SMALL);
    for (const words of [75, 76, 500]) {
        const ids = tokenize('dog '.repeat(words));
        expect([ids.length, ids[0], ids[76]]).toEqual([77, 101, SMALL.endId]);
    }
});

test('a picture is cropped to its centre and normalised, plane by plane', async () => {
    const wide = await sharp({
        create: { width: 400, height: 300, channels: 3, background: '#f00' },
    })
        .extend({ left: 200, right: 200, background: '#00f' })
        .png()
        .toBuffer();
    const pixels = await pixelsOf(wide);
    const corners = [0, 1, 2].map((plane) => Number(pixels[plane * 224 * 224]?.toFixed(3)));
    expect([pixels.length, ...corners]).toEqual([3 * 224 * 224, 1.93, -1.752, -1.48]);
    expect(await pixelsOf(await sharp(wide).toColourspace('b-w').toBuffer())).not.toContain(
        Number.NaN
    );
});
