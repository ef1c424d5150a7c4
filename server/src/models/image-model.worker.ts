import { constants, setPriority } from 'node:os';
import sharp from 'sharp';
import { type Encode, openImageEncoder, pixelsOf } from './encoders';

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

// The cores are shared out by process, and no picture is read twice.
sharp.concurrency(1);
sharp.cache(false);

let encoder: Promise<Encode<Float32Array>> | undefined;

export async function embedPicture(request: {
    folder: string;
    picture: Uint8Array;
}): Promise<Float32Array> {
    encoder ??= openImageEncoder(request.folder);
    const [encode, pixels] = await Promise.all([encoder, pixelsOf(request.picture)]);
    return encode(pixels);
}

export async function shrink(picture: Uint8Array): Promise<Uint8Array> {
    return sharp(picture).webp({ quality: 65, effort: 2 }).toBuffer();
}
