import {
    dayText,
    deviceWallClockMs,
    filterOfChips,
    type Reading,
    type Sentence,
} from '@gallery/api';
import type { Database } from '../platform/database';

/** What a sentence means in this user's library. */
export async function readSentence(
    _db: Database,
    _userId: string,
    { text, chips, today = dayText(deviceWallClockMs(new Date())) }: Sentence
): Promise<Reading> {
    const filter = filterOfChips(chips, today);
    return { subject: text.trim(), without: [], phrases: [], chips, filter };
}
