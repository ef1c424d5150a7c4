import { Directory, File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

/** Where the library writes on Android: a new file at each call. */
export const postersFolder = (): Directory => new Directory(Paths.cache, 'VideoThumbnails');

/** One at a time, since each is decoded at full size: 33 MB for a frame of 4K. */
let lastTurn: Promise<unknown> = Promise.resolve();

/** A kept picture of an Android video. None is made for a tile that left before its turn. */
export async function posterOf(contentUri: string, signal: AbortSignal): Promise<string> {
    const poster = new File(postersFolder(), `${contentUri.split('/').at(-1)}.jpg`);
    if (poster.exists) return poster.uri;
    const turn = lastTurn.then(async () => {
        if (poster.exists || signal.aborted) return;
        const { uri } = await getThumbnailAsync(contentUri, { quality: 0.6 });
        await new File(uri).move(poster);
    });
    lastTurn = turn.catch(() => {});
    await turn;
    return poster.uri;
}
