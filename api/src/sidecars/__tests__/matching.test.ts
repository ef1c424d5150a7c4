import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sidecarFinder } from '../matching';

const at = (path: string) => ({
    folder: path.slice(0, Math.max(0, path.lastIndexOf('/'))),
    name: path.slice(path.lastIndexOf('/') + 1),
    path,
});

function match(photo: string, sidecars: string[], titles: Record<string, string> = {}) {
    const { json, xmp } = sidecarFinder(sidecars.map(at), ({ path }) => titles[path])(at(photo));
    return (xmp ?? json)?.path;
}

const LONG = 'Screenshot_2021-03-04-10-11-12-345_com.android.chrome';

test.each([
    ['a.jpg', 'a.jpg.xmp', ['a.xmp']],
    ['a.CR2', 'A.XMP', ['a.jpg.xmp']],
    ['a.JPG', 'a.JPG.xmp', ['a.jpg.xmp']],
    ['Cafe\u0301.jpg', 'CAFÉ.jpg.xmp', []],
    ['a.jpg', 'a.jpg.json', ['a.jpg(1).json', 'a.png.json']],
    ['a.jpg', 'a.json', []],
    ['a.jpg', 'A.JPG.Supplemental-Metadata.JSON', []],
    ['a.jpg', 'a.jpg.supplemental-me.json', []],
    ['a.jpg', 'a.jpg..json', []],
    ['a(1).jpg', 'a.jpg(1).json', ['a.jpg.json']],
    ['a(12).jpg', 'a.jpg.supplemental-metadata(12).json', ['a.jpg.supplemental-metadata.json']],
    ['a(1).jpg', 'a(1).jpg.json', ['a.jpg(1).json']],
    ['a-edited.jpg', 'a.jpg.json', []],
    ['a-modifié(1).jpg', 'a.jpg(1).json', ['a.jpg.json']],
    ['a(1)-bearbeitet.jpg', 'a.jpg(1).json', ['a.jpg.json']],
    ['IMG_1.MP4', 'IMG_1.HEIC.json', []],
    ['IMG_1(2).MOV', 'IMG_1.HEIC.suppl(2).json', ['IMG_1.HEIC.json']],
    ['PXL_1.MP', 'PXL_1.MP.jpg.json', []],
    ['PXL_1.MP~2', 'PXL_1.MP~2.jpg.json', ['PXL_1.MP.jpg.json']],
    ['IMG_1-edited.jpg', 'IMG_1.HEIC.json', []],
    ['t-1/Takeout/P/a.JPG', 't-2/Takeout/P/a.JPG.json', ['t-1/Takeout/P/a.jpg.json']],
    ['ben-1/Takeout/P/a.jpg', 'ben-2/Takeout/P/a.jpg.json', ['anna-1/Takeout/P/a.jpg.json']],
    [`${LONG.slice(0, 47)}(1).jpg`, `${LONG.slice(0, 46)}.json`, []],
    [`${LONG}.jpg`, `${LONG.slice(0, 46)}.json`, []],
    [`${LONG.slice(0, 47)}(1).jpg`, `${LONG.slice(0, 46)}(1).json`, [`${LONG.slice(0, 46)}.json`]],
    [`${'x'.repeat(44)}-ed.jpg`, `${'x'.repeat(44)}.j.json`, []],
    ['t-2.zip/Takeout/Photos/Rome/a.jpg', 't-1.zip/Takeout/Photos/Rome/a.jpg.json', []],
    [
        'Takeout 2/Photos/Rome/a.jpg',
        'Takeout/Photos/Rome/a.jpg.json',
        ['Takeout 2/Photos/Oslo/a.jpg.json'],
    ],
    ['ben/Takeout/P/a.jpg', 'ben/Takeout/P/a.jpg.json', ['anna/Takeout/P/a.jpg.json']],
])('%s takes %s', (photo, right, decoys) => {
    expect(match(photo, [...decoys, right])).toBe(right);
    expect(match(photo, [right, ...decoys])).toBe(right);
});

test.each([
    ['a(1).jpg', 'a.jpg.json'],
    ['a-beach.jpg', 'a.jpg.json'],
    ['IMG_12.jpg', 'IMG_1.json'],
    ['a.png', 'a.jpg.json'],
    ['one/a.jpg', 'two/a.jpg.xmp'],
])("%s does not take another's %s", (photo, other) => {
    expect(match(photo, [other])).toBeUndefined();
});

test('long names that were cut to the same are told apart by their titles', () => {
    const cut = LONG.slice(0, 46);
    const titles = { [`${cut}.json`]: `${LONG}_a.jpg`, [`${cut}(1).json`]: `${LONG}&b.jpg` };
    expect(match(`${LONG}_b.jpg`, Object.keys(titles), titles)).toBe(`${cut}(1).json`);
    expect(match(`${LONG}_c.jpg`, Object.keys(titles), titles)).toBeUndefined();
});

test('long names find their sidecars though the two are cut and numbered differently', () => {
    const cut = LONG.slice(0, 46);
    const numbered = (count: number): string => (count > 0 ? `(${count})` : '');
    const counters = fc.uniqueArray(fc.nat(400).map(String), { minLength: 1, maxLength: 30 });
    const property = fc.property(counters, (endings) => {
        const sidecars = endings.map((_, index) => `${cut}${numbered(index)}.json`);
        const titles = Object.fromEntries(
            sidecars.map((json, index) => [json, `${cut}${endings[index]}.jpg`])
        );
        endings.forEach(([kept], index) => {
            const earlier = endings.slice(0, index).filter(([first]) => first === kept);
            const photo = `${cut}${kept}${numbered(earlier.length)}.jpg`;
            expect(match(photo, [...sidecars].reverse(), titles)).toBe(sidecars[index]);
        });
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a name of any length and script finds the sidecar that Takeout writes for it', () => {
    const stem = fc.string({
        unit: fc.constantFrom(...'abZ09_ .-éЖ写'),
        minLength: 1,
        maxLength: 70,
        size: 'max',
    });
    const suffix = fc.constantFrom('', '.supplemental-metadata');
    const number = fc.constantFrom('', '(1)', '(23)');
    const property = fc.property(stem, suffix, number, (base, ending, copy) => {
        const json = `${`${base}.jpg${ending}`.slice(0, 46)}${copy}.json`;
        expect(match(`${base}${copy}.jpg`, [json], { [json]: `${base}.jpg` })).toBe(json);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
});
