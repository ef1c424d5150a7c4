import { useEffect, useState } from 'react';
import { type Sample, timeLeft, withSample } from '../utils/time-left';

/** Watches an amount fall. Undefined until there is a pace to go by. */
export function useTimeLeft(left: number): string | undefined {
    const [samples, setSamples] = useState<Sample[]>([]);
    useEffect(() => setSamples((known) => withSample(known, { atMs: Date.now(), left })), [left]);
    return left > 0 ? timeLeft(samples) : undefined;
}
