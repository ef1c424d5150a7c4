let numbers: Intl.NumberFormat | undefined;

export function formatNumber(count: number): string {
    // The first use of Intl loads its tables, which opening the app need not wait for.
    if (count < 1000) return String(count);
    numbers ??= new Intl.NumberFormat();
    return numbers.format(count);
}

/** `1 item`, `1,200 items` */
export const counted = (count: number, one: string, many = `${one}s`): string =>
    `${formatNumber(count)} ${count === 1 ? one : many}`;

const UNITS = ['bytes', 'kB', 'MB', 'GB', 'TB'];

export function formatBytes(bytes: number): string {
    const power = Math.min(UNITS.length - 1, Math.floor(Math.log10(Math.max(1, bytes)) / 3));
    return `${Number((bytes / 1000 ** power).toPrecision(3))} ${UNITS[power]}`;
}
