import { readFile } from 'node:fs/promises';
import { AV_NOPTS_VALUE, AV_SAMPLE_FMT_S16 } from 'node-av/constants';
import { avChannelLayoutDefault, Frame } from 'node-av/lib';
import { expect, test } from 'vitest';
import { makeVideo, type VideoPlan, withTemporaryPath } from '../../../../testing/videos';
import { writePlayableCopy } from '../video/copy';
import { framesAt } from '../video/frames';
import { openInput } from '../video/input';
import { steadyClock } from '../video/tracks';
import { drawn, expectColors, quadrants, tryDrawing, UPRIGHT_COLORS, withFile } from './support';

const frame = quadrants(176, 144);
const black = { ...frame, data: Buffer.alloc(frame.data.length) };
const frames = Array(10).fill(frame);

const copyOf = (video: Buffer): Promise<Buffer> =>
    withFile(video, (source) =>
        withTemporaryPath((target) =>
            writePlayableCopy(source, target).then(() => readFile(target))
        )
    );

const hasSound = (video: Buffer): Promise<boolean> =>
    withFile(video, (path) => {
        using input = openInput(path);
        return input.audio !== undefined;
    });

const SD = { filters: ['scale=out_color_matrix=bt601'], options: { colorspace: 'smpte170m' } };

test.each<[string, Partial<VideoPlan>, boolean]>([
    ['H.264 and AAC in MP4', { audio: 'aac' }, true],
    ['H.264 and PCM in MOV', { container: 'mov', audio: 'pcm_s16le' }, false],
    ['H.264 in MKV', { container: 'matroska', audio: 'aac' }, false],
    ['10-bit H.264', { pixelFormat: 'yuv420p10le' }, false],
    ['HEVC', { codec: 'libx265', audio: 'aac' }, false],
    ['VP8 in WebM', { container: 'webm', codec: 'libvpx', ...SD }, false],
    ['MPEG-4 in AVI', { container: 'avi', codec: 'mpeg4', audio: 'pcm_s16le', ...SD }, false],
    ['H.263 in 3GP', { container: '3gp', codec: 'h263', ...SD }, false],
    [
        'WMV with its sound first',
        { container: 'asf', codec: 'wmv2', audio: 'pcm_s16le', isSoundFirst: true, ...SD },
        false,
    ],
    ['MTS', { container: 'mpegts', audio: 'aac' }, false],
])('%s gets a poster, and a copy that plays everywhere', async (_, plan, playsEverywhere) => {
    const video = await makeVideo({ frames, ...plan });
    const copy = await copyOf(video);
    for (const [file, plays] of [
        [video, playsEverywhere],
        [copy, true],
    ] as const) {
        const { moving, preview, height } = await drawn(file);
        expect({ height, plays: moving?.playsEverywhere }).toEqual({ height: 144, plays });
        expect(Math.abs((moving?.durationSec ?? 0) - 1)).toBeLessThan(0.25);
        await expectColors(preview, UPRIGHT_COLORS, 8);
    }
    expect(await hasSound(copy)).toBe(plan.audio !== undefined);
    expect(copy.indexOf('moov')).toBeLessThan(copy.indexOf('mdat'));
});

test.each([
    ['libx264', [0, 1, -1, 0], [2, 0, 3, 1]],
    ['libx265', [0, -1, 1, 0], [1, 3, 0, 2]],
    ['mpeg4', [0, 1, 1, 0], [0, 2, 1, 3]],
])('%s with the matrix %j is upright, and so is its copy', async (codec, matrix, order) => {
    const video = await makeVideo({ frames, codec, matrix, ...SD });
    for (const file of [video, await copyOf(video)]) {
        const { width, height, preview } = await drawn(file);
        expect({ width, height }).toEqual({ width: 144, height: 176 });
        await expectColors(
            preview,
            order.map((index) => UPRIGHT_COLORS[index] ?? []),
            8
        );
    }
});

