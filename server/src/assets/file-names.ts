import { extname } from 'node:path';
import sanitize from 'sanitize-filename';

/** Gives each file a safe name that no earlier one has, even where letter case is ignored. */
export function distinctNames(): (wanted: string) => string {
    const uses = new Map<string, number>();
    return function name(wanted): string {
        const safe = sanitize(wanted, { replacement: '_' }).replace(/^\.+/, '_') || 'photo';
        const count = uses.get(safe.toLowerCase()) ?? 0;
        uses.set(safe.toLowerCase(), count + 1);
        if (count === 0) return safe;
        const extension = extname(safe).slice(0, 10);
        // Short enough that the cut to 255 bytes can never take the number off again.
        const stem = [...safe.slice(0, safe.length - extension.length)].slice(0, 50).join('');
        return name(`${stem} (${count + 1})${extension}`);
    };
}
