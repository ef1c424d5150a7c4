import { ApiError, ASSET_ID_HEADER, refusal, UPLOADS_PATH, type UploadDetails } from '@gallery/api';
import type { LocalFile, UploadAnswer, UploadRequest } from './phone';
import type { Run } from './run';

const MIB = 2 ** 20;

/** Well under the 100 MB that common proxies allow, and quick to send again after a cut. */
const LARGEST_PART = 16 * MIB;

/** Under nginx's default limit of 1 MB. */
const SMALLEST_PART = MIB / 4;

const base64 = (text: string): string =>
    btoa(String.fromCharCode(...new TextEncoder().encode(text)));

const offsetOf = (answer: UploadAnswer): number => Number(answer.headers.get('upload-offset'));

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

async function call(
    { phone, signal }: Run,
    request: Omit<UploadRequest, 'signal'>
): Promise<UploadAnswer> {
    const headers = { ...request.headers, 'Tus-Resumable': '1.0.0' };
    const answer = await phone.send({ ...request, headers, signal });
    // The header tells the server's own answer from a hotel's sign-in page.
    if (answer.status < 300 && answer.headers.get('tus-resumable')) return answer;
    throw refusal(answer.status, parseJson(answer.text));
}

/** The upload that an earlier try began, if the server still has it. */
async function findUpload(run: Run, checksum: string) {
    const [begun] = await run.db.sql<{ path: string }>(
        'select path from transfers where checksum = ?',
        checksum
    );
    if (!begun) return undefined;
    try {
        const answer = await call(run, { method: 'HEAD', path: begun.path, headers: {} });
        // A finished one may since have been purged, or lost in a restore.
        if (answer.headers.get(ASSET_ID_HEADER)) return undefined;
        return { path: begun.path, offset: offsetOf(answer) };
    } catch (error) {
        if (error instanceof ApiError && error.status === 404) return undefined;
        throw error;
    }
}

async function beginUpload(run: Run, file: LocalFile, details: Required<UploadDetails>) {
    const metadata = Object.entries(details).map(([name, value]) => `${name} ${base64(value)}`);
    const headers = { 'Upload-Length': `${file.byteSize}`, 'Upload-Metadata': metadata.join(',') };
    const answer = await call(run, { method: 'POST', path: UPLOADS_PATH, headers });
    // Only the id is taken, since the server's address may change and a proxy may rewrite it.
    const path = `${UPLOADS_PATH}/${answer.headers.get('location')?.split('/').at(-1)}`;
    await run.db.sql('replace into transfers values (?, ?)', details.checksum, path);
    return { path, offset: 0 };
}

const proxyLimit = (refused: ApiError): ApiError =>
    new ApiError(
        refused.status,
        refused.code,
        `${refused.message}\nA proxy in front of the server refuses even ` +
            `${SMALLEST_PART / 1024} kB at a time. Raise its limit on uploads.`
    );

/** Sends a file over tus, from wherever it got to before. Gives the id of the durable asset. */
export async function transfer(
    run: Run,
    file: LocalFile,
    details: Required<UploadDetails>,
    onProgress: (sentBytes: number) => void
): Promise<string> {
    const upload =
        (await findUpload(run, details.checksum)) ?? (await beginUpload(run, file, details));
    const { path } = upload;

    /** Gives no answer when the same bytes are to be tried again in smaller parts. */
    async function sendPart(start: number): Promise<UploadAnswer | undefined> {
        const end = Math.min(start + (run.partBytes ?? LARGEST_PART), file.byteSize);
        try {
            return await call(run, {
                method: 'PATCH',
                path,
                headers: {
                    'Content-Type': 'application/offset+octet-stream',
                    'Upload-Offset': `${start}`,
                },
                body: { file, start, end, onProgress: (sent) => onProgress(start + sent) },
            });
        } catch (error) {
            if (!(error instanceof ApiError) || run.signal.aborted) throw error;
            const isTooLarge = error.code === 'proxy_limit';
            if (!isTooLarge) {
                if (error.status !== 0 && error.status !== 409) throw error;
                // A cut is no failure as long as the upload moves forward.
                const answer = await call(run, { method: 'HEAD', path, headers: {} });
                if (offsetOf(answer) > start) return answer;
            }
            // Also after a cut that got nothing through, which is how some proxies refuse.
            if (end - start <= SMALLEST_PART) throw isTooLarge ? proxyLimit(error) : error;
            run.partBytes = Math.max(SMALLEST_PART, Math.ceil((end - start) / 4));
            return undefined;
        }
    }

    for (let { offset } = upload; ; ) {
        const answer = await sendPart(offset);
        if (!answer) continue;
        const assetId = answer.headers.get(ASSET_ID_HEADER);
        if (assetId) {
            await run.db.sql('delete from transfers where checksum = ?', details.checksum);
            return assetId;
        }
        if (!(offsetOf(answer) > offset)) throw new Error('The server took none of the file');
        offset = offsetOf(answer);
    }
}
