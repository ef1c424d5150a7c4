import {
    type AssetFilter,
    type Chip,
    conflict,
    dayText,
    deviceWallClockMs,
    filterOfChips,
    newestFirst,
    notFound,
    type Reading,
    SEARCH_LIMIT,
    type SearchRequest,
    type SearchResult,
} from '@gallery/api';
import type { ReadyModel } from '../models/search-model';
import { readSentence } from '../sentences/read';
import { listTiles } from '../timeline/queries';

import { countOf, maskOf } from './mirror/mask';
import { pictureQueryOf } from './picture-query';
import { type Ranking, rank, type Searcher } from './rank';
import { needleOf } from './tokens';
import { findWords, type WordMatch } from './word-matches';

interface Search extends Searcher {
    userId: string;
    request: SearchRequest;
    reading: Reading;
    maskFor(chips: Chip[]): Promise<Uint8Array>;
}

/** The model, if it is there or about to be. Filters alone never wait for it. */
export type GetModel = () => Promise<ReadyModel | undefined>;

async function droppableChips(
    { reading, maskFor }: Search,
    hasResults: (mask: Uint8Array) => Promise<boolean>
): Promise<number[]> {
    const helpful: number[] = [];
    for (const index of reading.chips.keys()) {
        if (await hasResults(await maskFor(reading.chips.toSpliced(index, 1)))) helpful.push(index);
    }
    return helpful;
}

/** "Lisbon 2019" reads as two chips, and may yet be an album's title, word for word. */
async function findAsTyped(search: Search): Promise<WordMatch[]> {
    const { db, mirror, userId, request, reading } = search;
    if (reading.chips.every((chip) => !chip.source) && reading.without.length === 0) return [];
    let mask: Promise<Uint8Array> | undefined;
    return findWords(db.read, mirror, {
        userId,
        needle: needleOf(request.text, [request.text]),
        sources: ['description', 'album', 'fileName'],
        mask() {
            mask ??= search.maskFor(request.chips);
            return mask;
        },
        preferred: [],
    });
}

async function vectorsLike(
    { mirror: { shelf }, readTiles, userId }: Search,
    id: string,
    model?: ReadyModel
): Promise<Float32Array[]> {
    if ((await readTiles(userId, [id])).length === 0) throw notFound('Photo');
    if (!model) throw conflict('Finding similar photos needs the search model');
    const frames = shelf.matrix.framesOf([shelf.ids.find(id)]).flat();
    if (frames.length === 0) throw conflict('This photo is not indexed yet');
    return frames.map(({ vector }) => vector.slice());
}

async function listByDate(search: Search, total: number): Promise<SearchResult> {
    const {
        db,
        userId,
        reading,
        request: { offset },
    } = search;
    const page = { filter: reading.filter, offset, limit: SEARCH_LIMIT };
    const tiles = offset < total ? await listTiles(db, userId, page) : [];
    return {
        assets: tiles.map((tile) => ({ ...tile, why: 'filters' })),
        reading,
        isDated: true,
        total,
        nextOffset: offset + SEARCH_LIMIT < total ? offset + SEARCH_LIMIT : null,
        isLimited: false,
        hasCloser: false,
        droppable: total > 0 ? [] : await droppableChips(search, async (mask) => mask.includes(1)),
        isWordsOnly: false,
    };
}

async function listByRank(
    search: Search,
    model: ReadyModel | undefined,
    mask: Uint8Array
): Promise<SearchResult> {
    const {
        userId,
        reading,
        request: { like, closest, order },
    } = search;
    const vectors = like === undefined ? undefined : await vectorsLike(search, like, model);
    const ranking: Ranking = {
        userId,
        reading,
        closest,
        pictures: model && (await pictureQueryOf(model, reading, vectors)),
        usesWords: !like,
    };
    const asTyped = like ? [] : await findAsTyped(search);
    const ranked = await rank(search, { ...ranking, asTyped }, mask);
    const hasResults = async (wider: Uint8Array): Promise<boolean> =>
        (await rank(search, ranking, wider)).assets.length > 0;
    if (order === 'date') ranked.assets.sort(newestFirst);
    return {
        ...ranked,
        reading,
        isDated: false,
        total: ranked.assets.length,
        nextOffset: null,
        droppable: ranked.assets.length > 0 ? [] : await droppableChips(search, hasResults),
        isWordsOnly: !model,
    };
}

export async function find(
    searcher: Searcher,
    getModel: GetModel,
    userId: string,
    request: SearchRequest
): Promise<SearchResult> {
    const { db, mirror } = searcher;
    const { like, today = dayText(deviceWallClockMs(new Date())) } = request;
    const reading = await readSentence(db, userId, request);
    const isDated = !like && reading.subject === '' && reading.without.length === 0;
    const model = isDated ? undefined : await getModel();
    await mirror.refresh(model?.name);

    async function maskWith(filter: AssetFilter): Promise<Uint8Array> {
        const mask = await maskOf(mirror, userId, filter);
        if (like) mask[mirror.shelf.ids.find(like)] = 0;
        return mask;
    }
    const maskFor = (chips: Chip[]) => maskWith(filterOfChips(chips, today));
    const search: Search = { ...searcher, userId, request, reading, maskFor };
    const mask = await maskWith(reading.filter);
    if (!isDated) return listByRank(search, model, mask);
    const total = countOf(mask);
    const isTitle = total === 0 && (await findAsTyped(search)).length > 0;
    return isTitle
        ? { ...(await listByRank(search, undefined, mask)), isWordsOnly: false }
        : listByDate(search, total);
}