test.each(['arib-std-b67', 'smpte2084'])('HDR video in %s keeps its colours', async (transfer) => {
    const video = await makeVideo({
        ...{ frames, codec: 'libx265', pixelFormat: 'yuv420p10le' },
        filters: [
            'format=gbrp',
            `zscale=pin=bt709:tin=iec61966-2-1:p=bt2020:t=${transfer}:m=bt2020nc:r=tv:npl=203`,
        ],
        options: { colorspace: 'bt2020nc', color_primaries: 'bt2020', color_trc: transfer },
    });
    for (const file of [video, await copyOf(video)]) {
        await expectColors((await drawn(file)).preview, UPRIGHT_COLORS, 12);
    }
});

test("a tape's DV stream is a video", async () => {
    const tape = { frames: Array(3).fill(quadrants(720, 576)), framesPerSec: 25 };
    const video = await makeVideo({ ...tape, container: 'dv', codec: 'dvvideo', ...SD });
    for (const file of [video, await copyOf(video)]) {
        await expectColors((await drawn(file)).preview, UPRIGHT_COLORS, 8);
    }
});

test('frames of sound that share a packet follow one another in the copy', async () => {
    const video = await makeVideo({ frames, audio: 'aac' });
    const times = await withFile(video, (path) => {
        using input = openInput(path);
        const setClock = steadyClock(input, input.audio ?? input.video);
        return [0n, AV_NOPTS_VALUE, AV_NOPTS_VALUE].map((pts) => {
            using frame = Frame.fromAudioBuffer(Buffer.alloc(960 * 2), {
                ...{ nbSamples: 960, format: AV_SAMPLE_FMT_S16, sampleRate: 48_000 },
                channelLayout: avChannelLayoutDefault(1),
            });
            setClock(Object.assign(frame, { pts, duration: 3n * 960n }));
            return frame.pts;
        });
    });
    expect(times).toEqual([0n, 960n, 1920n]);
});

test('a copy holds nothing about where or when', async () => {
    const metadata = {
        location: '+48.8584+002.2945/',
        title: 'Our house',
        creation_time: '2019-03-21T11:04:22Z',
    };
    const video = await makeVideo({ frames, container: 'mov', metadata });
    const copy = await copyOf(video);
    for (const secret of ['48.8584', 'Our house']) {
        expect([video.includes(secret), copy.includes(secret)]).toEqual([true, false]);
    }
    expect(copy.readUInt32BE(copy.indexOf('mvhd') + 8)).toBe(0);
});

test('the poster is not a black opening, and frames come from their moments', async () => {
    const video = await makeVideo({
        frames: [...Array(25).fill(black), ...Array(35).fill(frame)],
        options: { g: 10 },
    });
    await expectColors((await drawn(video)).preview);
    const found = await withFile(video, (path) => framesAt(path, [1.2, 1.3, 4.4, 99], 72));
    expect(found.map(({ atSec }) => Math.floor(atSec))).toEqual([1, expect.closeTo(3.5, -0.1), 5]);
    await expectColors(found[0]?.jpeg ?? Buffer.alloc(0), Array(4).fill([0, 0, 0]));
    await expectColors(found[1]?.jpeg ?? Buffer.alloc(0));
});

test("a camcorder's clip gives a frame, also after its only key frame", async () => {
    const clip = await makeVideo({ frames, container: 'mpegts', options: { g: 100 } });
    const [found] = await withFile(clip, (path) => framesAt(path, [0.7], 72));
    await expectColors(found?.jpeg ?? Buffer.alloc(0));
});

test('a cut-off video shows what it has, or says why not', async () => {
    const whole = await copyOf(await makeVideo({ frames, options: { g: 2 } }));
    await expectColors((await drawn(whole.subarray(0, -200))).preview);
    const indexless = await makeVideo({ frames });
    expect(await tryDrawing(indexless.subarray(0, indexless.indexOf('moov') - 50))).toEqual({
        problem: expect.stringContaining('damaged'),
    });
});
