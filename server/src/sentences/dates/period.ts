import {
    type Calendar,
    capitalised,
    daysAfter,
    daysFrom,
    extentOf,
    lengthOf,
    type Occasion,
    type Period,
    periodOf,
    weekdayOf,
    yearOf,
} from './calendar';
import { NUMERIC } from './numeric';
import { beginningIn, everyYear, inYear, latest, OCCASIONS, PARTS } from './occasions';
import {
    applyRules,
    COUNT,
    type Found,
    fullYear,
    longest,
    numberOf,
    pattern,
    type Rule,
    YEAR,
} from './phrase';
import { RELATIVE, WEEKDAY, WEEKDAYS } from './relative';

interface Named extends Calendar {
    occasion: Occasion;
}

/** "Last summer" is the latest that is over. */
const lastOver = ({ occasion, today }: Named, skipped = 0): Period | undefined =>
    latest(occasion, yearOf(today), ({ to }) => to < today, skipped);

/** "This summer" is the latest that has begun. */
export const lastBegun = (occasion: Occasion, today: string): Period | undefined =>
    latest(occasion, yearOf(today), ({ from }) => from <= today);

const yearsAgo = ({ occasion, today }: Named, count: number): Period | undefined =>
    inYear(occasion, yearOf(today) - count);

const AFTER_OCCASION: Rule<Period, Named>[] = [
    [pattern``, (_, named) => everyYear(named.occasion, named)],
    [pattern`(?:of )?${YEAR} `, ([year], { occasion }) => inYear(occasion, Number(year))],
    [
        pattern`(?:of )?('?\d\d) (?!(?:day|week|month|year)s? )`,
        ([digits = ''], { occasion, today }) => inYear(occasion, fullYear(digits, yearOf(today))),
    ],
    [
        pattern`(?:of )?${YEAR}(?:[-/]| - )(?:19|20)?(\d\d) `,
        ([year, next], { occasion }) => {
            const period = beginningIn(occasion, Number(year));
            return period?.label.endsWith(`/${next}`) ? period : undefined;
        },
    ],
    [pattern`(?:of )?this year `, (_, named) => yearsAgo(named, 0)],
    [pattern`(?:of )?last year `, (_, named) => yearsAgo(named, 1)],
    [pattern`${COUNT} years? ago `, ([count], named) => yearsAgo(named, numberOf(count))],
    [pattern`before last `, (_, named) => lastOver(named, 1)],
];

const BEFORE_OCCASION: Rule<(named: Named) => Period | undefined, undefined>[] = [
    [pattern`(?:last|(?:this )?past|previous) `, () => lastOver],
    [pattern`this `, () => (named) => lastBegun(named.occasion, named.today)],
    [
        pattern`(?:every|each|any) `,
        () => (named) => everyYear({ ...named.occasion, doubt: undefined }, named),
    ],
    [
        pattern`${YEAR} `,
        ([year]) =>
            (named) =>
                inYear(named.occasion, Number(year)),
    ],
    [pattern`last year `, () => (named) => yearsAgo(named, 1)],
    [pattern`this year `, () => (named) => yearsAgo(named, 0)],
];

/** A month, season, holiday or day, perhaps cut to a part: "late summer". */
function occasionIn(phrase: string, calendar: Calendar): Found<Occasion> | undefined {
    const part = applyRules(PARTS, phrase, undefined);
    if (!part) return applyRules(OCCASIONS, phrase, calendar);
    const whole = applyRules(OCCASIONS, part.rest.replace(/^the /, ''), calendar);
    if (!whole) return undefined;
    const value: Occasion = {
        ...whole.value,
        name: capitalised(phrase.slice(0, -part.rest.length)) + whole.value.name,
        doubt: whole.value.doubt === 'scene' ? 'scene' : undefined,
        spanIn(year) {
            const span = whole.value.spanIn(year);
            return span && part.value(span);
        },
    };
    return { value, rest: whole.rest };
}

function occasionFirst(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const found = occasionIn(phrase, calendar);
    return found && applyRules(AFTER_OCCASION, found.rest, { ...calendar, occasion: found.value });
}

function occasionLast(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const choose = applyRules(BEFORE_OCCASION, phrase, undefined);
    const found = choose && occasionIn(choose.rest, calendar);
    const value = found && choose.value({ ...calendar, occasion: found.value });
    return found && value && { value, rest: found.rest };
}

