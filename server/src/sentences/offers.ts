import {
    type DateRange,
    dayTextToNumber,
    type Offer,
    type Place,
    type SearchChoices,
} from '@gallery/api';
import { dateAt } from './dates';
import type { Calendar } from './dates/calendar';
import { nameKey, tokenize } from './grammar/tokens';
import { type DayCount, type Library, totalOf } from './library';
import { personChip } from './names/people';
import { isAt, LEVELS, type PlaceEntry, placeChip } from './names/places';

export const largestFirst = (a: Offer, b: Offer): number =>
    b.count - a.count || a.chip.label.localeCompare(b.chip.label);

/** One for each name, whoever's library it is from. */
export function peopleOffers({ people }: Library): Offer[] {
    const byName = new Map<string, { label: string; ids: Set<string>; count: number }>();
    for (const { id, name, total } of people.filter((person) => person.total > 0)) {
        const namesakes = byName.get(nameKey(name)) ?? { label: name, ids: new Set(), count: 0 };
        namesakes.ids.add(id);
        byName.set(nameKey(name), { ...namesakes, count: namesakes.count + total });
    }
    return [...byName.values()]
        .map((namesakes) => ({ chip: personChip(namesakes), count: namesakes.count }))
        .sort(largestFirst);
}

/** A name as a sentence means it: everything that is so called. */
export const placeOffer = (entry: PlaceEntry, { cities }: Library): Offer => ({
    chip: placeChip(entry),
    count: totalOf(cities.filter((city) => entry.places.some((place) => isAt(city, place)))),
});

type PlaceOffer = SearchChoices['places'][number];

/** The library's cities, regions or countries, each with what it lies in. */
function placeOffersAt(level: keyof Place, { cities }: Library): PlaceOffer[] {
    const offers = new Map<string, PlaceOffer>();
    for (const row of cities.filter((each) => each[level])) {
        const parts = LEVELS.slice(LEVELS.indexOf(level)).filter((part) => row[part]);
        const place: Place = Object.fromEntries(parts.map((part) => [part, row[part]]));
        const [label = '', ...wholes] = Object.values(place);
        const key = JSON.stringify(place);
        const count = (offers.get(key)?.count ?? 0) + row.total;
        offers.set(key, {
            chip: placeChip({ label, places: [place] }),
            within: wholes.join(', '),
            count,
        });
    }
    return [...offers.values()];
}

export function placeOffers(library: Library): PlaceOffer[] {
    const cities = placeOffersAt('city', library);
    // A region with no photos but one city's would only repeat that city.
    const repeats = new Set(cities.map(({ within, count }) => `${within} ${count}`));
    const regions = placeOffersAt('region', library).filter(
        ({ chip, within, count }) => !repeats.has(`${chip.label}, ${within} ${count}`)
    );
    // "Lisbon" lies in "Portugal", not in "Lisbon, Portugal", unless that region is listed too.
    const listed = new Set(regions.map(({ chip }) => chip.label));
    const shortened = cities.map(({ within, ...offer }) => {
        const { label } = offer.chip;
        return { ...offer, within: listed.has(label) ? within : within.replace(`${label}, `, '') };
    });
    return [...placeOffersAt('country', library), ...regions, ...shortened].sort(largestFirst);
}

function isDuring(range: DateRange): (day: number) => boolean {
    const [from, to] = [range.from ?? '0', range.to ?? '9999-12-31'].map(dayTextToNumber) as [
        number,
        number,
    ];
    if (!('yearly' in range)) return (day) => day >= from && day <= to;
    const sinceStart = (day: number): number => (day - from + 10_000) % 10_000;
    return (day) => sinceStart(day) <= sinceStart(to);
}

/** The date that these words name, if the library holds anything of it. */
export function dateOffer(words: string, days: DayCount[], calendar: Calendar): Offer | undefined {
    const chip = dateAt(tokenize(words), 0, calendar)?.chip;
    if (chip?.type !== 'date') return undefined;
    const tests = chip.ranges.map(isDuring);
    const count = totalOf(days.filter(({ day }) => tests.some((holds) => holds(day))));
    return count > 0 ? { chip, count } : undefined;
}

/** Newest first. */
export const yearsOf = (days: DayCount[]): string[] =>
    [...new Set(days.map(({ day }) => Math.floor(day / 10_000)))].sort((a, b) => b - a).map(String);
