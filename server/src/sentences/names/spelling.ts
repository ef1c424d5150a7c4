import { isKnownWord } from '../grammar/english';
import { keysOf, type Token } from '../grammar/tokens';

/** No name takes more tokens than this. */
const LONGEST_NAME = 6;

/** Whether one letter was added, dropped, changed or swapped with its neighbour. */
function isSlipFor(typed: string, name: string): boolean {
    if (Math.abs(typed.length - name.length) > 1) return false;
    let at = 0;
    while (at < typed.length && typed[at] === name[at]) at++;
    const goesOn = (inTyped: number, inName: number): boolean =>
        typed.slice(at + inTyped) === name.slice(at + inName);
    // Most changes to a short name make another name: Ben and Bev, Mary and Marty.
    const mayAdd = name.length > 4 || typed[at] === typed[at - 1] || typed === `${name}s`;
    const isSwap = typed[at] === name[at + 1] && typed[at + 1] === name[at] && goesOn(2, 2);
    return isSwap || goesOn(0, 1) || (mayAdd && goesOn(1, 0)) || (name.length > 3 && goesOn(1, 1));
}

/** The longest name of the index that begins at this token. */
export function nameAt<Entry>(
    index: Map<string, Entry>,
    tokens: Token[],
    from: number
): { entry: Entry; to: number } | undefined {
    for (let to = Math.min(from + LONGEST_NAME, tokens.length); to > from; to--) {
        const entry = index.get(keysOf(tokens.slice(from, to)));
        if (entry) return { entry, to };
    }
    return undefined;
}

/** The entry that a key misspells. A real word is never taken for a slip. */
export function misspelt<Entry>(
    index: Map<string, Entry>,
    key: string,
    shortest: number
): Entry | undefined {
    if (key.length < shortest || !/^[\p{L} ]+$/u.test(key) || key.split(' ').every(isKnownWord))
        return undefined;
    for (const [name, entry] of index) {
        if (name[0] === key[0] && name.length >= shortest && isSlipFor(key, name)) return entry;
    }
    return undefined;
}
