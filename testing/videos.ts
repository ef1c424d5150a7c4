import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
    AV_PIX_FMT_RGB24,
    AV_PKT_DATA_DISPLAYMATRIX,
    AV_SAMPLE_FMT_S16,
    AVCOL_RANGE_JPEG,
    AVCOL_SPC_RGB,
    type FFEncoderCodec,
} from 'node-av/constants';
import {
    avChannelLayoutDefault,
    avGetSampleFmtFromName,
    Codec,
    type CodecContext,
    Dictionary,
    FormatContext,
    Frame,
    Packet,
    Rational,
} from 'node-av/lib';
import { allocated, must, type Options, openCodec } from '../server/src/media/av/codec';
import { createFilters } from '../server/src/media/av/filter';
import type { Raster } from '../server/src/media/pictures/raster';

export interface VideoPlan {
    frames: Raster[];
    framesPerSec?: number;
    /** FFmpeg's names. */
    container?: string;
    codec?: string;
    pixelFormat?: string;
    /** An encoder of 16-bit samples, or `aac`. The sound is silence. */
    audio?: string;
    isSoundFirst?: boolean;
    /** Filters and encoder options that make the frames something other than BT.709. */
    filters?: string[];
    options?: Options;
    /** The first two rows of the display matrix: `[0, 1, -1, 0]` is a clockwise quarter turn. */
    matrix?: number[];
    metadata?: Record<string, string>;
}

export async function withTemporaryPath<Result>(
    use: (path: string) => Result | Promise<Result>
): Promise<Result> {
    const path = join(tmpdir(), `gallery-${randomUUID()}`);
    try {
        return await use(path);
    } finally {
        await rm(path, { force: true, recursive: true });
    }
}

const SAMPLE_RATE = 48_000;
const SAMPLE = new Rational(1, SAMPLE_RATE);
const SAMPLES_PER_FRAME = 1024;

function* pictureFrames(frames: Raster[], timeBase: Rational): Generator<Frame> {
    for (const [index, { data, width, height }] of frames.entries()) {
        const shape = { width, height, format: AV_PIX_FMT_RGB24, timeBase, pts: BigInt(index) };
        using frame = Frame.fromVideoBuffer(data, shape);
        yield Object.assign(frame, { colorSpace: AVCOL_SPC_RGB, colorRange: AVCOL_RANGE_JPEG });
    }
}

function* silence(seconds: number, timeBase: Rational): Generator<Frame> {
    for (let at = 0; at < seconds * SAMPLE_RATE; at += SAMPLES_PER_FRAME) {
        using frame = Frame.fromAudioBuffer(Buffer.alloc(SAMPLES_PER_FRAME * 2), {
            ...{ nbSamples: SAMPLES_PER_FRAME, format: AV_SAMPLE_FMT_S16, sampleRate: SAMPLE_RATE },
            ...{ channelLayout: avChannelLayoutDefault(1), timeBase, pts: BigInt(at) },
        });
        yield frame;
    }
}

/** Adds a stream, and gives the function that fills it once the header is written. */
function addStream(output: FormatContext, encoder: CodecContext, chain: string[]) {
    const stream = output.newStream();
    must(stream.codecpar.fromContext(encoder));
    stream.timeBase = encoder.timeBase;
    function write(frame: Frame | null): void {
        using packet = allocated(new Packet());
        must(encoder.sendFrameSync(frame));
        while (encoder.receivePacketSync(packet) >= 0) {
            packet.duration ||= 1n;
            packet.rescaleTs(encoder.timeBase, stream.timeBase);
            packet.streamIndex = stream.index;
            must(output.interleavedWriteFrameSync(packet));
        }
    }
    return (frames: Iterable<Frame>): void => {
        using filters = createFilters(() => chain);
        for (const frame of frames) for (const filtered of filters.apply(frame)) write(filtered);
        write(null);
        encoder.freeContext();
    };
}

const encoderOf = (name: string, fields: Partial<CodecContext>, options: Options): CodecContext =>
    openCodec(
        Codec.findEncoderByName(name as FFEncoderCodec),
        (context) => Object.assign(context, fields),
        options
    );

function addSound(output: FormatContext, codec: string, flags: string) {
    const samples = codec === 'aac' ? 'fltp' : 's16';
    const sound = { timeBase: SAMPLE, sampleFormat: avGetSampleFmtFromName(samples) };
    const encoder = encoderOf(codec, sound, { ar: SAMPLE_RATE, ch_layout: 'mono', flags });
    return addStream(output, encoder, [`aformat=${samples}`]);
}

async function writeVideo(plan: VideoPlan, path: string): Promise<void> {
    const { frames, framesPerSec = 10, container = 'mp4', codec = 'libx264', audio } = plan;
    const { pixelFormat = 'yuv420p', filters = ['scale=out_color_matrix=bt709'] } = plan;
    await using output = new FormatContext();
    must(output.allocOutputContext2(null, container, path));
    output.metadata = Dictionary.fromObject(plan.metadata ?? {});
    const flags = /^(avi|mpegts)$/.test(container) ? '0' : '+global_header';

    let fillAudio = audio && plan.isSoundFirst ? addSound(output, audio, flags) : undefined;
    const tick = new Rational(1, framesPerSec);
    const shape = { width: frames[0]?.width, height: frames[0]?.height, timeBase: tick };
    const quiet = codec === 'libx265' && { 'x265-params': 'log-level=none:pools=1' };
    const video = encoderOf(codec, shape, {
        ...{ pixel_format: pixelFormat, colorspace: 'bt709', color_range: 'tv', flags, ...quiet },
        ...{ threads: 1, ...plan.options },
    });
    const fillVideo = addStream(output, video, [...filters, `format=${pixelFormat}`]);
    if (plan.matrix) {
        const [a = 0, b = 0, c = 0, d = 0] = plan.matrix.map((value) => value * 2 ** 16);
        const matrix = Buffer.from(Int32Array.of(a, b, 0, c, d, 0, 0, 0, 2 ** 30).buffer);
        output.streams[0]?.codecpar.addCodedSideData(AV_PKT_DATA_DISPLAYMATRIX, matrix);
    }

    if (audio) fillAudio ??= addSound(output, audio, flags);

    if (container === 'mov') output.setOption('movflags', 'use_metadata_tags');
    must(output.openOutputSync());
    must(output.writeHeaderSync());
    fillVideo(pictureFrames(frames, tick));
    if (fillAudio) fillAudio(silence(frames.length / framesPerSec, SAMPLE));
    must(output.writeTrailerSync());
}

/** A real video, encoded on the spot. */
export const makeVideo = (plan: VideoPlan): Promise<Buffer> =>
    withTemporaryPath((path) => writeVideo(plan, path).then(() => readFile(path)));
