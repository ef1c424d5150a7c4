import { misspelt } from '../names/spelling';
import { entries } from './english';
import type { Token } from './tokens';

const spelledOut = (list: string): Map<string, string> =>
    new Map(
        entries(list).flatMap((entry) => {
            const [word = '', ...shortForms] = entry.split(' ');
            return shortForms.map((short) => [short, word] as const);
        })
    );

const SHORT_FORMS = spelledOut(`
    photos fotos pix piccies imgs, photo foto, people ppl, please pls plz, year yr, years yrs
    month mth, months mos mths, week wk, weeks wks, weekend wknd, night nite, tonight tonite tonights
    yesterday yday yesterdays, today todays 2day, monday mon, tuesday tue tues, wednesday weds
    thursday thu thur thurs, friday fri`);

/** Words of their own, except in "last sat" and "on wed". */
const SHORT_DAYS = spelledOut('wednesday wed, saturday sat, sunday sun');

/** A slip in a shorter month makes a name too easily: "Marco", "Augusta". */
const OFTEN_MISSPELT = new Map(
    `january february september october november december christmas halloween yesterday
    photos pictures picture videos video screenshots screenshot favorites favourites`
        .split(/\s+/)
        .map((word) => [word, word])
);
const SHORTEST_MISSPELLING = 5;

function fullKey(key: string, before?: Token, after?: Token): string | undefined {
    if (/^2k\d\d$|^\d{4}ish$/.test(key)) return key.replace('k', '0').slice(0, 4);
    if (key === 'n') return before && after && 'and';
    const day = /^(?:last|past|on)$/.test(before?.key ?? '') ? SHORT_DAYS.get(key) : undefined;
    return day ?? SHORT_FORMS.get(key) ?? misspelt(OFTEN_MISSPELT, key, SHORTEST_MISSPELLING);
}

/** Gives short and misspelt forms of the grammar's own words their full keys. */
export const withFullKeys = (tokens: Token[], isName: (key: string) => boolean): Token[] =>
    tokens.map((token, at) => {
        const key = !isName(token.key) && fullKey(token.key, tokens[at - 1], tokens[at + 1]);
        return key ? { ...token, key } : token;
    });
