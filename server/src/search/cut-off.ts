import type { CutOff } from '../models/catalogue';

/** How a picture scored for a text, beside how it scores for everyday words. */
export interface Score {
    /** Over the picture's mean for those words. */
    excess: number;
    deviation: number;
}

const BEST_FEW = 3;

const mean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0) / values.length;

/**
 * Gives the function from a score to its z. One picture's deviation is a noisy measure, so it is
 * drawn halfway to that of all the candidates.
 */
export function standardiser(candidates: Pick<Score, 'deviation'>[]): (score: Score) => number {
    const usual = mean(candidates.map(({ deviation }) => deviation));
    return ({ excess, deviation }) => excess / (Math.sqrt(deviation * usual) || 1);
}

/** The least z of a match, or Infinity when even the best could be chance. */
export function leastToMatch(
    zs: number[],
    rule: CutOff,
    { searched, isDescription }: { searched: number; isDescription: boolean }
): number {
    const leniency = isDescription ? rule.leniency : 1;
    // The more photos are searched, the higher one of them scores by chance.
    const byChance = rule.gateBase + rule.gateGrowth * Math.log(Math.max(searched, 1));
    const gate = Math.min(byChance, rule.gateCap);
    const best = zs
        .filter((z) => z >= leniency * gate)
        .sort((a, b) => b - a)
        .slice(0, BEST_FEW);
    if (best.length === 0) return Infinity;
    return leniency * Math.max(rule.shareOfBest * mean(best), Math.min(rule.floor, gate));
}
