import type { UploadDetails } from '../assets/endpoints';
import { ApiError, refusal } from '../errors';
import { ASSET_ID_HEADER, UPLOADS_PATH } from '../sync/endpoints';

const MIB = 2 ** 20;

/** Well under the 100 MB that common proxies allow, and quick to send again after a cut. */
const LARGEST_PART = 16 * MIB;

/** Under nginx's default limit of 1 MB. */
const SMALLEST_PART = MIB / 4;

export interface TusRequest {
    method: 'POST' | 'HEAD' | 'PATCH';
    path: string;
    headers: Record<string, string>;
    /** The bytes of the file to send. `end` is not included. */
    part?: { start: number; end: number; onProgress(sentBytes: number): void };
}

export interface TusAnswer {
    status: number;
    headers: Pick<Headers, 'get'>;
    text: string;
}

export interface Transfer {
    byteSize: number;
    details: UploadDetails;
    /** Fails with `unreachable` when no answer comes. */
    send(request: TusRequest): Promise<TusAnswer>;
    /** The path of the upload that an earlier try began. */
    begun?: string;
    onBegun(path: string): unknown;
    onProgress?(sentBytes: number): void;
    /** Outlives the transfer. The size is set once the way to the server has refused larger parts. */
    limits: { partBytes?: number };
    signal?: AbortSignal;
}

const base64 = (text: string): string =>
    btoa(String.fromCharCode(...new TextEncoder().encode(text)));

const offsetOf = (answer: TusAnswer): number => Number(answer.headers.get('upload-offset'));

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

async function call({ send }: Transfer, request: TusRequest): Promise<TusAnswer> {
    const headers = { ...request.headers, 'Tus-Resumable': '1.0.0' };
    const answer = await send({ ...request, headers });
    // The header tells the server's own answer from a hotel's sign-in page.
    if (answer.status < 300 && answer.headers.get('tus-resumable')) return answer;
    throw refusal(answer.status, parseJson(answer.text));
}

/** The upload that an earlier try began, if the server still has it. */
async function findUpload(transfer: Transfer) {
    const { begun: path } = transfer;
    if (!path) return undefined;
    try {
        const answer = await call(transfer, { method: 'HEAD', path, headers: {} });
        // A finished one may since have been purged, or lost in a restore.
        if (answer.headers.get(ASSET_ID_HEADER)) return undefined;
        return { path, offset: offsetOf(answer) };
    } catch (error) {
        if (error instanceof ApiError && error.status === 404) return undefined;
        throw error;
    }
}

async function beginUpload(transfer: Transfer) {
    const { byteSize, details, onBegun } = transfer;
    const metadata = Object.entries(details).map(([name, value]) => `${name} ${base64(value)}`);
    const headers = { 'Upload-Length': `${byteSize}`, 'Upload-Metadata': metadata.join(',') };
    const answer = await call(transfer, { method: 'POST', path: UPLOADS_PATH, headers });
    // Only the id is taken, since the server's address may change and a proxy may rewrite it.
    const path = `${UPLOADS_PATH}/${answer.headers.get('location')?.split('/').at(-1)}`;
    await onBegun(path);
    return { path, offset: 0 };
}

const proxyLimit = (refused: ApiError): ApiError =>
    new ApiError(
        refused.status,
        refused.code,
        `${refused.message}\nA proxy in front of the server refuses even ` +
            `${SMALLEST_PART / 1024} kB at a time. Raise its limit on uploads.`
    );

/** Gives no answer when the same bytes are to be tried again in smaller parts. */
async function sendPart(
    transfer: Transfer,
    path: string,
    start: number
): Promise<TusAnswer | undefined> {
    const { byteSize, limits, signal, onProgress } = transfer;
    const end = Math.min(start + (limits.partBytes ?? LARGEST_PART), byteSize);
    try {
        return await call(transfer, {
            method: 'PATCH',
            path,
            headers: {
                'Content-Type': 'application/offset+octet-stream',
                'Upload-Offset': `${start}`,
            },
            part: { start, end, onProgress: (sent) => onProgress?.(start + sent) },
        });
    } catch (error) {
        if (!(error instanceof ApiError) || signal?.aborted) throw error;
        const isTooLarge = error.code === 'proxy_limit';
        if (!isTooLarge) {
            if (error.status !== 0 && error.status !== 409) throw error;
            // A cut is no failure as long as the upload moves forward.
            const answer = await call(transfer, { method: 'HEAD', path, headers: {} });
            if (offsetOf(answer) > start) return answer;
        }
        // Also after a cut that got nothing through, which is how some proxies refuse.
        if (end - start <= SMALLEST_PART) throw isTooLarge ? proxyLimit(error) : error;
        limits.partBytes = Math.max(SMALLEST_PART, Math.ceil((end - start) / 4));
        return undefined;
    }
}

/** Sends a file over tus, from wherever it got to before. Gives the id of the durable asset. */
export async function sendInParts(transfer: Transfer): Promise<string> {
    const upload = (await findUpload(transfer)) ?? (await beginUpload(transfer));
    for (let { offset } = upload; ; ) {
        const answer = await sendPart(transfer, upload.path, offset);
        if (!answer) continue;
        const assetId = answer.headers.get(ASSET_ID_HEADER);
        if (assetId) return assetId;
        if (!(offsetOf(answer) > offset)) throw new Error('The server took none of the file');
        offset = offsetOf(answer);
    }
}
