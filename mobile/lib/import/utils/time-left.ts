export interface Sample {
    atMs: number;
    left: number;
}

/** Long enough to smooth over one large video, and short enough to follow a change of pace. */
const WINDOW_MS = 45_000;
const LEAST_MS = 3000;

/** When more work arrives, the pace so far says nothing about the end. */
export function withSample(samples: Sample[], sample: Sample): Sample[] {
    if (sample.left > (samples.at(-1)?.left ?? 0)) return [sample];
    return [...samples.filter(({ atMs }) => sample.atMs - atMs < WINDOW_MS), sample];
}

export function timeLeft(samples: Sample[]): string | undefined {
    const [first, last] = [samples[0], samples.at(-1)];
    if (!first || !last || last.atMs - first.atMs < LEAST_MS || first.left === last.left)
        return undefined;
    const minutes = Math.round(
        (last.left * (last.atMs - first.atMs)) / (first.left - last.left) / 60_000
    );
    if (minutes < 1) return 'Under a minute left';
    return minutes < 90
        ? `About ${minutes} min left`
        : `About ${Math.round(minutes / 60)} hours left`;
}
