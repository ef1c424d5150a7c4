import type { Detector } from 'file-type';

const ASF_HEADER = Buffer.from('3026b2758e66cf11', 'hex');
const ASF_VIDEO_STREAM = Buffer.from('c0ef19bc4d5bcf11', 'hex');
const ASF_HEADER_BYTES = 65_536;

/** The header block of a tape's first frame, in NTSC or PAL. */
const DV_START = /^1f0700[3b]f/;

/** Videos of the 2000s that file-type does not know, or takes for sound. */
export const oldVideos: Detector = {
    id: 'old-videos',
    async detect(tokenizer) {
        async function peek(length: number): Promise<Buffer> {
            const bytes = Buffer.alloc(length);
            await tokenizer.peekBuffer(bytes, { mayBeLess: true });
            return bytes;
        }
        const start = await peek(8);
        // Cameras begin a QuickTime file with a poster or with padding.
        if (start[0] === 0 && ['pnot', 'skip'].includes(start.toString('latin1', 4)))
            return { ext: 'mov', mime: 'video/quicktime' };
        if (DV_START.test(start.toString('hex'))) return { ext: 'dv', mime: 'video/dv' };
        // file-type goes by the first stream, and Windows puts the sound first.
        if (start.equals(ASF_HEADER) && (await peek(ASF_HEADER_BYTES)).includes(ASF_VIDEO_STREAM))
            return { ext: 'asf', mime: 'video/x-ms-asf' };
        return undefined;
    },
};
