import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@gallery/api';
import { type FileTypeResult, fileTypeFromFile } from 'file-type';
import { oldVideos } from './video/old-videos';

export interface MediaType {
    type: 'image' | 'video';
    mimeType: string;
    extension: string;
}

/** Icons, drawings and textures, which have an `image` type too. */
const NOT_PHOTOS = ['ico', 'cur', 'icns', 'dwg', 'ktx', 'xcf'];

/** What file-type does not name: the RAW files of the 2000s, and a badly damaged TIFF or PNG. */
const OTHER_STILLS = [
    { start: /^(II|MM).{4}HEAPCCDR/s, ext: 'crw', mime: 'image/x-canon-crw' },
    { start: /^\0MRM/, ext: 'mrw', mime: 'image/x-minolta-mrw' },
    { start: /^(IIR[OS].\0|MMOR\0\0)/s, ext: 'orf', mime: 'image/x-olympus-orf' },
    { start: /^IIU\0.\0\0\0/s, ext: 'raw', mime: 'image/x-panasonic-raw' },
    { start: /^FOVb/, ext: 'x3f', mime: 'image/x-sigma-x3f' },
    { start: /^(II\*\0|MM\0\*)/, ext: 'tif', mime: 'image/tiff' },
    { start: /^\x89PNG/, ext: 'png', mime: 'image/png' },
];

async function otherStill(path: string): Promise<FileTypeResult | undefined> {
    const head = (await buffer(createReadStream(path, { end: 15 }))).toString('latin1');
    return OTHER_STILLS.find(({ start }) => start.test(head));
}

/** Tells a file's type from its first bytes, or refuses it with 415 and the reason. */
export async function detectMediaType(path: string): Promise<MediaType> {
    const found =
        (await fileTypeFromFile(path, { customDetectors: [oldVideos] })) ??
        (await otherStill(path));
    const type = found?.mime.split('/')[0];
    if (!found || (type !== 'image' && type !== 'video') || NOT_PHOTOS.includes(found.ext)) {
        throw new ApiError(415, 'unsupported_type', 'The file is not a photo or a video');
    }
    return { type, mimeType: found.mime, extension: found.ext };
}

/** RAW files are built on TIFF, and those of several makers cannot be told from it by their start. */
export const mayBeRaw = (mimeType: string): boolean =>
    /^image\/(tiff|x-(adobe|canon|fujifilm|minolta|nikon|olympus|panasonic|sigma|sony)-)/.test(
        mimeType
    );
