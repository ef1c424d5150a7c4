import { haptics } from '@/services/haptics';
import { clamp } from '../model/numbers';
import { titlePeriod } from '../model/outline';
import {
    advance,
    type Gear,
    gearAt,
    periodOfStop,
    shareOfStop,
    stopAtShare,
    stopAtTop,
    type Track,
    topOfStop,
} from '../model/scrub';
import type { Point } from '../types';
import type { Grid } from './grid';

export interface Scrub {
    stop: number;
    gear: Gear;
}

export interface Scale {
    track: Track;
    length: number;
    /** A rail is pressed anywhere along it; a handle is picked up where it is. */
    isRail: boolean;
}

export interface Scrubbing {
    /** `point` is on the screen, and `along` is its height within the control. */
    begin(point: Point, along: number): void;
    move(point: Point): void;
    end(): void;
}

interface Finger extends Scrub {
    startX: number;
    y: number;
    /** Where on the screen the track ends, for as long as the handle is under the finger. */
    ends?: [number, number];
    hasMoved: boolean;
}

/** `scale` is asked at each move, since the library may change under the finger. */
export function createScrubbing(
    { moving, sight }: Grid,
    scale: () => Scale,
    onChange: (scrub: Scrub | undefined) => void
): Scrubbing {
    let finger: Finger | undefined;

    function show({ stop, gear, hasMoved }: Finger, isLast: boolean): void {
        const { track, length } = scale();
        onChange(isLast ? undefined : { stop, gear });
        if (hasMoved) moving.scrub(topOfStop(track, stop, length), isLast);
    }

    return {
        begin({ x, y }, along) {
            const { track, length, isRail } = scale();
            const stop = isRail
                ? stopAtShare(track, along / length)
                : stopAtTop(track, sight.getState().top);
            const start = y - shareOfStop(track, stop) * length;
            const ends: Finger['ends'] = [start, start + length];
            finger = { stop, gear: 'full', startX: x, y, ends, hasMoved: isRail };
            show(finger, false);
        },
        move(point) {
            if (!finger) return;
            const { track, length } = scale();
            const gear = gearAt(finger.startX - point.x);
            const ends = gear === 'full' ? finger.ends : undefined;
            const { y } = point;
            const onTrack = (at: number): number => (ends ? clamp(at, ...ends) : at);
            const points = onTrack(y) - onTrack(finger.y);
            const stop = points ? advance(track, finger.stop, points, gear, length) : finger.stop;
            const [was, is] = [finger.stop, stop]
                .map((at) => periodOfStop(track, at))
                .map((period) => (gear === 'fine' ? period : titlePeriod(period)));
            if (was !== is) haptics.tick();
            finger = { ...finger, stop, gear, y, ends, hasMoved: finger.hasMoved || points !== 0 };
            show(finger, false);
        },
        end() {
            if (finger) show(finger, true);
            finger = undefined;
        },
    };
}
