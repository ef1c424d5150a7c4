import type { Size } from '../pictures/geometry';
import type { Tags } from './facts';

export interface RawPreviews {
    previews: Buffer[];
    /** The RAW file's own: its previews are stored unturned, and mostly do not say so. */
    orientation?: number;
    sensor?: Size;
}

const PICTURES = [
    ...['JpgFromRaw', 'JpgFromRaw2', 'PreviewImage', 'OtherImage', 'ThumbnailImage'],
    ...['PreviewTIFF', 'ThumbnailTIFF'],
];

/** `-G4` numbers the copies of a tag, so that all of them are listed. The first has no number. */
export const RAW_PREVIEW_ARGS = [
    ...['-G4', '-a', '-b', '-n'],
    ...[...PICTURES, 'Orientation', 'ImageSize'].map((tag) => `-${tag}`),
];

export function rawPreviewsOf(tags: Tags): RawPreviews {
    const [width, height] = String(tags[':ImageSize']).split(' ').map(Number);
    return {
        previews: Object.values(tags)
            .map(String)
            .filter((value) => value.startsWith('base64:'))
            .map((value) => Buffer.from(value.slice('base64:'.length), 'base64')),
        orientation: Number(tags[':Orientation']) || undefined,
        sensor: width && height ? { width, height } : undefined,
    };
}
