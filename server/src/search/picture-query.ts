import type { Reading } from '@gallery/api';
import type { CutOff } from '../models/catalogue';
import { isDescription, partsOf } from '../models/phrasing';
import type { ReadyModel } from '../models/search-model';
import { dot, type Term, toUnitLength, weightedSum } from '../models/vectors';
import { leastToMatch, standardiser } from './cut-off';
import { rotated } from './frames';
import type { Likeness, Vectors } from './vectors';

/** How far the ranking leans away from what is unwanted, so that not all candidates are dropped. */
const AVERSION = 0.3;
const MOST_UNWANTED = 5;

/** How much the part that a picture shows least counts in its rank. 0.5 and 1 score alike. */
const WEAKEST_PART = 0.5;

/** What the pictures should show. Its vectors are rotated, as those of frames are. */
export interface PictureQuery {
    /** Results are ranked by their cosine to this. */
    vector: Float32Array;
    /** Unset when no words name a subject, and then there is no cut-off. */
    contrast?: Float32Array;
    /** Models let a good dog make up for no snow, so each part of "dog in snow" is asked too. */
    parts: Float32Array[];
    unwanted: Float32Array[];
    isDescription: boolean;
    rule: CutOff;
}

export interface Verdict {
    /** The cosine, with a share of that of the weakest part. */
    score: number;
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
    const [wanted, others, parts] = await Promise.all([
        subject === '' ? undefined : model.embedText(subject),
        Promise.all(without.slice(0, MOST_UNWANTED).map(model.embedText)),
        Promise.all(like ? [] : partsOf(subject).map(model.embedText)),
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
        parts: parts.map((part) => rotated(part.contrast)),
        unwanted,
        isDescription: isDescription(subject),
        rule: model.cutOff,
    };
}

/** Judges each slot by its nearest frame. One with no frames has no verdict. */
export async function judge(
    { vector, contrast, parts, unwanted, rule, isDescription }: PictureQuery,
    vectors: Vectors,
    slots: number[],
    searched: number
): Promise<(Verdict | undefined)[]> {
    const texts = [vector, contrast ?? vector, ...parts, ...unwanted];
    const frames = await vectors.compare(slots, texts);
    const standardise = standardiser(frames.filter((frame) => frame !== undefined));
    const cosineOf = ({ cosines }: Likeness, text: Float32Array): number =>
        cosines[texts.indexOf(text)] as number;
    const zOf = (frame: Likeness, text: Float32Array): number =>
        standardise({ excess: cosineOf(frame, text) - frame.mean, deviation: frame.deviation });
    const shows = (frame: Likeness, text: Float32Array): boolean =>
        zOf(frame, text) > rule.presence;
    const weakestPart = (frame: Likeness): number =>
        parts.length > 0 ? Math.min(...parts.map((part) => cosineOf(frame, part))) : 0;
    const zs = frames.map((frame) => (frame && contrast ? zOf(frame, contrast) : -Infinity));
    const least = leastToMatch(zs, rule, { searched, isDescription });
    return frames.map(
        (frame, at) =>
            frame && {
                score: cosineOf(frame, vector) + WEAKEST_PART * weakestPart(frame),
                second: frame.second,
                isMatch:
                    !contrast ||
                    ((zs[at] as number) >= least && parts.every((part) => shows(frame, part))),
                isUnwanted: unwanted.some((text) => shows(frame, text)),
            }
    );
}
