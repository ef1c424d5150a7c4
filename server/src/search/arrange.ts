import { type MatchReason, newestFirst, SEARCH_LIMIT, type SearchHit } from '@gallery/api';

export interface Judged extends SearchHit {
    /** To the query's vector. Unset for an asset that is not indexed. */
    cosine?: number;
}

/** Places kept for text in pictures, when photos of the thing would fill them all. */
const PLACES_FOR_TEXT = 30;

/** What the user wrote comes first. "Apple" is a fruit before it is on a receipt or a camera. */
const USUAL: MatchReason[] = [
    'description',
    'album',
    'fileName',
    'picture',
    'text',
    'camera',
    'closest',
];

/** Quotes, or a name such as "iPhone 15", ask for the very words. */
const WORDS_FIRST: MatchReason[] = [
    'description',
    'album',
    'fileName',
    'text',
    'camera',
    'picture',
    'closest',
];

/** Puts the hits in order, each asset under its strongest reason, and applies the limit. */
export function arrange(
    hits: Judged[],
    areWordsFirst: boolean
): { assets: SearchHit[]; isLimited: boolean } {
    const order = areWordsFirst ? WORDS_FIRST : USUAL;
    const sorted = hits.toSorted(
        (a, b) =>
            order.indexOf(a.why) - order.indexOf(b.why) ||
            (b.cosine ?? -2) - (a.cosine ?? -2) ||
            newestFirst(a, b)
    );
    const strongest = new Map<string, Judged>();
    for (const hit of sorted) if (!strongest.has(hit.id)) strongest.set(hit.id, hit);
    const all = [...strongest.values()];
    const pictures = all.filter(({ why }) => why === 'picture');
    const texts = areWordsFirst ? [] : all.filter(({ why }) => why === 'text');
    const room = SEARCH_LIMIT - Math.min(texts.length, PLACES_FOR_TEXT);
    const start = all.indexOf(pictures[0] as Judged);
    const crowdedOut = new Set(pictures.slice(Math.max(0, room - start)));
    const assets = all.filter((hit) => !crowdedOut.has(hit)).slice(0, SEARCH_LIMIT);
    for (const hit of assets) hit.cosine = undefined;
    return { assets, isLimited: all.length > assets.length };
}
