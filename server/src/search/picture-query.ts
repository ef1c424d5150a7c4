import type { Reading } from '@gallery/api';
import type { CutOff } from '../models/catalogue';
import { isDescription } from '../models/phrasing';
import type { ReadyModel } from '../models/search-model';
import { dot, type Term, toUnitLength, weightedSum } from '../models/vectors';
import { leastToMatch, standardiser } from './cut-off';
import { rotated } from './frames';
import type { Likeness, Vectors } from './vectors';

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

/** Judges each slot by its nearest frame. One with no frames has no verdict. */
export async function judge(
    { vector, contrast, unwanted, rule, isDescription }: PictureQuery,
    vectors: Vectors,
    slots: number[],
    searched: number
): Promise<(Verdict | undefined)[]> {
    const frames = await vectors.compare(slots, [vector, contrast ?? vector, ...unwanted]);
    const standardise = standardiser(frames.filter((frame) => frame !== undefined));
    const zOf = ({ cosines, mean, deviation }: Likeness, text: number): number =>
        standardise({ excess: (cosines[text] as number) - mean, deviation });
    const zs = frames.map((frame) => (frame && contrast ? zOf(frame, 1) : -Infinity));
    const least = leastToMatch(zs, rule, { searched, isDescription });
    return frames.map(
        (frame, at) =>
            frame && {
                cosine: frame.cosines[0] as number,
                second: frame.second,
                isMatch: !contrast || (zs[at] as number) >= least,
                isUnwanted: unwanted.some((_, text) => zOf(frame, 2 + text) > rule.unwanted),
            }
    );
}
