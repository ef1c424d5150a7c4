import { dateFields, dateForm, shiftForm } from '../utils/date-form';

test.each([
    ['5 March 2024', '14:05', '2024-03-05T14:05:00'],
    ['2024-03-05', ' 9.05.30 ', '2024-03-05T09:05:30'],
    ['mar 1962', '12:30 AM', '1962-03-01T00:30:00'],
    ['1962', '2 p.m.', '1962-01-01T14:00:00'],
    ['30 February 2024', '14:05', undefined],
    ['5 March 2024', '24:00', undefined],
    ['5 March 2024', '13 pm', undefined],
    ['', '', undefined],
])('%s at %s is %s', (day, time, expected) => {
    expect(dateForm.safeParse({ day, time }).data).toBe(expected);
});

test('saving the form untouched changes nothing', () => {
    expect(dateForm.parse(dateFields('1999-12-31T23:59:58'))).toBe('1999-12-31T23:59:58');
});

test('a shift is a whole, positive amount', () => {
    const seconds = (days, hours, minutes) => shiftForm.safeParse({ days, hours, minutes }).data;
    expect(seconds('1', '', '30')).toBe(88_200);
    expect([seconds('', '', ''), seconds('-1', '', ''), seconds('', '1.5', '')]).toEqual([
        undefined,
        undefined,
        undefined,
    ]);
});
