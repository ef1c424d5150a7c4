import { availableParallelism, totalmem } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SearchStatus } from '@gallery/api';
import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import { createChildPool } from '../platform/child-pool';
import type { Config } from '../platform/config';
import { reasonOf } from '../platform/problem';
import type { SearchModel } from './catalogue';
import { type Everyday, loadEveryday, type Seen } from './everyday';
import type * as ImageModel from './image-model.worker';
import { supplyModel } from './supply';
import type * as TextModel from './text-model.worker';

const memory = Math.min(totalmem(), process.constrainedMemory() || Infinity);

/** Each holds its own copy of the image model, which for `clip` is 650 MB. */
export const IMAGE_PROCESSES = Math.max(
    1,
    Math.min(availableParallelism(), 6, Math.floor(memory / (2.5 * 2 ** 30)))
);

/** Long enough to load a model of a gigabyte from a slow disk. */
const TIMEOUT_MS = 300_000;
const IDLE_MS = 15_000;
const LOADING_PATIENCE_MS = 5000;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export interface Meaning {
    vector: Float32Array;
    contrast: Float32Array;
}

export interface ReadyModel extends SearchModel {
    embedText(text: string): Promise<Meaning>;
    embedPicture(picture: Uint8Array, signal: AbortSignal): Promise<Seen>;
    shrink(picture: Uint8Array, signal: AbortSignal): Promise<Uint8Array>;
}

export interface SearchModelRunner {
    /** Set once the model can be used. It then never changes. */
    ready?: ReadyModel;
    status(): Omit<SearchStatus, 'indexingLeft'> & { hasProblem: boolean };
    /** `chosen` resolves when the model's name is final, and `loaded` when it is ready or has failed. */
    start(): { chosen: Promise<unknown>; loaded: Promise<void> };
    /** Waits out the seconds that loading takes, but never a download. */
    whenLoaded(): Promise<ReadyModel | undefined>;
    stop(): Promise<void>;
}

/** Where searches are answered, the text model stays loaded. The image model's processes leave when they have no work. */
export function runSearchModel(
    choices: [SearchModel, ...SearchModel[]],
    { modelsDir, role }: Pick<Config, 'modelsDir' | 'role'>,
    log: Logger
): SearchModelRunner {
    const supply = supplyModel(choices, modelsDir, log);
    const texts = createChildPool<typeof TextModel>('text-model', {
        size: 1,
        idleMs: role === 'worker' ? IDLE_MS : LONGEST_TIMER_MS,
    });
    const images = createChildPool<typeof ImageModel>('image-model', {
        size: IMAGE_PROCESSES,
        idleMs: IDLE_MS,
    });
    const stopping = new AbortController();
    let failure: string | undefined;
    let loading: Promise<void> | undefined;

    function encode(text: string): Promise<Float32Array> {
        const {
            folder,
            model: { endId, padId },
        } = supply;
        const options = { timeoutMs: TIMEOUT_MS, signal: stopping.signal };
        return texts.run('embedText', { folder, model: { endId, padId }, text }, options);
    }

    function readyWith(everyday: Everyday): ReadyModel {
        const { folder, model } = supply;
        const meanings = new LRUCache<string, Meaning>({
            max: 1000,
            ignoreFetchAbort: true,
            async fetchMethod(text) {
                const vector = await encode(text);
                return { vector, contrast: everyday.contrastOf(vector) };
            },
        });
        return {
            ...model,
            embedText: (text) => meanings.forceFetch(text),
            embedPicture: async (picture, signal) =>
                everyday.see(
                    await images.run(
                        'embedPicture',
                        { folder, picture },
                        { timeoutMs: TIMEOUT_MS, signal }
                    )
                ),
            shrink: (picture, signal) =>
                images.run('shrink', picture, { timeoutMs: TIMEOUT_MS, signal }),
        };
    }

    async function load(): Promise<void> {
        try {
            await encode('warm');
            runner.ready = readyWith(await loadEveryday(supply.folder, encode));
        } catch (error) {
            if (stopping.signal.aborted) return;
            failure = `Cannot load the model in ${supply.folder}: ${reasonOf(error)}. Delete that folder and restart, to download it again.`;
            log.error(failure);
        }
    }

    const runner: SearchModelRunner = {
        status() {
            const hasFailed = failure !== undefined || supply.state === 'refused';
            const isDownloading = supply.state === 'downloading';
            const ofLoading = runner.ready ? 'ready' : 'loading';
            return {
                state: hasFailed ? 'failed' : isDownloading ? 'downloading' : ofLoading,
                model: supply.model.name,
                progress: isDownloading ? supply.progress : null,
                isSteppedDown: supply.model !== choices[0],
                notice: failure ?? supply.notice,
                hasProblem: failure !== undefined || supply.hasProblem,
            };
        },
        start() {
            const supplied = supply.start();
            const loaded = supplied.then((isThere) => {
                if (isThere) loading = load();
                return loading;
            });
            return { chosen: choices.length === 1 ? Promise.resolve() : supplied, loaded };
        },
        async whenLoaded() {
            if (!runner.ready && loading) {
                await Promise.race([
                    loading,
                    sleep(LOADING_PATIENCE_MS, undefined, { ref: false }),
                ]);
            }
            return runner.ready;
        },
        async stop() {
            supply.stop();
            stopping.abort();
            await Promise.all([texts.close(), images.close()]);
        },
    };
    return runner;
}
