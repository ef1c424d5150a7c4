import type { Meaning } from '../grammar/meaning';
import type { Token } from '../grammar/tokens';
import {
    type Calendar,
    capitalised,
    daysAfter,
    daysFrom,
    extentOf,
    lengthOf,
    type Period,
    periodOf,
    type Span,
    yearOf,
} from './calendar';
import { beginningIn, everyYear, inYear, latest } from './occasions';
import { lastBegun, periodIn } from './period';
import { COUNT, type Found, longest, numberOf, pattern } from './phrase';

/** No date takes more tokens than this. */
const LOOKAHEAD = 16;

/** The period that follows `words`, if the phrase begins with them. */
function periodAfter(words: RegExp, phrase: string, calendar: Calendar): Found<Period> | undefined {
    if (!words.test(phrase)) return undefined;
    const rest = phrase.replace(words, '');
    return periodIn(rest, calendar) ?? periodIn(rest.replace(/^the /, ''), calendar);
}

/** Where a year is needed and none was said, the latest is meant. */
const pinned = (period: Period, { today }: Calendar): Period =>
    (period.recurs && period.occasion && lastBegun(period.occasion, today)) || period;

/** In "June to August 2019" and "June 2019 to August", one end borrows the other's year. */
function stretch(first: Period, last: Period, calendar: Calendar): Period | undefined {
    let [start, end] = [extentOf(first), extentOf(last)];
    const [opening, closing] = [first.occasion, last.occasion];
    if (!start && !end && opening && closing) {
        const spanIn = (year: number) => {
            const from = opening.spanIn(year)?.from;
            const ends = [year, year + 1].map((each) => closing.spanIn(each)?.to ?? '');
            const to = from && ends.find((day) => day >= from);
            return from && to ? { from, to } : undefined;
        };
        const name = `${first.label} – ${last.label}`;
        return everyYear({ name, spanIn, moves: opening.moves || closing.moves }, calendar);
    }
    if (!start && end && opening) {
        const { to } = end;
        const period = latest(opening, yearOf(to), ({ from }) => from <= to);
        start = period && extentOf(period);
    } else if (start && !end && closing) {
        const { from } = start;
        const spans = [0, 1].map((ahead) => closing.spanIn(yearOf(from) + ahead));
        end = spans.find((span) => span && span.to >= from);
    }
    if (!start || !end) return undefined;
    const [from = '', , , to = ''] = [start.from, start.to, end.from, end.to].sort();
    return periodOf({ from, to });
}

function rangeIn(
    phrase: string,
    lone: Found<Period> | undefined,
    calendar: Calendar
): Found<Period> | undefined {
    const isBetween = phrase.startsWith('between ');
    const first = lone ?? periodAfter(/^(?:between|since) /, phrase, calendar);
    if (!first) return undefined;
    const link = isBetween ? /^(?:and|to|-) / : /^(?:-|(?:up )?to|until|till?|through|thru) /;
    const last = periodAfter(link, first.rest.replace(/^(\S+) now /, '$1 today '), calendar);
    const value = last && stretch(first.value, last.value, calendar);
    // "Between 5 and 7 March" is one period already.
    return value ? { value, rest: last.rest } : isBetween ? first : undefined;
}

type Edge = 'Before' | 'After' | 'Since' | 'Until';

function openEnded(edge: Edge, said: Period, calendar: Calendar): Period | undefined {
    const period = pinned(said, calendar);
    const span = extentOf(period);
    if (!span) return undefined;
    const range = {
        Before: { to: daysAfter(span.from, -1) },
        After: { from: daysAfter(span.to, 1) },
        Since: { from: span.from },
        Until: { to: span.to },
    }[edge];
    return { label: `${edge} ${period.label.replace(/^The /, 'the ')}`, ranges: [range] };
}

const EDGES: [Edge, before: RegExp, after?: RegExp][] = [
    ['Before', /^(?:before|prior to|earlier than|older than|pre) /],
    ['After', /^(?:after|later than|newer than|post) /],
    ['Since', /^(?:since|starting) /, /^(?:onwards? |on $|(?:or|and) (?:later|newer|after|up) )/],
    ['Until', /^(?:until|till|up to|up until) /, /^(?:or|and) (?:earlier|older|before) /],
];

function openRangesIn(phrase: string, lone: Found<Period> | undefined, calendar: Calendar) {
    return EDGES.map(([edge, before, after]): Found<Period> | undefined => {
        const isTrailing = lone && after?.test(lone.rest);
        const found = isTrailing
            ? { value: lone.value, rest: lone.rest.replace(after ?? '', '') }
            : periodAfter(before, phrase, calendar);
        const period = found && openEnded(edge, found.value, calendar);
        if (!period) return undefined;
        // "After the fall" may be no date.
        const doubt = found.value.doubt === 'scene' ? 'scene' : undefined;
        return { value: { ...period, doubt }, rest: found.rest };
    });
}

