import type { Chip, Place } from '@gallery/api';
import { GLUE, isEverydayWord } from '../grammar/english';
import type { Doubt, Meaning } from '../grammar/meaning';
import { keysOf, nameKey, type Token } from '../grammar/tokens';
import { FAMOUS, OTHER_NAMES, STATE_CODES, WORLD_PARTS } from './atlas';
import { misspelt, nameAt } from './spelling';

/** The assets of one city. A part that is not known is empty. */
export interface PlaceCount extends Required<Place> {
    total: number;
}

export interface PlaceEntry {
    label: string;
    /** Each has one part. A name may be several things: Lisbon is a city and a region. */
    places: Place[];
    isWord: boolean;
    isAbsent: boolean;
}

export interface PlaceIndex {
    byName: Map<string, PlaceEntry>;
    cities: PlaceCount[];
}

export const LEVELS = ['city', 'region', 'country'] as const;
const MOST_PLACES = 100;
const SHORTEST_MISSPELLING = 5;
const ABROAD = ['abroad', 'overseas', 'other countries', 'foreign countries'];

/** What people leave off: "Frankfurt am Main", "Kyoto Prefecture", "State of Berlin". */
const FORMALITIES =
    /^(?:the|(?:state|city|province|region|republic) of|county|greater) | (?:city|province|prefecture|region|county|district|state|governorate|oblast|(?:am|an der|im|upon|on|sur|de la) .+)$/g;

const synonyms = new Map(
    OTHER_NAMES.flatMap((names) =>
        names.map((name) => [nameKey(name), names.map(nameKey)] as const)
    )
);

function keysFor(name: string): Set<string> {
    const key = nameKey(name);
    const forms = [key, key.replace(FORMALITIES, '')];
    return new Set(forms.flatMap((form) => synonyms.get(form) ?? form).filter(Boolean));
}

const famousKeys = new Set(
    LEVELS.flatMap((level) => FAMOUS[level]).flatMap((name) => [...keysFor(name)])
);

/** "Long Beach" may be a long beach, but "Cape Town" is never a cape town. */
function isWordLike(key: string): boolean {
    const parts = key.split(' ');
    if (parts.length > 1 && famousKeys.has(key)) return false;
    return parts.every(isEverydayWord) || (key.length < 3 && key !== 'uk');
}

function add(byName: PlaceIndex['byName'], label: string, places: Place[], isAbsent: boolean) {
    for (const key of keysFor(label)) {
        // There are towns called Of and As.
        if (GLUE.has(key) && key !== 'us') continue;
        const entry = byName.get(key) ?? { label, places: [], isWord: isWordLike(key), isAbsent };
        if (key === nameKey(label)) entry.label = label;
        entry.places = [...entry.places, ...places].slice(0, MOST_PLACES);
        byName.set(key, entry);
    }
}

const absentPlaces: PlaceIndex['byName'] = new Map();
for (const level of LEVELS)
    for (const name of FAMOUS[level]) add(absentPlaces, name, [{ [level]: name }], true);
for (const name of WORLD_PARTS.keys()) add(absentPlaces, name, [{ country: name }], true);

const worldParts = [...WORLD_PARTS].map(([name, countries]) => ({
    name,
    keys: new Set(countries.flatMap((country) => [...keysFor(country)])),
}));

/** The country of the most photos. */
export function homeOf(cities: PlaceCount[]): string | undefined {
    const totals = new Map<string, number>();
    for (const { country, total } of cities.filter((each) => each.country))
        totals.set(country, (totals.get(country) ?? 0) + total);
    return [...totals].sort((a, b) => b[1] - a[1] || a[0].localeCompare(b[0]))[0]?.[0];
}

function abroadOf(countries: string[], home: string): PlaceEntry {
    const others = countries.filter((country) => country && country !== home).slice(0, MOST_PLACES);
    const isAbsent = others.length === 0;
    const places = (isAbsent ? ['Abroad'] : others).map((country) => ({ country }));
    return { label: 'Abroad', places, isWord: false, isAbsent };
}

