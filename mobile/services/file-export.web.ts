import { refusal, unreachable } from '@gallery/api';
import { serverSource } from './api';
import type { FileExport, ServerFile } from './file-export-types';

/** A browser holds what it shares in memory. */
const MOST_SHARED_BYTES = 500e6;

/** Kept when the browser found the press too long ago, so that the next press shares at once. */
let fetched: { key: string; files: File[] } | undefined;

async function fetchFile({ path, name, mimeType }: ServerFile): Promise<File> {
    const response = await fetch(serverSource(path).uri).catch(() => Promise.reject(unreachable()));
    if (!response.ok) throw refusal(response.status, await response.json().catch(() => null));
    return new File([await response.blob()], name, { type: mimeType });
}

export const fileExport: FileExport = {
    // Only some browsers have a share sheet, and only over HTTPS.
    canShare: 'canShare' in navigator,
    async share(outgoing) {
        const wanted = outgoing.filter((file) => 'path' in file);
        if (wanted.reduce((sum, file) => sum + file.byteSize, 0) > MOST_SHARED_BYTES) {
            throw new Error('That is too large to share from a browser. Download it instead');
        }
        const key = wanted.map((file) => file.path).join();
        const isSecondTry = fetched?.key === key;
        const files = (isSecondTry && fetched?.files) || (await Promise.all(wanted.map(fetchFile)));
        fetched = undefined;
        await navigator.share({ files }).catch(({ name }: Error) => {
            if (name === 'AbortError') return;
            if (name !== 'NotAllowedError' || isSecondTry) {
                throw new Error('This browser cannot share that. Download it instead');
            }
            fetched = { key, files };
            throw new Error('Ready. Press Share again');
        });
    },
    async save({ path, name }) {
        const link = document.createElement('a');
        Object.assign(link, { href: serverSource(path).uri, download: name }).click();
        return undefined;
    },
};
