import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { reasonOf } from '../platform/problem';
import type { Model } from './catalogue';
import { downloadModel, hubUrl, missingFiles, Refusal } from './download';

const [FIRST_RETRY_MS, LONGEST_RETRY_MS] = [1000, 300_000];

/** The getting of a model's files. Its fields change as that goes on. */
export interface ModelSupply<Row extends Model> {
    state: 'downloading' | 'ready' | 'refused';
    /** The one that is being fetched, or is ready. */
    model: Row;
    folder: string;
    /** From 0 to 1. */
    progress: number;
    /** What is awaited and what to do about it, or why an earlier choice was passed over. */
    notice: string | null;
    /** The last attempt failed, and `notice` says why. */
    hasProblem: boolean;
    /** Resolves with whether the files are there: false after a refusal of all, or a stop. */
    start(): Promise<boolean>;
    stop(): void;
}

function byHand(model: Model, folder: string): string {
    const files = missingFiles(model, folder).map((file) => `${file.path} (${hubUrl(file)})`);
    return files.length > 0 ? ` To do it by hand, copy into ${folder}: ${files.join(', ')}.` : '';
}

/** Gets the first of `choices` that the hub does not refuse. Any other failure is retried. */
export function supplyModel<Row extends Model>(
    choices: [Row, ...Row[]],
    modelsDir: string,
    log: Pick<Logger, 'info' | 'warn'>
): ModelSupply<Row> {
    const stopping = new AbortController();
    const { signal } = stopping;

    let lastLogged: string | undefined;
    /** A server without internet tries for ever, and must not fill its log with that. */
    function logOnce(level: 'info' | 'warn', line: string): void {
        if (line !== lastLogged) log[level](line);
        lastLogged = line;
    }

    async function attempt({ model, folder }: ModelSupply<Row>): Promise<void> {
        const isMissing = missingFiles(model, folder).length > 0;
        const downloading = (percent: number) => `Downloading the model ${model.name}: ${percent}%`;
        const onProgress = (share: number): void => {
            if (share < 1) logOnce('info', downloading(Math.floor(share * 4) * 25));
            Object.assign(supply, { progress: share, hasProblem: false });
            supply.notice = downloading(Math.floor(share * 100));
        };
        await downloadModel(model, folder, { signal, onProgress });
        if (isMissing) log.info(`The model ${model.name} is ready, in ${folder}`);
    }

    async function obtain(model: Row): Promise<boolean> {
        const folder = join(modelsDir, model.name);
        Object.assign(supply, { model, folder, progress: 0, hasProblem: false });
        supply.notice = `Downloading the model ${model.name}`;
        for (let wait = FIRST_RETRY_MS; ; wait = Math.min(wait * 2, LONGEST_RETRY_MS)) {
            try {
                await attempt(supply);
                return true;
            } catch (error) {
                if (signal.aborted) return false;
                const isRefused = error instanceof Refusal;
                const reason = reasonOf((error as Error).cause ?? error);
                const next = isRefused
                    ? 'It is asked for again at the next start.'
                    : 'Trying again.';
                const failure = `Cannot download the model ${model.name}: ${reason}. ${next}`;
                Object.assign(supply, {
                    notice: failure + byHand(model, folder),
                    hasProblem: true,
                });
                if (isRefused && model !== choices.at(-1)) return false;
                logOnce('warn', `${failure} Settings → Jobs tells how to copy it in by hand.`);
                if (isRefused) return false;
                await sleep(wait, undefined, { signal }).catch(() => {});
            }
        }
    }

    const supply: ModelSupply<Row> = {
        state: 'downloading',
        model: choices[0],
        folder: join(modelsDir, choices[0].name),
        progress: 0,
        notice: null,
        hasProblem: false,
        async start() {
            for (const model of choices) {
                if (signal.aborted) return false;
                if (!(await obtain(model))) continue;
                const steppedDown = `Search finds less than it could: the download site refused the model ${choices[0].name}, so a smaller one is in use. The server asks again at its next start.`;
                supply.notice = model === choices[0] ? null : steppedDown;
                if (supply.notice) log.warn(supply.notice);
                Object.assign(supply, { state: 'ready', hasProblem: false });
                return !signal.aborted;
            }
            supply.state = 'refused';
            return false;
        },
        stop: () => stopping.abort(),
    };
    return supply;
}
