import { ApiError } from '@gallery/api';
import { fileTypeFromFile } from 'file-type';
import { oldVideos } from './video/old-videos';

export interface MediaType {
    type: 'image' | 'video';
    mimeType: string;
    extension: string;
}

/** Icons, drawings and textures, which have an `image` type too. */
const NOT_PHOTOS = ['ico', 'cur', 'icns', 'dwg', 'ktx', 'xcf'];

/** Tells a file's type from its first bytes, or refuses it with 415 and the reason. */
export async function detectMediaType(path: string): Promise<MediaType> {
    const found = await fileTypeFromFile(path, { customDetectors: [oldVideos] });
    const type = found?.mime.split('/')[0];
    if (!found || (type !== 'image' && type !== 'video') || NOT_PHOTOS.includes(found.ext)) {
        throw new ApiError(415, 'unsupported_type', 'The file is not a photo or a video');
    }
    return { type, mimeType: found.mime, extension: found.ext };
}

/** RAW files are built on TIFF, and those of several makers cannot be told from it by their start. */
export const mayBeRaw = (mimeType: string): boolean =>
    /^image\/(tiff|x-(adobe|canon|fujifilm|nikon|olympus|panasonic|sony)-)/.test(mimeType);
