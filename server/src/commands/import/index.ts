import { existsSync } from 'node:fs';
import { type ImportReport, importFiles, newReport } from '@gallery/api/importing';
import { Presets, SingleBar } from 'cli-progress';
import { Problem } from '../../platform/problem';
import { whileSignedIn } from '../sign-in';
import { summary } from './summary';
import { findFiles } from './walk';

/** Draws the report until the function that it returns is called. A log gets a line every 10 s. */
function showProgress(report: ImportReport): () => void {
    const bar = new SingleBar(
        {
            format: '{bar} {percentage}%  {files}  {eta_formatted} left',
            barsize: 30,
            etaBuffer: 200,
            clearOnComplete: true,
            noTTYOutput: true,
            notTTYSchedule: 10_000,
        },
        Presets.shades_classic
    );
    const timer = setInterval(() => {
        const files = `${report.doneFiles} of ${report.totalFiles} files`;
        if (report.doneBytes === 0) return;
        if (bar.isActive) bar.update(report.doneBytes, { files });
        else bar.start(report.totalBytes, report.doneBytes, { files });
    }, 200);
    return () => {
        clearInterval(timer);
        bar.stop();
    };
}

export async function importPaths(
    paths: string[],
    { server, restoreDeleted }: { server: string; restoreDeleted?: boolean }
): Promise<void> {
    const missing = paths.find((path) => !existsSync(path));
    if (missing !== undefined) throw new Problem(`There is no file or folder at "${missing}".`);

    await whileSignedIn(server, async (client) => {
        const report = newReport();
        console.error('Looking for photos and videos…');
        const files = await findFiles(paths, report.failed);
        const interruption = new AbortController();
        process.once('SIGINT', () => {
            report.stoppedBy = 'Interrupted';
            interruption.abort();
        });
        await importFiles(client, files, report, {
            restoreDeleted,
            signal: interruption.signal,
        }).finally(showProgress(report));
        const { processing } = await client.assets.progress().catch(() => ({ processing: 0 }));
        console.log(summary(report, processing));
        if (report.stoppedBy || report.failed.length > 0) process.exitCode = 1;
    });
}
