import sanitize from 'sanitize-filename';

/** File systems take 255 bytes, and a number and a sidecar's ending may yet be added. */
const MOST_BYTES = 230;

function safeParts(wanted: string): [stem: string, extension: string] {
    const extension = wanted.match(/(?<=.)\.\w{1,10}$/s)?.[0] ?? '';
    const stem = wanted.slice(0, wanted.length - extension.length);
    const safe = sanitize(stem, { replacement: '_' }).replace(/^\.+/, '_') || 'photo';
    const { read } = new TextEncoder().encodeInto(safe, new Uint8Array(MOST_BYTES));
    return [safe.slice(0, read), extension];
}

/** Names that fold alike are one file on macOS. */
export const folded = (name: string): string => name.normalize().toLowerCase();

/** Gives each file a safe name that no earlier one has. */
export function distinctNames(): (wanted: string) => string {
    const uses = new Map<string, number>();
    function claim(stem: string, extension: string): string {
        const slot = folded(stem + extension);
        const count = uses.get(slot) ?? 0;
        uses.set(slot, count + 1);
        return count === 0 ? stem + extension : claim(`${stem} (${count + 1})`, extension);
    }
    return (wanted) => claim(...safeParts(wanted));
}
