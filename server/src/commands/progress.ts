import cliProgress from 'cli-progress';

const { Format, Presets, SingleBar } = cliProgress;

/** Shows a bar for the time of `work`. A log gets a line every 10 s. */
export async function withProgress<Result>(
    work: (onProgress: (done: number, total: number, note?: string) => void) => Promise<Result>
): Promise<Result> {
    const bar = new SingleBar(
        {
            format: '{bar} {percentage}%  {note}  {eta_formatted}',
            // With no pace to go by, the library gives "NULL" or "INF".
            formatTime: (seconds, options) =>
                seconds > 0 ? `${Format.TimeFormat(seconds, options, 1)} left` : '',
            barsize: 30,
            etaBuffer: 200,
            clearOnComplete: true,
            noTTYOutput: true,
            notTTYSchedule: 10_000,
        },
        Presets.shades_classic
    );
    return work((done, total, note = `${done} of ${total} files`) => {
        if (bar.isActive) bar.update(done, { note });
        else bar.start(total, done, { note });
    }).finally(() => bar.stop());
}

/** A file's name may hold escapes that a terminal would obey. */
export const printable = (text: string): string => text.replace(/\p{Cc}/gu, '?');
