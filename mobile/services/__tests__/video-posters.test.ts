import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { pictureCache } from '../picture-cache';
import { posterOf, postersFolder } from '../video-posters';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));

test('a poster is made once and in turn, is passed over when unwanted, and is cleared', async () => {
    const steps = [];
    getThumbnailAsync.mockImplementation(async (video) => {
        steps.push(`begin ${video}`);
        await new Promise(setImmediate);
        postersFolder().create({ idempotent: true });
        const made = new File(postersFolder(), `new-${steps.length}.jpg`);
        made.write('frame');
        steps.push(`end ${video}`);
        return { uri: made.uri };
    });
    const [wanted, unwanted] = [new AbortController(), new AbortController()];
    const posters = Promise.all([
        posterOf('video/1', wanted.signal),
        posterOf('video/2', unwanted.signal),
        posterOf('video/3', wanted.signal),
        posterOf('video/1', wanted.signal),
    ]);
    unwanted.abort();
    const [first] = await posters;
    expect(steps).toEqual(['begin video/1', 'end video/1', 'begin video/3', 'end video/3']);
    expect(await pictureCache.byteSize()).toBe(2 * 'frame'.length);

    Object.assign(Image, { clearDiskCache() {}, clearMemoryCache() {} });
    expect(new File(first).exists).toBe(true);
    await pictureCache.clear();
    expect(new File(first).exists).toBe(false);
});
