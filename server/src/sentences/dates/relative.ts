import {
    type Calendar,
    dateOf,
    dayAt,
    daysAfter,
    daysFrom,
    monthOf,
    monthsFrom,
    type Period,
    periodOf,
    type Span,
    spanLabel,
    weekdayOf,
    yearOf,
} from './calendar';
import { daysOfMonth, everyYear } from './occasions';
import { COUNT, numberOf, pattern, type Rule } from './phrase';

export const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
export const WEEKDAY = `(${WEEKDAYS.join('|')})`;

const UNIT = '(day|weekend|week|month|year|decade)s?';
const TIME_OF_DAY = '(?:morning|afternoon|evening|night)';
/** "This time last year" reaches this many days to either side. */
const ABOUT_DAYS = 14;

/** The calendar's own day, week, month or year that lies `count` back. Weeks begin on Monday. */
function unitAgo(unit: string | undefined, count: number, today: string): Span {
    const monday = daysAfter(today, -weekdayOf(today) - 7 * count);
    const year = yearOf(today);
    if (unit === 'day') return daysFrom(daysAfter(today, -count), 1);
    if (unit === 'week') return daysFrom(monday, 7);
    if (unit === 'month') return monthsFrom(year, monthOf(today) - count, 1);
    if (unit === 'year') return monthsFrom(year - count, 1, 12);
    if (unit === 'decade') return monthsFrom(year - (year % 10) - 10 * count, 1, 120);
    const isAhead = daysAfter(monday, 5) > today;
    return daysFrom(daysAfter(monday, isAhead ? -2 : 5), 2);
}

/** Today's date, `count` units back. */
function sameDayAgo(unit: string | undefined, count: number, today: string): string {
    const months = { month: 1, year: 12, decade: 120 }[unit ?? ''];
    if (!months) return daysAfter(today, -count * (unit === 'day' ? 1 : 7));
    const month = monthOf(today) - months * count;
    const length = dateOf(dayAt(yearOf(today), month + 1, 0));
    return dayAt(yearOf(today), month, Math.min(dateOf(today), length));
}

const ago = (unit: string | undefined, count: number, { today }: Calendar): Period =>
    periodOf(unitAgo(unit, count, today));

const upToToday = (unit: string | undefined, count: number, { today }: Calendar): Period =>
    periodOf({ from: sameDayAgo(unit, count, today), to: today });

const fewAgo = (unit: string | undefined, { today }: Calendar): Period =>
    periodOf({ from: unitAgo(unit, 6, today).from, to: unitAgo(unit, 2, today).to });

function weekday(name: string | undefined, leastBack: number, { today }: Calendar): Period {
    const back = (weekdayOf(today) - WEEKDAYS.indexOf(name ?? '') - leastBack + 14) % 7;
    return periodOf(daysFrom(daysAfter(today, -back - leastBack), 1));
}

function anniversary(years: number, reach: number, { today }: Calendar): Period {
    const day = sameDayAgo('year', years, today);
    return periodOf(daysFrom(daysAfter(day, -reach), 2 * reach + 1));
}

function olderThan(unit: string | undefined, count: number, { today }: Calendar): Period {
    const day = sameDayAgo(unit, count, today);
    const label = `Before ${spanLabel(daysFrom(day, 1))}`;
    return { label, ranges: [{ to: daysAfter(day, -1) }] };
}

function onThisDay(calendar: Calendar): Period | undefined {
    const occasion = daysOfMonth(monthOf(calendar.today), dateOf(calendar.today));
    return occasion && everyYear(occasion, calendar);
}

const YEARS_BACK = `(?:last year|${COUNT} years? ago)`;

