import pino, { type Logger } from 'pino';

function asSentence(entry: string): string {
    const { level: _level, time: _time, msg, err, ...details } = JSON.parse(entry);
    const parts = [msg, Object.keys(details).length > 0 && JSON.stringify(details), err?.stack];
    return `${parts.filter(Boolean).join(' ')}\n`;
}

/** Sentences for a person at a terminal, and JSON lines for whatever else reads them. */
export function createLog(level: string): Logger {
    const { stderr } = process;
    const terminal = { write: (entry: string) => stderr.write(asSentence(entry)) };
    return pino({ level, base: undefined }, stderr.isTTY ? terminal : stderr);
}
