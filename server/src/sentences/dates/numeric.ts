import {
    type Calendar,
    dayLabel,
    monthsFrom,
    oneDay,
    type Period,
    periodOf,
    yearOf,
} from './calendar';
import { daysOfMonth, everyYear } from './occasions';
import { fullYear, pattern, type Rule, YEAR } from './phrase';

const DECADES = 'twenties thirties forties fifties sixties seventies eighties nineties'.split(' ');

const years = (first: number, count = 1): Period => periodOf(monthsFrom(first, 1, 12 * count));

const decade = (first: number): Period => ({ ...years(first, 10), label: `The ${first}s` });

function day(year: number, month?: string, date?: string): Period | undefined {
    const span = oneDay(year, Number(month), Number(date));
    return span && periodOf(span, dayLabel(span.from));
}

function month(year?: string, number?: string): Period | undefined {
    const isReal = Number(number) >= 1 && Number(number) <= 12;
    return isReal ? periodOf(monthsFrom(Number(year), Number(number), 1)) : undefined;
}

function eachYear(calendar: Calendar, month?: string, date?: string): Period | undefined {
    const occasion = daysOfMonth(Number(month), Number(date));
    return occasion && everyYear(occasion, calendar);
}

/** 5/3 is March in London and May in Boston. Where both can be meant, both are searched. */
function eitherOrder(dayFirst?: Period, monthFirst?: Period): Period | undefined {
    if (!dayFirst || !monthFirst || dayFirst.label === monthFirst.label)
        return dayFirst ?? monthFirst;
    return {
        label: `${dayFirst.label.replace(/ \d{4}$/, '')} or ${monthFirst.label}`,
        ranges: [...dayFirst.ranges, ...monthFirst.ranges],
        recurs: dayFirst.recurs,
    };
}

const doubted = (period?: Period): Period | undefined => period && { ...period, doubt: 'word' };

/** Dates that are written in figures. */
export const NUMERIC: Rule<Period, Calendar>[] = [
    [pattern`${YEAR} `, ([year]) => ({ ...years(Number(year)), doubt: 'number' })],
    [pattern`year ${YEAR} `, ([year]) => years(Number(year))],
    [
        pattern`('\d\d) `,
        ([digits = ''], { today }) => doubted(years(fullYear(digits, yearOf(today)))),
    ],
    [pattern`(1[89]\d0|20\d0)s `, ([first]) => decade(Number(first))],
    [
        pattern`'?(\d0)s `,
        ([digits = ''], { today }) => doubted(decade(fullYear(digits, yearOf(today)))),
    ],
    [
        pattern`(${DECADES.join('|')}) `,
        ([name = '']) => doubted(decade(1920 + 10 * DECADES.indexOf(name))),
    ],
    [
        pattern`q([1-4]) (?:of )?${YEAR} `,
        ([quarter, year]) => periodOf(monthsFrom(Number(year), 3 * Number(quarter) - 2, 3)),
    ],
    [
        pattern`${YEAR}[-/.:](\d\d?)[-/.:](\d\d?)(?:t[\d:.z-]+)? `,
        ([year, number, date]) => day(Number(year), number, date),
    ],
    [
        pattern`${YEAR}(\d\d)(\d\d) `,
        ([year, number, date]) => doubted(day(Number(year), number, date)),
    ],
    [pattern`${YEAR}[-/.](\d\d?) `, ([year, number]) => month(year, number)],
    [pattern`(\d\d?)[-/.]${YEAR} `, ([number, year]) => month(year, number)],
    [
        pattern`${YEAR}[-/](\d\d) `,
        ([year, digits]) => {
            const count = Number(digits) - (Number(year) % 100) + 1;
            return count > 1 ? years(Number(year), count) : undefined;
        },
    ],
    [
        pattern`(\d\d?)([-/.])(\d\d?)\2(19\d\d|20\d\d|\d\d) `,
        ([first, mark, second, digits = ''], { today }) => {
            const year = fullYear(digits, yearOf(today));
            const [dayFirst, monthFirst] = [day(year, second, first), day(year, first, second)];
            // Those who write dots put the day first.
            return mark === '.' ? (dayFirst ?? monthFirst) : eitherOrder(dayFirst, monthFirst);
        },
    ],
    [
        pattern`(?!24/7)(\d\d?)/(\d\d?) `,
        ([first, second], calendar) =>
            doubted(
                eitherOrder(eachYear(calendar, second, first), eachYear(calendar, first, second))
            ),
    ],
];
