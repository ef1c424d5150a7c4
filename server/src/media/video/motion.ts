import { boxesIn } from '../boxes';

/** Far more than any real file has, so that a crafted one cannot make the search slow. */
const MOST_BOXES = 1000;

/**
 * The video inside a motion photo. Every maker appends a whole MP4 to the picture, but each points
 * to it in its own way, and editors leave the pointer behind when they drop the video. So this
 * looks for the MP4 itself.
 */
export function embeddedVideo(file: Buffer): Buffer | undefined {
    let walked = 0;
    // From 8 on, to pass over the `ftyp` box with which a HEIC file itself begins.
    for (let at = file.indexOf('ftyp', 8); at > 0; at = file.indexOf('ftyp', at)) {
        const start = at - 4;
        const missing = new Set(['moov', 'mdat']);
        at += 4;
        for (const { type, end } of boxesIn(file, start)) {
            missing.delete(type);
            if (missing.size === 0) return file.subarray(start, end);
            if (++walked > MOST_BOXES) return undefined;
        }
    }
    return undefined;
}
