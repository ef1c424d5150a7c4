import { type Chip, filterOfChips, type Reading, type Sentence, withoutSource } from '@gallery/api';
import { chipsOf } from './chips';
import { IDIOMS } from './english';
import { photoFiller, requestFiller } from './filler';
import { findMentions } from './mentions';
import { subjectOf, takeUnwanted } from './subject';
import { nameKey, tokenize, withLiterals } from './tokens';
import type { Vocabulary } from './vocabulary';

/** With a place named, these say why the photos were taken, not what they show. */
const JOURNEY =
    /^(?:road )?(?:trips?|vacations?|holidays?|visits?|travels?|stay|time|day|weekend|honeymoon)$/i;

/** Beside a filter: "Ben when he was a baby" asks for a baby. */
const RECOLLECTION = /^(?:when )?(?:he|she|they|i|we) (?:was|were) (?:an? )?/i;

const meaningOf = (chip: Chip): string => JSON.stringify(withoutSource(chip));

/** Reads a sentence as filters plus a subject. */
export function parseSentence(
    { text, chips: setByHand, plain, today }: Required<Sentence>,
    vocabulary: Vocabulary
): Reading {
    const isName = (key: string) => vocabulary.people.has(key);
    const literals = [...plain.map(nameKey), ...IDIOMS.filter((key) => !isName(key))];
    const tokens = withLiterals(tokenize(text), literals);
    const used = requestFiller(tokens);
    const said = chipsOf(text, tokens, findMentions(tokens, used, vocabulary, today));
    for (const token of said.used) used.add(token);
    const without = takeUnwanted(text, tokens, used);
    for (const token of photoFiller(tokens, (each) => used.has(each))) used.add(token);
    const rest = subjectOf(text, tokens, used);
    const isLoose = said.chips.length > 0 && tokens.every(({ quoted }) => quoted === undefined);
    const subject = isLoose ? rest.replace(RECOLLECTION, '') : rest;
    const isJourney = JOURNEY.test(subject) && said.chips.some(({ type }) => type === 'place');
    const phrases = tokens.flatMap(({ quoted }) => quoted || []);
    const seen = new Set<string>();
    const chips = [
        ...said.chips.filter((chip) => !seen.has(meaningOf(chip)) && seen.add(meaningOf(chip))),
        ...setByHand.map(withoutSource),
    ];
    return {
        subject: isJourney && phrases.length === 0 ? '' : subject,
        without,
        phrases,
        chips,
        filter: filterOfChips(chips, today),
    };
}
