import { type Chip, MAX_CHIPS, type SearchRequest, type Source, withoutSource } from '@gallery/api';

/** All that the user has asked for. */
export type Query = Omit<SearchRequest, 'today' | 'offset'>;

export const BLANK: Query = { text: '', chips: [], plain: [], closest: false };

export const isBlank = ({ text, chips, like }: Query): boolean =>
    text.trim() === '' && chips.length === 0 && !like;

/** A new question gets the cut-off again. */
const changed = (query: Query, change: Partial<Query>): Query => ({
    ...query,
    ...change,
    closest: false,
});

export const withText = (query: Query, text: string): Query =>
    changed(query, {
        text,
        plain: query.plain.filter((words) => text.toLowerCase().includes(words.toLowerCase())),
    });

const meaningOf = ({ label, negated, type }: Chip): string => `${type} ${label} ${negated}`;

/** Tells apart the chips of one reading. */
export const chipKey = (chip: Chip): string => `${meaningOf(chip)} ${chip.source?.start}`;

/** Where the words that an earlier answer points at stand in the text as it is now, if they still do. */
export function carriedOver(source: Source, earlier: string, text: string): Source | undefined {
    if (earlier === text) return source;
    const said = earlier.slice(source.start, source.end);
    const start = text.indexOf(said);
    return start < 0 ? undefined : { ...source, start, end: start + said.length };
}

export function withoutWords(query: Query, source?: Source): Query {
    if (!source) return query;
    const rest = `${query.text.slice(0, source.start)} ${query.text.slice(source.end)}`;
    return withText(query, rest.replace(/\s+/g, ' ').replace(/^[\s,]+|[\s,]+$| (?=,)/g, ''));
}

/** A chip that the sentence said takes its words with it. */
export function withoutChip(query: Query, chip: Chip): Query {
    if (chip.source) return withoutWords(query, chip.source);
    return changed(query, {
        chips: query.chips.filter((each) => meaningOf(each) !== meaningOf(chip)),
    });
}

export function withChip(query: Query, chip: Chip, replaced?: Chip): Query {
    const added = withoutSource(chip);
    const rest = withoutChip(replaced ? withoutChip(query, replaced) : query, added);
    return changed(rest, { chips: [...rest.chips, added].slice(-MAX_CHIPS) });
}

export const withPlain = (query: Query, words: string): Query =>
    changed(query, { plain: [...query.plain, words].slice(-MAX_CHIPS) });

export const withoutPlain = (query: Query, words: string): Query =>
    changed(query, { plain: query.plain.filter((each) => each !== words) });

export const withoutLike = (query: Query): Query => changed(query, { like: undefined });