/** Dates that are counted back from today. */
export const RELATIVE: Rule<Period, Calendar>[] = [
    [
        pattern`(?:earlier )?today |tonight |this ${TIME_OF_DAY} |just now |(?:(?:half )?an|a few|few|${COUNT}) (?:hour|minute|min)s? ago `,
        (_, now) => ({ ...ago('day', 0, now), label: 'Today' }),
    ],
    [
        pattern`yesterday (?:${TIME_OF_DAY} )?`,
        (_, now) => ({ ...ago('day', 1, now), label: 'Yesterday' }),
    ],
    [pattern`last (?:night|evening) `, (_, now) => upToToday('day', 1, now)],
    [pattern`day before yesterday `, (_, now) => ago('day', 2, now)],
    [pattern`the other day `, (_, now) => upToToday('week', 1, now)],
    [pattern`recently |lately `, (_, now) => ({ ...upToToday('month', 1, now), doubt: 'word' })],
    [pattern`(?:last|past) fortnight `, (_, now) => upToToday('week', 2, now)],
    [
        pattern`${COUNT} (?:years? and a half|and a half years) ago `,
        ([count], now) => ago('month', 12 * numberOf(count) + 6, now),
    ],
    [
        pattern`${COUNT} years? (?:and )?${COUNT} months? ago `,
        ([years, months], now) => ago('month', 12 * numberOf(years) + numberOf(months), now),
    ],
    [pattern`half a year ago `, (_, now) => ago('month', 6, now)],
    [pattern`(?:over|at|on) the weekend `, (_, now) => ago('weekend', 0, now)],
    [pattern`(?:earlier |so far )?this ${UNIT} (?:so far )?`, ([unit], now) => ago(unit, 0, now)],
    [
        pattern`(?:last|previous) ${UNIT} |(?:this )?past (weekend) `,
        ([unit, weekend], now) => ago(unit ?? weekend, 1, now),
    ],
    [pattern`${UNIT} before last `, ([unit], now) => ago(unit, 2, now)],
    [pattern`(?:a )?(?:few|several) ${UNIT} (?:ago|back) `, ([unit], now) => fewAgo(unit, now)],
    [
        pattern`${COUNT} ${UNIT} (?:ago|back) `,
        ([count, unit], now) => ago(unit, numberOf(count), now),
    ],
    [
        pattern`(?:the last|(?:the |this )?past) (week|month|year|decade) `,
        ([unit], now) => upToToday(unit, 1, now),
    ],
    [
        pattern`(?:last|past|previous) (?:few|several|${COUNT}) ${UNIT} `,
        ([count = '5', unit], now) => upToToday(unit, numberOf(count), now),
    ],
    [pattern`(?:last|past) 24 hours `, (_, now) => upToToday('day', 1, now)],
    [
        pattern`older than ${COUNT} ${UNIT} `,
        ([count, unit], now) => olderThan(unit, numberOf(count), now),
    ],
    [
        pattern`(?:more than|over) ${COUNT} ${UNIT} ago `,
        ([count, unit], now) => olderThan(unit, numberOf(count), now),
    ],
    [
        pattern`(?:today|this day) ${YEARS_BACK} |${YEARS_BACK} today `,
        ([before, after], now) => anniversary(numberOf(before ?? after), 0, now),
    ],
    [
        pattern`this time ${YEARS_BACK} `,
        ([count], now) => anniversary(numberOf(count), ABOUT_DAYS, now),
    ],
    [pattern`on this day `, (_, now) => onThisDay(now)],
    [
        pattern`(?:last|(?:this )?past) ${WEEKDAY} (?:${TIME_OF_DAY} )?`,
        ([name], now) => weekday(name, 1, now),
    ],
    [pattern`this ${WEEKDAY} `, ([name], now) => weekday(name, 0, now)],
    [
        pattern`${WEEKDAY} (?:${TIME_OF_DAY} )?`,
        ([name], now) => ({ ...weekday(name, 0, now), doubt: 'word' }),
    ],
    [
        pattern`${WEEKDAY} (?:of )?last week `,
        ([name = ''], { today }) => {
            const { from } = unitAgo('week', 1, today);
            return periodOf(daysFrom(daysAfter(from, WEEKDAYS.indexOf(name)), 1));
        },
    ],
];
