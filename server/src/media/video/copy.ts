import { setImmediate as nextTurn } from 'node:timers/promises';
import { AV_NOPTS_VALUE } from 'node-av/constants';
import { FormatContext, type Packet } from 'node-av/lib';
import { must, setOptions } from '../av/codec';
import { canKeepAudio, canKeepVideo } from './compatibility';
import { type Input, openInput, packetsOf } from './input';
import { aacTrack, h264Track, keptTrack, type Track } from './tracks';

function writerFor(output: FormatContext, track: Track): (source: Packet | null) => void {
    const stream = output.newStream();
    track.describe(stream.codecpar);
    stream.timeBase = track.timeBase;
    let lastDts: bigint | undefined;
    return (source) => {
        for (const packet of track.convert(source)) {
            packet.rescaleTs(track.timeBase, stream.timeBase);
            packet.streamIndex = stream.index;
            if (packet.dts !== AV_NOPTS_VALUE) {
                // MP4 refuses a packet that is not later than the last, and cameras write some.
                if (lastDts !== undefined && packet.dts <= lastDts) packet.dts = lastDts + 1n;
                if (packet.pts < packet.dts) packet.pts = packet.dts;
                lastDts = packet.dts;
            }
            must(output.interleavedWriteFrameSync(packet));
        }
    };
}

async function writeMp4(input: Input, tracks: Track[], path: string): Promise<void> {
    await using output = new FormatContext();
    must(output.allocOutputContext2(null, 'mp4', `file:${path}`));
    const writers = new Map(tracks.map((track) => [track.source.index, writerFor(output, track)]));
    setOptions(output, { movflags: '+faststart' });
    must(output.openOutputSync());
    must(output.writeHeaderSync());
    for (const packet of packetsOf(input)) {
        writers.get(packet.streamIndex)?.(packet);
        // Lets the process notice that its server is gone.
        await nextTurn();
    }
    for (const write of writers.values()) write(null);
    must(output.writeTrailerSync());
}

/**
 * Writes an H.264 and AAC file that plays everywhere, and holds none of the source's metadata or
 * data tracks. A stream that is fit as it is does not get encoded again.
 */
export async function writePlayableCopy(source: string, target: string): Promise<void> {
    using input = openInput(source);
    using video = canKeepVideo(input) ? keptTrack(input.video) : h264Track(input);
    using audio =
        input.audio &&
        (canKeepAudio(input) ? keptTrack(input.audio) : aacTrack(input, input.audio));
    await writeMp4(input, audio ? [video, audio] : [video], target);
}