const COUNTABLE = '(spring|summer|autumn|fall|winter|christmas|easter)e?s?';
const MOST_COUNTED = 20;

function nthLast(name: string | undefined, nth: number, calendar: Calendar): Period | undefined {
    const occasion = applyRules(OCCASIONS, `${name} `, calendar)?.value;
    return occasion && lastOver({ ...calendar, occasion }, nth - 1);
}

/** "Two summers ago", "the last three winters". */
const COUNTED: Rule<Period, Calendar>[] = [
    [
        pattern`${COUNT} ${COUNTABLE} ago `,
        ([count, name], now) => nthLast(name, numberOf(count), now),
    ],
    [
        pattern`(?:last|past) ${COUNT} ${COUNTABLE} `,
        ([count, name], now) => {
            const length = Math.min(numberOf(count), MOST_COUNTED);
            const each = Array.from(
                { length },
                (_, at) => nthLast(name, length - at, now) ?? []
            ).flat();
            const label = [each[0]?.label, each.at(-1)?.label].join(' – ');
            return each.length > 1
                ? { label, ranges: each.flatMap(({ ranges }) => ranges) }
                : each[0];
        },
    ],
];

const SELF_CONTAINED = [...NUMERIC, ...RELATIVE, ...COUNTED];

const wholePeriodIn = (phrase: string, calendar: Calendar): Found<Period> | undefined =>
    longest([
        applyRules(SELF_CONTAINED, phrase, calendar),
        occasionFirst(phrase, calendar),
        occasionLast(phrase, calendar),
    ]);

/** "Early 2019", "the end of last summer". */
function partOfPeriodIn(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const part = applyRules(PARTS, phrase, undefined);
    const rest = part?.rest
        .replace(/^the (?=(?:year|month|week) (?!\d|of ))/, 'this ')
        .replace(/^the /, '');
    const whole = rest ? wholePeriodIn(rest, calendar) : undefined;
    const extent = whole && extentOf(whole.value);
    return part && extent && { value: periodOf(part.value(extent)), rest: whole.rest };
}

const LEADING_WEEKDAY = pattern`${WEEKDAY} (?:the )?`;
const EVERY_WEEKDAY = pattern`(?:${WEEKDAY}|weekend)s (?:in |of |during )?`;

/** "Tuesday 5 March 2024", where the weekday adds nothing. */
function afterWeekdayIn(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const [name] = LEADING_WEEKDAY.exec(phrase) ?? [];
    const found = name ? wholePeriodIn(phrase.slice(name.length), calendar) : undefined;
    const [range] = found?.value.ranges ?? [];
    return range?.from === range?.to ? found : undefined;
}

/** A filter takes 100 ranges, which hold the weekends of this many days. */
const MOST_DAYS_OF_WEEKS = 680;

/** "Sundays in 2019", "weekends last summer". */
function weekdaysIn(phrase: string, calendar: Calendar): Found<Period> | undefined {
    const [words, name] = EVERY_WEEKDAY.exec(phrase) ?? [];
    const whole = words ? wholePeriodIn(phrase.slice(words.length), calendar) : undefined;
    const extent = whole && extentOf(whole.value);
    if (!extent || lengthOf(extent) > MOST_DAYS_OF_WEEKS) return undefined;
    const [weekday, length] = name ? [WEEKDAYS.indexOf(name), 1] : [5, 2];
    const first = daysAfter(extent.from, (weekday - weekdayOf(extent.from) + 7) % 7);
    const ranges = [];
    for (let day = first; day <= extent.to && ranges.length < 100; day = daysAfter(day, 7))
        ranges.push(daysFrom(day, length));
    const label = `${capitalised(name ?? 'weekend')}s in ${whole.value.label}`;
    return ranges.length > 0 ? { value: { label, ranges }, rest: whole.rest } : undefined;
}

/** The one period with which a phrase begins. */
export const periodIn = (phrase: string, calendar: Calendar): Found<Period> | undefined =>
    longest(
        [wholePeriodIn, partOfPeriodIn, afterWeekdayIn, weekdaysIn].map((read) =>
            read(phrase, calendar)
        )
    );
