import type { Reading } from '@gallery/api';
import type { CutOff } from '../models/catalogue';
import { isDescription } from '../models/phrasing';
import type { ReadyModel } from '../models/search-model';
import { dot, type Term, toUnitLength, weightedSum } from '../models/vectors';
import { leastToMatch, standardiser } from './cut-off';
import { type Frame, rotated } from './frames';

/** How far the ranking leans away from what is unwanted, so that not all candidates are dropped. */
const AVERSION = 0.3;
const MOST_UNWANTED = 5;

/** What the pictures should show. Its vectors are rotated, as those of frames are. */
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

/** With `like`, those rotated vectors rank the results, and the subject only cuts them off. */
export async function pictureQueryOf(
    model: ReadyModel,
    { subject, without }: Pick<Reading, 'subject' | 'without'>,
    like?: Float32Array[]
): Promise<PictureQuery> {
    const [wanted, ...others] = await Promise.all([
        subject === '' ? undefined : model.embedText(subject),
        ...without.slice(0, MOST_UNWANTED).map(model.embedText),
    ]);
    const contrast = wanted && rotated(wanted.contrast);
    // "Kitchen without food" must not lose every kitchen for what the two words share.
    const unwanted = others
        .map((other) => rotated(other.contrast))
        .map((other) =>
            contrast
                ? weightedSum([
                      [1, other],
                      [-dot(other, contrast), contrast],
                  ])
                : other
        );
    const toward = like ?? (wanted ? [rotated(wanted.vector)] : []);
    const terms = [
        ...toward.map((vector): Term => [1 / toward.length, vector]),
        ...unwanted.map((vector): Term => [-AVERSION, vector]),
    ];
    return {
        vector: toUnitLength(weightedSum(terms)),
        contrast,
        unwanted,
        isDescription: isDescription(subject),
        rule: model.cutOff,
    };
}

/** Judges each asset by its nearest frame. One with no frames has no verdict. */
export function judge(
    query: PictureQuery,
    assets: Frame[][],
    searched: number
): (Verdict | undefined)[] {
    const { vector, contrast, unwanted, rule, isDescription } = query;
    const nearest = assets.map(
        (frames) =>
            frames
                .map((frame) => ({ frame, cosine: dot(vector, frame.vector) }))
                .sort((a, b) => b.cosine - a.cosine)[0]
    );
    const standardise = standardiser(nearest.flatMap((each) => each?.frame ?? []));
    const zOf = (text: Float32Array, { vector, mean, deviation }: Frame): number =>
        standardise({ excess: dot(text, vector) - mean, deviation });
    const zs = nearest.map((each) => (each && contrast ? zOf(contrast, each.frame) : -Infinity));
    const least = leastToMatch(zs, rule, { searched, isDescription });
    return nearest.map(
        (each, at) =>
            each && {
                cosine: each.cosine,
                second: each.frame.second,
                isMatch: !contrast || (zs[at] as number) >= least,
                isUnwanted: unwanted.some((text) => zOf(text, each.frame) > rule.unwanted),
            }
    );
}
