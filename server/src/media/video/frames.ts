import { AV_FRAME_FLAG_INTERLACED, AVSEEK_FLAG_BACKWARD } from 'node-av/constants';
import type { Frame } from 'node-av/lib';
import { decode } from '../av/codec';
import { toPlainColor } from '../av/color';
import { createFilters, filterToRaster } from '../av/filter';
import { type Size, type Sizing, scaled } from '../pictures/geometry';
import { type Raster, upright } from '../pictures/raster';
import { toJpeg, toneOf } from '../pictures/render';
import { playsEverywhere } from './compatibility';
import { durationOf, type Input, openDecoder, openInput, packetsOf, seconds } from './input';

export interface VideoFrame {
    /** Where the frame really lies, which may be before the moment asked for. */
    atSec: number;
    jpeg: Buffer;
}

/** Bounds the walk from a key frame to a moment: a few seconds of HD, or one of 4K. */
const MOST_PIXELS_PER_SEEK = 250e6;

const LONGEST_KEY_GAP_SEC = 10;

function* framesOf(input: Input): Generator<Frame> {
    using decoder = openDecoder(input.video, 1);
    for (const packet of packetsOf(input)) {
        if (packet.streamIndex === input.video.index) yield* decode(decoder, packet);
    }
    yield* decode(decoder, null);
}

/** The first frame that is at most `slackSec` before a moment, or else the last that was read. */
async function frameNear(path: string, atSec: number, slackSec: number, sizeFor: Sizing) {
    using input = openInput(path);
    const { format, video, startSec } = input;
    if (atSec > 0) {
        const ticks = Math.round((startSec + atSec) / seconds(1n, video.timeBase));
        format.seekFrameSync(video.index, BigInt(ticks), AVSEEK_FLAG_BACKWARD);
    }
    const timeOf = (frame: Frame): number =>
        Math.max(0, seconds(frame.pts, video.timeBase) - startSec);
    let last: Frame | null | undefined;
    let pixels = 0;
    for (const frame of framesOf(input)) {
        last?.free();
        last = frame.clone();
        pixels += frame.width * frame.height;
        if (timeOf(frame) >= atSec - slackSec || pixels > MOST_PIXELS_PER_SEEK) break;
    }
    using found = last;
    if (!found) return undefined;
    using filters = createFilters((frame) => [
        ...(frame.hasFlags(AV_FRAME_FLAG_INTERLACED) ? ['field=top'] : []),
        ...toPlainColor(frame, sizeFor(input.size), 'bicubic+full_chroma_int+accurate_rnd'),
        'format=rgb24',
    ]);
    const raster = await upright(filterToRaster(filters, found, 3), input.turn);
    return { atSec: timeOf(found), raster };
}

/** Below 1 for a black or blank frame, or one early in a fade. */
function interestOf(raster: Raster): number {
    const { mean, spread } = toneOf(raster);
    return Math.min(Math.max(...mean) / 40, spread / 16) + Math.max(...mean) / 1e4;
}

/** The first frame, unless there is nothing to see in it. */
export async function posterOf(
    path: string,
    durationSec: number,
    sizeFor: Sizing
): Promise<Raster> {
    let best: Raster | undefined;
    for (const atSec of new Set([
        0,
        Math.min(1.5, durationSec / 5),
        durationSec / 3,
        durationSec / 1.5,
    ])) {
        const frame = await frameNear(path, atSec, atSec / 3, sizeFor);
        if (frame && (!best || interestOf(frame.raster) > interestOf(best))) best = frame.raster;
        if (best && interestOf(best) >= 1) break;
    }
    if (!best) throw new Error('None of its frames can be read');
    return best;
}

export interface VideoFacts {
    size: Size;
    durationSec: number;
    playsEverywhere: boolean;
}

export function describeVideo(path: string): VideoFacts {
    using input = openInput(path);
    return {
        size: input.uprightSize,
        durationSec: Math.round(durationOf(input) * 1000) / 1000,
        playsEverywhere: playsEverywhere(input),
    };
}

/** Upright JPEG frames near the given moments. One that cannot be read is left out. */
export async function framesAt(
    path: string,
    momentsSec: number[],
    shortEdge: number
): Promise<VideoFrame[]> {
    const sizeFor: Sizing = (size) =>
        scaled(size, Math.min(1, shortEdge / Math.min(size.width, size.height)));
    const frames: VideoFrame[] = [];
    for (const moment of momentsSec) {
        const frame =
            (await frameNear(path, moment, 1, sizeFor)) ??
            // A camcorder's stream has no index, so a seek can land past its last key frame.
            (await frameNear(path, Math.max(0, moment - LONGEST_KEY_GAP_SEC), 1, sizeFor));
        if (!frame || frames.some(({ atSec }) => atSec === frame.atSec)) continue;
        frames.push({ atSec: frame.atSec, jpeg: await toJpeg(frame.raster) });
    }
    return frames;
}
