import { BLANK, carriedOver, withoutWords } from '../utils/query';

test('a chip of an answer that is overtaken cuts its own words, and brings no others back', () => {
    const source = { words: 'videos', start: 8, end: 14 };
    const cutFrom = (text) =>
        withoutWords({ ...BLANK, text }, carriedOver(source, 'Ben dog videos', text)).text;
    expect(cutFrom('dog videos 2019')).toBe('dog 2019');
    expect(cutFrom('Ben dog on a sofa')).toBe('Ben dog on a sofa');
});
