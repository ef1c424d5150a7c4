import type { Raster } from '../server/src/media/pictures/raster';
import { makeJpeg } from './pictures';
import { makeVideo } from './videos';

const CONTENT_ID = '9B539AB8-A668-4FA6-9207-EB653A5E7E3C';

/** A JPEG whose EXIF holds only Apple's maker note, with the identifier as its one entry. */
async function makeLiveStill(): Promise<Buffer> {
    const hex = (text: string): Buffer => Buffer.from(text.replaceAll(' ', ''), 'hex');
    const exif = Buffer.concat([
        Buffer.from('Exif\0\0MM\0*\0\0\0\x08'),
        hex('0001 8769 0004 00000001 0000001a 00000000'),
        hex('0001 927c 0007 00000045 0000002c 00000000'),
        Buffer.from('Apple iOS\0\0\x01MM'),
        hex('0001 0011 0002 00000025 00000020 00000000'),
        Buffer.from(`${CONTENT_ID}\0`),
    ]);
    const photo = await makeJpeg();
    const marker = Buffer.of(0xff, 0xe1, 0, exif.length + 2);
    return Buffer.concat([photo.subarray(0, 2), marker, exif, photo.subarray(2)]);
}

/** The two files of an iPhone's Live Photo. No browser plays the video's sound. */
export async function makeLivePhoto(frames: Raster[]): Promise<{ still: Buffer; video: Buffer }> {
    const metadata = { 'com.apple.quicktime.content.identifier': CONTENT_ID };
    return {
        still: await makeLiveStill(),
        video: await makeVideo({ frames, container: 'mov', audio: 'pcm_s16le', metadata }),
    };
}
