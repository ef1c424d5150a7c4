import { takeoutFolder } from '../sidecars';
import type { ImportFile } from './report';

/** No motion photo comes near this, and both files are read into memory. */
const MAX_STILL_BYTES = 100e6;

function contains(whole: Uint8Array, part: Uint8Array): boolean {
    // An MP4 begins with zeros, which are common. Its fifth byte is a letter.
    const letter = part[4] ?? 0;
    for (let at = whole.indexOf(letter, 4); at >= 0; at = whole.indexOf(letter, at + 1)) {
        if (part.every((byte, index) => whole[at - 4 + index] === byte)) return true;
    }
    return false;
}

/**
 * Takeout writes the video inside a motion photo a second time, as `a.MP` beside `a.MP.jpg` or `a.MP4`
 * beside `a.jpg`. Gives a test for such a file, which only passes if the still holds its every byte.
 */
export function motionCopyTest(photos: ImportFile[]): (file: ImportFile) => Promise<boolean> {
    const stemOf = ({ folder, name }: ImportFile, ending: RegExp): string =>
        `${takeoutFolder(folder)}/${name.replace(ending, '')}`;
    const still = /\.(jpe?g|heic)$/i;
    const stills = new Map(
        photos.filter(({ name }) => still.test(name)).map((file) => [stemOf(file, still), file])
    );
    return async (file) => {
        const beside = stills.get(stemOf(file, /\.mp4$/i));
        if (!beside || beside.byteSize <= file.byteSize || beside.byteSize > MAX_STILL_BYTES) {
            return false;
        }
        // If either cannot be read, each is tried by itself and reported then.
        return Promise.all([beside.bytes(), file.bytes()]).then(
            ([whole, part]) => contains(whole, part),
            () => false
        );
    };
}
