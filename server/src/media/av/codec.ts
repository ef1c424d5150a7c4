/// <reference lib="esnext.disposable" />
import { AV_LOG_QUIET } from 'node-av/constants';
import {
    type Codec,
    CodecContext,
    FFmpegError,
    type FormatContext,
    Frame,
    Log,
    type Packet,
} from 'node-av/lib';

Log.setLevel(AV_LOG_QUIET);

export type Options = Record<string, string | number>;

export const must = FFmpegError.throwIfError;

export function allocated<Thing extends { alloc(): void }>(thing: Thing): Thing {
    thing.alloc();
    return thing;
}

/** Not by a dictionary, which node-av frees twice when a synchronous call has consumed it. */
export function setOptions(context: CodecContext | FormatContext, options: Options): void {
    for (const [name, value] of Object.entries(options)) {
        must(context.setOption(name, String(value)), name);
    }
}

export function openCodec(
    codec: Codec | null,
    prepare: (context: CodecContext) => void,
    options: Options
): CodecContext {
    if (!codec) throw new Error('There is no decoder for its codec');
    const context = new CodecContext();
    context.allocContext3(codec);
    prepare(context);
    setOptions(context, options);
    must(context.open2Sync(codec));
    return context;
}

/**
 * The frames that a packet completes, or with `null` all that are left. A damaged packet gives
 * none. Here and in the filters, a frame is only good until the next is asked for.
 */
export function* decode(decoder: CodecContext, packet: Packet | null): Generator<Frame> {
    decoder.sendPacketSync(packet);
    using frame = allocated(new Frame());
    while (decoder.receiveFrameSync(frame) >= 0) {
        frame.pts = frame.bestEffortTimestamp;
        frame.timeBase = decoder.pktTimebase;
        yield frame;
    }
}
