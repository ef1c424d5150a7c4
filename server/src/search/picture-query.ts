import type { Reading } from '@gallery/api';
import type { CutOff } from '../models/catalogue';
import { isDescription } from '../models/phrasing';
import type { ReadyModel } from '../models/search-model';
import { dot, toUnitLength, weightedSum } from '../models/vectors';
import { leastToMatch, type Score, standardiser } from './cut-off';
import { STORED_SCALE, type StoredFrame } from './stored';

/** How far the ranking leans away from what is unwanted, so that the candidates are not all dropped. */
const AVERSION = 0.3;
const MOST_UNWANTED = 5;

/** What the pictures should show. */
export interface PictureQuery {
    /** Results are ranked by their cosine to this. */
    vector: Float32Array;
    /** Unset when no words name a subject, and then there is no cut-off. */
    contrast?: Float32Array;
    unwanted: Float32Array[];
    isDescription: boolean;
    rule: CutOff;
}

export interface Verdict {
    cosine: number;
    /** Of the frame that is nearest. */
    second: number;
    isMatch: boolean;
    isUnwanted: boolean;
}

export async function pictureQueryOf(
    model: ReadyModel,
    { subject, without }: Pick<Reading, 'subject' | 'without'>,
    like?: StoredFrame[]
): Promise<PictureQuery> {
    const [wanted, ...others] = await Promise.all([
        subject === '' ? undefined : model.embedText(subject),
        ...without.slice(0, MOST_UNWANTED).map(model.embedText),
    ]);
    // "Kitchen without food" must not lose every kitchen for what the two words share.
    const unwanted = others.map(({ contrast }) =>
        wanted
            ? weightedSum([
                  [1, contrast],
                  [-dot(contrast, wanted.contrast), wanted.contrast],
              ])
            : contrast
    );
    const toward: Parameters<typeof weightedSum>[0] =
        like?.map(({ vector }) => [1 / STORED_SCALE / like.length, vector]) ??
        (wanted ? [[1, wanted.vector]] : []);
    const away = unwanted.map((vector): [number, Float32Array] => [-AVERSION, vector]);
    return {
        vector: toUnitLength(weightedSum([...toward, ...away])),
        contrast: wanted?.contrast,
        unwanted,
        isDescription: isDescription(subject),
        rule: model.cutOff,
    };
}

const scoreOf = (text: Float32Array, { vector, mean, deviation }: StoredFrame): Score => ({
    excess: dot(text, vector) / STORED_SCALE - mean,
    deviation,
});

/** Judges each asset by its nearest frame, from the true vectors. `searched` counts frames. */
export function judge(query: PictureQuery, assets: StoredFrame[][], searched: number): Verdict[] {
    const { vector, contrast, unwanted, rule, isDescription } = query;
    const nearest = assets.map((frames) =>
        frames
            .map((frame) => ({ frame, cosine: dot(vector, frame.vector) / STORED_SCALE }))
            .reduce((best, each) => (each.cosine > best.cosine ? each : best))
    );
    const zOf = standardiser(nearest.map(({ frame }) => frame));
    const zs = contrast ? nearest.map(({ frame }) => zOf(scoreOf(contrast, frame))) : [];
    const least = leastToMatch(zs, rule, { searched, isDescription });
    return nearest.map(({ frame, cosine }, at) => ({
        cosine,
        second: frame.second,
        isMatch: !contrast || (zs[at] as number) >= least,
        isUnwanted: unwanted.some((text) => zOf(scoreOf(text, frame)) > rule.unwanted),
    }));
}
