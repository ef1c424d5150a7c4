import { AV_BUFFERSRC_FLAG_KEEP_REF } from 'node-av/constants';
import {
    avChannelLayoutDescribe,
    Filter,
    type FilterContext,
    FilterGraph,
    FilterInOut,
    Frame,
} from 'node-av/lib';
import type { Raster } from '../pictures/raster';
import { allocated, must } from './codec';

export interface Filters extends Disposable {
    /** What a frame turns into, or with `null` whatever was held back. */
    apply(frame: Frame | null): Generator<Frame>;
}

function sourceOf(frame: Frame): string {
    const time = `time_base=${frame.timeBase.num || 1}/${frame.timeBase.den || 1}`;
    if (frame.isAudio()) {
        const { mask, nbChannels } = frame.channelLayout;
        const layout = mask ? avChannelLayoutDescribe(frame.channelLayout) : `${nbChannels}c`;
        return `${time}:sample_rate=${frame.sampleRate}:sample_fmt=${frame.format}:channel_layout=${layout}`;
    }
    const color = `colorspace=${frame.colorSpace}:range=${frame.colorRange}`;
    return `${time}:video_size=${frame.width}x${frame.height}:pix_fmt=${frame.format}:${color}`;
}

function build(frame: Frame, chain: string, threads: number) {
    const graph = allocated(new FilterGraph());
    graph.nbThreads = threads;
    const add = (name: string, args?: string): FilterContext => {
        const filter = Filter.getByName(frame.isAudio() ? `a${name}` : name);
        const added = filter && graph.createFilter(filter, name, args);
        if (!added) throw new Error('Its frames cannot be converted');
        return added;
    };
    const [source, sink] = [add('buffer', sourceOf(frame)), add('buffersink')];
    // By segment, because `graph.parse` frees the two ends and node-av then frees them again.
    using segment = graph.segmentParse(chain);
    using first = new FilterInOut();
    using last = new FilterInOut();
    must(segment?.apply(first, last) ?? -1);
    must(first.filterCtx ? source.link(0, first.filterCtx, 0) : -1);
    must(last.filterCtx?.link(0, sink, 0) ?? -1);
    must(graph.configSync());
    return { graph, source, sink };
}

/** FFmpeg's filters, as `chainFor` names them. They are set up anew when the frames change kind. */
export function createFilters(chainFor: (frame: Frame) => string[], threads = 1): Filters {
    let built: ReturnType<typeof build> | undefined;
    let builtFor = '';
    return {
        *apply(frame) {
            if (frame && sourceOf(frame) !== builtFor) {
                built?.graph.free();
                built = build(frame, chainFor(frame).join(','), threads);
                builtFor = sourceOf(frame);
            }
            if (!built) return;
            must(built.source.buffersrcAddFrameSync(frame, AV_BUFFERSRC_FLAG_KEEP_REF));
            using filtered = allocated(new Frame());
            while (built.sink.buffersinkGetFrameSync(filtered) >= 0) {
                filtered.timeBase = built.sink.buffersinkGetTimeBase();
                yield filtered;
                filtered.unref();
            }
        },
        [Symbol.dispose]: () => built?.graph.free(),
    };
}

/** Passes one frame through filters that end in packed 8-bit pixels. */
export function filterToRaster(filters: Filters, frame: Frame, channels: 1 | 3): Raster {
    for (const filtered of filters.apply(frame)) {
        const { width, height } = filtered;
        return { data: filtered.toBuffer(), width, height, channels };
    }
    throw new Error('Its frames cannot be converted');
}
