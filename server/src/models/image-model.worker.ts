import { constants, setPriority } from 'node:os';
import { type Encode, openImageEncoder, pixelsOf } from './encoders';

setPriority(constants.priority.PRIORITY_BELOW_NORMAL);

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
    const { default: sharp } = await import('sharp');
    return sharp(picture).webp({ quality: 65, effort: 2 }).toBuffer();
}
