import {
    AV_CODEC_ID_AAC,
    AV_CODEC_ID_H264,
    AV_PIX_FMT_YUV420P,
    AV_PIX_FMT_YUVJ420P,
} from 'node-av/constants';
import { isHdr } from '../av/color';
import type { Input } from './input';

/** The largest frame that phones' H.264 decoders take. */
const MOST_PIXELS = 4096 * 2304;

const isIn = ({ format }: Input, ...containers: string[]): boolean =>
    containers.includes(format.iformat?.name?.split(',')[0] ?? '');

/** Other containers hold H.264 that is interlaced, badly timed or laced with the camera's data. */
export function canKeepVideo(input: Input): boolean {
    const { codecpar } = input.video;
    return (
        isIn(input, 'mov', 'matroska') &&
        codecpar.codecId === AV_CODEC_ID_H264 &&
        (codecpar.format === AV_PIX_FMT_YUV420P || codecpar.format === AV_PIX_FMT_YUVJ420P) &&
        codecpar.width * codecpar.height <= MOST_PIXELS &&
        !isHdr(codecpar)
    );
}

export const canKeepAudio = (input: Input): boolean =>
    isIn(input, 'mov', 'matroska') && input.audio?.codecpar.codecId === AV_CODEC_ID_AAC;

/** True when every browser and phone plays the file as it is. */
export const playsEverywhere = (input: Input): boolean =>
    isIn(input, 'mov') &&
    !input.format.metadata?.get('major_brand')?.startsWith('3g') &&
    canKeepVideo(input) &&
    (!input.audio || canKeepAudio(input));