export function indexPlaces(cities: PlaceCount[]): PlaceIndex {
    const own: PlaceIndex['byName'] = new Map();
    const namesAt = (level: keyof Place) => [...new Set(cities.map((each) => each[level]))];
    for (const level of LEVELS)
        for (const name of namesAt(level)) add(own, name, [{ [level]: name }], false);
    const countries = namesAt('country').map((country) => ({ country, key: nameKey(country) }));
    for (const { name, keys } of worldParts) {
        const places = countries.filter(({ key }) => keys.has(key));
        if (places.length > 0)
            add(
                own,
                name,
                places.map(({ country }) => ({ country })),
                false
            );
    }
    const home = homeOf(cities);
    if (home) for (const key of ABROAD) own.set(key, abroadOf(namesAt('country'), home));
    // Where no photo has a position, nothing says that none is of Paris: the picture must tell.
    const lacking = cities.length > 0 ? [...absentPlaces].filter(([key]) => !own.has(key)) : [];
    return { byName: new Map([...own, ...lacking]), cities };
}

export const isAt = (city: PlaceCount, place: Place): boolean =>
    LEVELS.every((level) => place[level] === undefined || place[level] === city[level]);

export const placeChip = ({ label, places }: Pick<PlaceEntry, 'label' | 'places'>): Chip => ({
    type: 'place',
    label,
    places,
    negated: false,
});

function doubtOf({ isWord, isAbsent }: PlaceEntry): Doubt | undefined {
    if (isAbsent) return isWord ? 'absent word' : 'absent';
    return isWord ? 'word' : undefined;
}

const rank = (place: Place): number => LEVELS.findIndex((level) => place[level] !== undefined);

/** "Paris, Texas" and "Nice in France" name one place each. */
function within(inner: PlaceEntry, outer: PlaceEntry, { cities }: PlaceIndex): Place[] {
    const pairs = inner.places.flatMap((part) =>
        outer.places
            .filter((whole) => rank(whole) > rank(part))
            .map((whole) => ({ ...whole, ...part }))
    );
    const held = pairs.filter((pair) => cities.some((city) => isAt(city, pair)));
    const isCity = (entry: PlaceEntry): boolean => entry.places.some((place) => place.city);
    const namesAnother = !inner.isWord && !outer.isWord && isCity(inner) && !isCity(outer);
    return (held.length > 0 || !namesAnother ? held : pairs).slice(0, MOST_PLACES);
}

/** As a mere word, so it counts only where the library has that city in that state. */
function stateAt(tokens: Token[], at: number): { entry: PlaceEntry; to: number } | undefined {
    const key = tokens[at]?.key ?? '';
    const region = STATE_CODES.get(key);
    // "Portland or Seattle" names no Oregon.
    if (!region || (GLUE.has(key) && at + 1 < tokens.length)) return undefined;
    return {
        entry: { label: region, places: [{ region }], isWord: true, isAbsent: false },
        to: at + 1,
    };
}

export function placeAt(index: PlaceIndex, tokens: Token[], from: number): Meaning | undefined {
    const found = nameAt(index.byName, tokens, from);
    if (!found) return undefined;
    let { entry, to } = found;
    for (;;) {
        const outer =
            stateAt(tokens, to) ??
            nameAt(index.byName, tokens, tokens[to]?.key === 'in' ? to + 1 : to);
        const places = outer ? within(entry, outer.entry, index) : [];
        if (!outer || places.length === 0) break;
        const label = `${entry.label}, ${outer.entry.label}`;
        entry = { label, places, isWord: false, isAbsent: false };
        to = outer.to;
        if (places.every((place) => place.country)) break;
    }
    return { from, to, chip: placeChip(entry), doubt: doubtOf(entry) };
}

/** A short name is doubtful, like a place that is also a word: "porta potty" is not in Porto. */
export function misspeltPlaceAt(
    { byName }: PlaceIndex,
    tokens: Token[],
    from: number
): Meaning | undefined {
    const slipUpTo = (to: number) =>
        misspelt(byName, keysOf(tokens.slice(from, to)), SHORTEST_MISSPELLING);
    const pair = from + 1 < tokens.length ? slipUpTo(from + 2) : undefined;
    const entry = pair ?? slipUpTo(from + 1);
    if (!entry || entry.isAbsent || entry.isWord) return undefined;
    const doubt = entry.label.length > SHORTEST_MISSPELLING ? undefined : 'word';
    return { from, to: from + (pair ? 2 : 1), chip: placeChip(entry), doubt };
}