/** "June and July 2019" share a year, and "Christmas 2021 or 2022" an occasion. */
function pairIn(first: Found<Period>, calendar: Calendar): Found<Period> | undefined {
    const next = periodAfter(/^(?:and|or) /, first.rest, calendar);
    const [{ occasion, recurs }, span] = [first.value, next && extentOf(next.value)];
    if (!next || !span || !occasion) return undefined;
    const year = yearOf(span.from);
    const pair = recurs
        ? [next.value.occasion && beginningIn(occasion, year), next.value]
        : [first.value, next.value.doubt === 'number' ? inYear(occasion, year) : undefined];
    const [a, b] = pair;
    if (!a || !b) return undefined;
    const value = { label: `${a.label} or ${b.label}`, ranges: [...a.ranges, ...b.ranges] };
    return { value, rest: next.rest };
}

const NEARBY = pattern`(?:${COUNT} )?(day|week)s? (before|after) `;
const SEVERAL = 5;
const LONGEST_FEAST = 4;

/** "The day after Christmas" and "two weeks before 5 March" are not all time to one side of it. */
function nearbyIn(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const [said, count, unit, side] = NEARBY.exec(phrase) ?? [];
    const found = periodAfter(NEARBY, phrase, calendar);
    if (!said || !found) return undefined;
    // "The days before" is vague, and stands for several of them.
    const isVague = !count && said.startsWith(`${unit}s`);
    const width = (unit === 'week' ? 7 : 1) * (isVague ? SEVERAL : 1);
    const reach = width * numberOf(count);
    function beside(span: Span): Span {
        // Any of a feast's few days may be the one that is meant.
        const slack = lengthOf(span) <= LONGEST_FEAST ? lengthOf(span) - 1 : 0;
        const first =
            side === 'before'
                ? daysAfter(span.from, -reach)
                : daysAfter(span.to, reach - width + 1 - slack);
        return daysFrom(first, width + slack);
    }
    const { occasion, recurs, label } = found.value;
    const doubt = found.value.doubt === 'number' ? 'number' : undefined;
    const span = extentOf(found.value);
    const spanIn = (year: number) => {
        const its = occasion?.spanIn(year);
        return its && beside(its);
    };
    const period = recurs
        ? everyYear({ name: capitalised(said + label), spanIn, moves: occasion?.moves }, calendar)
        : span && periodOf(beside(span));
    return period && { value: { ...period, doubt }, rest: found.rest };
}

function dateIn(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const lone = periodIn(phrase, calendar);
    return longest([
        lone,
        lone && pairIn(lone, calendar),
        rangeIn(phrase, lone, calendar),
        nearbyIn(phrase, calendar),
        ...openRangesIn(phrase, lone, calendar),
    ]);
}

const phraseOf = (tokens: Token[], dash: RegExp): string =>
    tokens.map(({ key, gap }, at) => `${at > 0 && dash.test(gap) ? '- ' : ''}${key} `).join('');

/** Filters know days, so the time of "3 Jan 14:30" is passed over. */
const CLOCK_TIME = /^(?:at )?(?:noon |midnight |\d\d?(?:(?::\d\d){1,2} ?(?:[ap]m ?)?| ?[ap]m ))/;

const tokensLeft = ({ rest }: Found<Period>): number =>
    rest
        .replace(CLOCK_TIME, '')
        .split(' ')
        .filter((key) => key && key !== '-').length;

/** The date that begins at this token, if one does. */
export function dateAt(tokens: Token[], from: number, calendar: Calendar): Meaning | undefined {
    const ahead = tokens.slice(from, from + LOOKAHEAD);
    // A dash with no spaces makes a range of "Jan-Mar", but merely joins "15-Jul-2019".
    const phrases = new Set([phraseOf(ahead, /^\s*-+\s*$/), phraseOf(ahead, /^\s+-+\s*$/)]);
    const [found] = [...phrases]
        .flatMap((phrase) => dateIn(phrase, calendar) ?? [])
        .sort((a, b) => tokensLeft(a) - tokensLeft(b));
    if (!found) return undefined;
    const { label, ranges, doubt } = found.value;
    const chip = { type: 'date' as const, label, ranges, negated: false };
    return { from, to: from + ahead.length - tokensLeft(found), chip, doubt };
}
