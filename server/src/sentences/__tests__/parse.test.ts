import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assetFilter, kindChip, MAX_SENTENCE_LENGTH, reading } from '@gallery/api';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MEDIA_DIR } from '../../../../testing/environment';
import { CITIES, NAMES, read, summary, vocabularyWith } from './reader';
import { DATES, MIXED, PEOPLE, PLACES, TRAPS } from './sentences';

describe.each(Object.entries({ DATES, PLACES, PEOPLE, MIXED, TRAPS }))('%s', (_, table) => {
    test.each(table)('%s', (text, expected) => expect(summary(read(text))).toBe(expected));
});

test('labels say which dates were understood', () => {
    const texts = ['last summer', 'last winter', 'last weekend', '5/3/2021', 'pre-2020', 'the 90s'];
    expect(texts.map((text) => read(text).chips[0].label)).toEqual([
        'Summer 2026',
        'Winter 2025/26',
        '10 – 11 October 2026',
        '5 March or 3 May 2021',
        'Before 2020',
        'The 1990s',
    ]);
});

test('chips make one filter, in which dates that overlap narrow each other', () => {
    expect(
        read('Anna or Ben without Cleo in Portugal, last year in march, no videos').filter
    ).toEqual({
        scope: 'all',
        people: [['Anna Smith', 'Ben']],
        withoutPeople: ['Cleo'],
        places: [{ country: 'Portugal' }],
        dates: [{ from: '2025-03-01', to: '2025-03-31' }],
        withoutKinds: ['video'],
    });
    expect(read('after 2019 before 2021').filter.dates).toEqual([
        { from: '2020-01-01', to: '2020-12-31' },
    ]);
    expect(read('Paris, Texas').filter.places).toEqual([{ city: 'Paris', region: 'Texas' }]);
});

test('words can be forced plain, and chips set by hand', () => {
    const sentence = { plain: ['Turkey'], chips: [kindChip('video')] };
    expect(summary(read('turkey 2019', sentence))).toBe('2019-01-01..2019-12-31; :video; turkey');
    expect(read('a "stop sign" and "exit"').phrases).toEqual(['stop sign', 'exit']);
});

test('what is not wanted can be cut out, or made words again', () => {
    const text = 'street with no cars or buses at night';
    const [{ label, source }] = read(text).exclusions;
    expect(label).toBe('cars or buses');
    expect(text.slice(source.start, source.end)).toBe('with no cars or buses');
    expect(summary(read(text, { plain: [source.words] }))).toBe(text);
});

test('abroad is every country but the one with the most photos', () => {
    const cities = [
        ['Lisbon', 'Lisbon', 'Portugal'],
        ['Nice', 'Provence', 'France'],
        ['Paris', 'Île-de-France', 'France'],
    ];
    const placesIn = (some) => read('abroad', {}, vocabularyWith([], some)).filter.places;
    expect(placesIn(cities)).toEqual([{ country: 'Portugal' }]);
    expect(placesIn(cities.slice(1))).not.toContainEqual({ country: 'France' });
});

test('the library decides what is a name, and when summer is', () => {
    const southern = vocabularyWith([], [['Sydney', 'New South Wales', 'Australia']]);
    expect(summary(read('last summer', {}, southern))).toBe('2025-12-01..2026-02-28');
    expect(summary(read('Anna in May', {}, southern))).toBe('05-01..05-31; Anna');
    expect(summary(read('baby in bath', {}, southern))).toBe('baby in bath');
    expect(summary(read('baby photos', {}, vocabularyWith(['Baby Leo'])))).toBe('baby');
    // With no located photo at all, only the picture can tell where it was taken.
    expect(summary(read('tower in Paris', {}, vocabularyWith([], [])))).toBe('tower in Paris');
});

describe('for any sentence', () => {
    const seeded = { seed: 6, numRuns: 400 };
    const fragments = [DATES, PLACES, PEOPLE, MIXED, TRAPS]
        .flat()
        .flatMap(([text]) => text.split(' '));
    const jumble = fc
        .array(fc.constantFrom(...fragments), { maxLength: 12 })
        .map((all) => all.join(' '));
    const anyText = fc.oneof(jumble, fc.string({ unit: 'grapheme', maxLength: 40 }));
    const anyDay = fc
        .date({ min: new Date('0001-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10));

    test('the reading is valid, and each chip points at its own words', () => {
        const nobody = vocabularyWith([]);
        const property = fc.property(anyText, anyDay, (text, today) => {
            const { chips, filter } = reading.parse(read(text, { today }, nobody));
            assetFilter.parse(filter);
            for (const { source } of chips)
                expect(text.slice(source.start, source.end)).toContain(source.words);
        });
        fc.assert(property, seeded);
    });

    test('quotes keep it from being read', () => {
        const property = fc.property(jumble, (words) => {
            const text = words.replace(/["“”]/g, '');
            expect(read(`"${text}"`)).toMatchObject({ chips: [], without: [] });
        });
        fc.assert(property, seeded);
    });

    test('parts in any order and any case mean the same, and each can be cut out alone', () => {
        const oneOf = (texts: string[]) => fc.constantFrom(...texts);
        const parts = fc.tuple(
            oneOf(NAMES.map((name) => `with ${name}`)),
            oneOf(
                CITIES.filter(([city]) => !/^(Orange|Of)$/.test(city)).map(([city]) => `in ${city}`)
            ),
            oneOf(['in 2019', 'last summer', 'on 5 March 2020', 'before 2015', 'two years ago']),
            oneOf(['without screenshots', 'but no videos'])
        );
        const shuffled = parts.chain((all) => fc.shuffledSubarray(all, { minLength: 4 }));
        const spelling = fc.constantFrom('toLowerCase', 'toUpperCase', 'toString');
        const meanings = (text: string) => summary(read(text)).split('; ').sort();
        const property = fc.property(shuffled, spelling, (all, spell) => {
            const text = `kite ${all.join(' ')[spell]()}`;
            const expected = ['kite', ...all.flatMap(meanings)].sort();
            expect(meanings(text)).toEqual(expected);
            for (const { source } of read(text).chips) {
                const rest = read(text.slice(0, source.start) + text.slice(source.end));
                expect([rest.subject, rest.chips.length]).toEqual(['kite', 3]);
            }
        });
        fc.assert(property, { ...seeded, numRuns: 150 });
    });

    test('the longest that is allowed is read', () => {
        for (const words of ['not ', 'may ', '1-', 'Anna or ', "'", 'photos ', 'Paris France '])
            expect(
                read(words.repeat(MAX_SENTENCE_LENGTH / words.length)).chips.length
            ).toBeLessThan(3);
    });
});

const captionsFile = join(MEDIA_DIR, 'search', 'captions.json');

test.skipIf(!existsSync(captionsFile))('plain captions get no filter (needs MEDIA_DIR)', () => {
    const captions = Object.values<string[]>(JSON.parse(readFileSync(captionsFile, 'utf8'))).flat();
    const filtered = captions.filter((text) => read(text).chips.length > 0);
    expect(filtered.length / captions.length).toBeLessThan(0.005);
});
