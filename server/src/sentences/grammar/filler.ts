import { GLUE, NEGATORS, PHOTO_NOUNS } from './english';
import { keysOf, type Token } from './tokens';

const PHOTOS = `(?:${[...PHOTO_NOUNS].join('|')})`;
const VIDEOS = '(?:videos?|clips)';

/** How a request begins: "could you please show me all my". */
const REQUEST = new RegExp(
    [
        '^(?:(?:hey|hi|ok|please|(?:can|could|would|will) (?:you|i)) )*',
        '(?:(?:i want|i need|id like|i would like|im looking for|i am looking for|let me) (?:to )?)?',
        '(?:(?:show|give|get|bring|find) (?:me|us) (?:up )?',
        `|(?:see|get|display|list|view) (?=(?:all|my|our|the|some|any|every|${PHOTOS}|${VIDEOS}) )`,
        '|(?:show|find|search for|search|look for|looking for|look up|pull up|bring up|where (?:is|are)',
        '|do (?:i|we) have|did (?:i|we) take|(?:is|are) there) (?=.))?',
        '(?:(?:all|any|every|some) (?:of )?(?=(?:my|our|the) |.*(?:photo|pic|image|video))',
        '|all $)?(?:(?:my|our) (?=.))?',
    ].join('')
);

/** Both, and so neither as a filter. */
const ANY_MEDIA = new RegExp(`^(?:${PHOTOS} (?:and|or) ${VIDEOS}|${VIDEOS} (?:and|or) ${PHOTOS})$`);

/** After these, a photo is something that the picture shows. */
const SHOWS_A_PHOTO = /^(?:taking|takes|take|holding|framed|hanging|with|for|at|tequila|vodka)$/;
const AGE = /^(?:recent|latest|newest|best)$/;

/** The tokens of "show me all my" and of "photos and videos", which name no filter. */
export function requestFiller(tokens: Token[]): Set<Token> {
    const [request = ''] = REQUEST.exec(`${keysOf(tokens)} `) ?? [];
    const filler = new Set(tokens.slice(0, request.split(' ').length - 1));
    for (let at = 0; at < tokens.length; at++) {
        const three = tokens.slice(at, at + 3);
        if (ANY_MEDIA.test(keysOf(three))) for (const token of three) filler.add(token);
    }
    return filler;
}

/** The "photos" of "photos of dogs" and "dog photos", but not of "photo booth". */
export function photoFiller(tokens: Token[], isUsed: (token: Token) => boolean): Token[] {
    const isEmpty = (token?: Token): boolean =>
        !token || isUsed(token) || GLUE.has(token.key) || NEGATORS.has(token.key);
    return tokens.flatMap((token, at) => {
        const [before, after] = [tokens[at - 1], tokens[at + 1]];
        if (AGE.test(token.key)) {
            const namesMedia = after && (isUsed(after) || PHOTO_NOUNS.has(after.key));
            return namesMedia ? [token] : [];
        }
        if (!PHOTO_NOUNS.has(token.key) || isUsed(token)) return [];
        const earlier = tokens.slice(0, at);
        const opens = earlier.every((each) => isEmpty(each) || AGE.test(each.key));
        const isOnWall = /^on (?:a|the|my|our) wall$/.test(keysOf(tokens.slice(at + 1, at + 4)));
        if (opens) return (isEmpty(after) || token.key === 'photos') && !isOnWall ? [token] : [];
        const isShown = earlier.slice(-2).some(({ key }) => SHOWS_A_PHOTO.test(key));
        const endsRequest =
            !after || isUsed(after) || (after.key === 'of' && at < 3 && token.key.endsWith('s'));
        return endsRequest && !isShown && (!isEmpty(before) || (before && isUsed(before)))
            ? [token]
            : [];
    });
}
