import { Worker } from 'node:worker_threads';
import { workerPath } from '../../platform/package';
import type { Tasks } from './vectors.worker';

interface Answer {
    result?: unknown;
    failure?: unknown;
}

/**
 * A thread that holds some of the vectors, and answers in order. It is never replaced, as a pool's
 * would be, since a new one would hold none of them and search would miss photos unnoticed.
 */
export class VectorThread {
    /** The mask that it was last sent. */
    mask?: Uint8Array;
    private readonly waiting: ((answer: Answer) => void)[] = [];
    private causeOfEnd?: unknown;
    private readonly worker = new Worker(workerPath('vectors'), {
        execArgv: [],
        resourceLimits: { maxYoungGenerationSizeMb: 2 },
    })
        .on('message', (answer) => this.waiting.shift()?.(answer))
        .on('error', (error) => this.end(error))
        .on('exit', () => this.end(new Error("Search's thread ended")));

    async ask<Name extends keyof Tasks>(
        name: Name,
        ...input: Parameters<Tasks[Name]>
    ): Promise<ReturnType<Tasks[Name]>> {
        if (this.causeOfEnd) throw this.causeOfEnd;
        this.worker.postMessage([name, input]);
        const { result, failure } = await new Promise<Answer>((take) => this.waiting.push(take));
        if (failure) throw failure;
        return result as ReturnType<Tasks[Name]>;
    }

    async close(): Promise<void> {
        await this.worker.terminate();
    }

    private end(failure: unknown): void {
        this.causeOfEnd ??= failure;
        for (const take of this.waiting.splice(0)) take({ failure });
    }
}
