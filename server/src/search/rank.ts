import { type Reading, SEARCH_LIMIT, type SearchResult, type Tile, TileFlag } from '@gallery/api';
import { anyOf, type Database } from '../platform/database';
import { arrange, type Judged } from './arrange';
import type { Candidate, ReadCandidates } from './candidates';
import type { Mirror } from './mirror/mirror';
import { judge, type PictureQuery, type Verdict } from './picture-query';
import { unpackFrames } from './stored';
import { holds, needleOf } from './tokens';
import { findWords, type WordMatch } from './word-matches';

/** The eight-bit scan is a little off, so its best 240 are taken to hold the true best 200. */
const CANDIDATES = 240;

/** Faces are better evidence of people than the picture model is. */
const PEOPLE = /^(any |other )?(people|persons?|humans?|faces?|anyone|anybody|tourists)$/i;

export interface Searcher {
    db: Database;
    mirror: Mirror;
    readCandidates: ReadCandidates;
}

export interface Ranking {
    userId: string;
    reading: Pick<Reading, 'subject' | 'phrases' | 'without'>;
    /** Both are unset when there is no model. */
    model?: string;
    pictures?: PictureQuery;
    /** Whether the subject's words are looked for in texts. */
    usesWords: boolean;
    closest: boolean;
    /** Found before, outside the mask. */
    extra?: WordMatch[];
}

export type Ranked = Pick<SearchResult, 'assets' | 'isLimited' | 'hasCloser'>;

function verdictsOf(
    query: PictureQuery | undefined,
    rows: Candidate[],
    searched: number
): Map<string, Verdict> {
    if (!query) return new Map();
    const indexed = rows.filter((row) => row.frames !== null);
    const verdicts = judge(
        query,
        indexed.map((row) => unpackFrames(row.frames as Uint8Array)),
        searched
    );
    return new Map(indexed.map((row, at) => [row.id, verdicts[at] as Verdict]));
}

async function withFaces(db: Database, ids: string[]): Promise<Set<string>> {
    const rows = await db.read
        .selectFrom('faces')
        .select('assetId')
        .where('assetId', 'in', anyOf(ids))
        .execute();
    return new Set(rows.map((row) => row.assetId));
}

/** Ranks the assets in `mask` by what they show and by their words. */
export async function rank(
    { db, mirror, readCandidates }: Searcher,
    ranking: Ranking,
    mask: Uint8Array
): Promise<Ranked> {
    const { userId, reading, pictures, closest } = ranking;
    const { shelf } = mirror;
    const wanted = reading.without.length > 0 ? 2 * CANDIDATES : CANDIDATES;
    const near = pictures
        ? await shelf.matrix.nearest(pictures.vector, mask, wanted)
        : { slots: [], searched: 0 };
    const needle = ranking.usesWords ? needleOf(reading.subject, reading.phrases) : needleOf('');
    const words = await findWords(db.read, mirror, {
        userId,
        needle,
        sources: ['description', 'album', 'fileName', 'text', 'camera'],
        mask,
        preferred: new Set(near.slots),
    });
    words.push(...(ranking.extra ?? []));

    const nearIds = near.slots.map((slot) => shelf.idAt(slot));
    const ids = [...new Set([...nearIds, ...words.map(({ id }) => id)])];
    const rows = await readCandidates(userId, ids, ranking.model);
    const tiles = new Map<string, Tile>(rows.map((row) => [row.id, row]));
    const verdicts = verdictsOf(pictures, rows, near.searched);
    const peopled = reading.without.some((words) => PEOPLE.test(words))
        ? await withFaces(db, ids)
        : undefined;
    const unwanted = reading.without.map((words) => needleOf(words));

    function hitOf(id: string, why: Judged['why'], snippet?: string): Judged[] {
        const tile = tiles.get(id);
        if (!tile) return [];
        const verdict = verdicts.get(id);
        const isUnwanted =
            verdict?.isUnwanted ||
            peopled?.has(id) ||
            unwanted.some((each) => holds(snippet ?? '', each));
        const isWeak = isUnwanted || (why === 'picture' && !verdict?.isMatch);
        const { takenAtMs, flags, color, ratio, durationSec, city } = tile;
        const hasMoment = flags & TileFlag.video && (why === 'picture' || verdict?.isMatch);
        return [
            {
                id,
                takenAtMs,
                flags,
                color,
                ratio,
                durationSec,
                city,
                why: isWeak ? 'closest' : why,
                snippet: isWeak ? undefined : snippet,
                momentSec: hasMoment ? verdict?.second : undefined,
                cosine: verdict?.cosine,
            },
        ];
    }

    const hits = [
        ...words.flatMap(({ id, why, snippet }) => hitOf(id, why, snippet)),
        ...nearIds.flatMap((id) => hitOf(id, 'picture')),
    ];
    const namesCamera = needle.words.length > 1 && words.some(({ why }) => why === 'camera');
    const shown = closest ? hits : hits.filter(({ why }) => why !== 'closest');
    const { assets, isLimited } = arrange(shown, namesCamera || needle.phrases.length > 0);
    const hasRoom = !closest && assets.length < SEARCH_LIMIT;
    return { assets, isLimited, hasCloser: hasRoom && rows.length > assets.length };
}
