import { timeLeft, withSample } from '../utils/time-left';

const after = (...pairs) =>
    timeLeft(
        pairs.map(([seconds, left]) => ({ atMs: seconds * 1000, left })).reduce(withSample, [])
    );

test('time left follows the recent pace, and is not guessed without one', () => {
    expect(after([0, 1000], [10, 990])).toBe('About 17 min left');
    expect(after([0, 100], [10, 10])).toBe('Under a minute left');
    expect(after([0, 9000], [60, 1000], [90, 996])).toBe('About 2 hours left');
    expect(after([0, 1000], [1, 990])).toBeUndefined();
    expect(after([0, 1000], [10, 990], [11, 2000])).toBeUndefined();
});
