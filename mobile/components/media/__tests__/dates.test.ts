import fc from 'fast-check';
import {
    dayHeading,
    durationLabel,
    longPeriodName,
    periodName,
    placesLabel,
} from '../model/labels';
import { monthAfter, weeksOf } from '../model/month';
import { readTypedDate } from '../model/typed-date';
import { SEEDED } from './lists';

const habits = { today: '2027-01-06', isMonthFirst: false };

describe('a typed date', () => {
    it.each([
        ['2019', '2019'],
        ['mar 2019', '2019-03'],
        ['3/2019', '2019-03'],
        ['2019-03', '2019-03'],
        ['5th of March', '2026-03-05'],
        ['Sept 5, 2019', '2019-09-05'],
        ['5.3.19', '2019-03-05'],
        ['5 mar 62', '1962-03-05'],
        ['3/25/2019', '2019-03-25'],
        ['29 feb', '2024-02-29'],
        ['december', '2026-12'],
        ['29 feb 2023', undefined],
        ['13/13/2020', undefined],
        ['ma 2019', undefined],
        ['beach', undefined],
        ['5', undefined],
        ['', undefined],
    ])('%s is %s', (text, period) => expect(readTypedDate(text, habits)).toBe(period));

    it('follows the order of the device', () =>
        expect(readTypedDate('5/3/2019', { ...habits, isMonthFirst: true })).toBe('2019-05-03'));

    it('reads back every day as the app writes it', () => {
        const anyDate = fc.date({
            min: new Date('1850'),
            max: new Date('2100'),
            noInvalidDate: true,
        });
        const check = (date: Date) => {
            const day = date.toISOString().slice(0, 10);
            const texts = [day, periodName(day), longPeriodName(day)];
            return texts.every((text) => readTypedDate(text, habits) === day);
        };
        fc.assert(fc.property(anyDate, check), SEEDED);
    });

    it('is never thrown by other text', () => {
        const anyText = fc.oneof(
            fc.string(),
            fc.array(fc.maxSafeNat()).map((parts) => parts.join('/'))
        );
        const check = (text: string) =>
            /^(\d{4}(-\d\d){0,2})?$/.test(readTypedDate(text, habits) ?? '');
        fc.assert(fc.property(anyText, check), SEEDED);
    });
});

it('heads a day by the viewer’s calendar, and never as tomorrow', () => {
    const headings = ['2024-03-02', '2024-03-01', '2024-02-29', '2024-02-28'].map((day) =>
        dayHeading(day, '2024-03-01')
    );
    expect(headings).toEqual(['Sat 2 March', 'Today', 'Yesterday', 'Wed 28 February']);
});

it('names places and durations briefly', () => {
    expect(placesLabel(['Sintra', null, 'Lisbon', 'Lisbon'])).toBe('Lisbon & Sintra');
    expect(placesLabel(['Lisbon', 'Sintra', 'Porto'])).toBe('Lisbon & 2 more');
    expect([0.2, 59.6, 3725].map(durationLabel)).toEqual(['0:01', '1:00', '1:02:05']);
});

it('turns a calendar to months that have photos', () => {
    const days = ['2024-03-05', '2023-11-01', '2019-07-07'];
    expect(weeksOf('2024-03', 1)[0]?.slice(3, 5)).toEqual(['2024-02-29', '2024-03-01']);
    expect([-1, -12, 1].map((months) => monthAfter('2024-03', months, days))).toEqual([
        '2023-11',
        '2019-07',
        undefined,
    ]);
    expect(monthAfter('2023-11', 12, days)).toBe('2024-03');
});
