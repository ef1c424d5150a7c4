import { SEARCH_LIMIT, type SearchStatus } from '@gallery/api';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';
import { PhotoGrid } from '@/components/media/photo-grid';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { resultActions } from '../actions';
import type { Answer } from '../hooks/use-answer';
import { chipLabel, quoted, tilesOf } from '../utils/labels';
import { chipKey, type Query, withoutChip, withPlain } from '../utils/query';
import { StatusNote } from './status-note';
import { Strip } from './strip';

interface Props {
    answer: Answer;
    onAsk(query: Query): void;
}

/** One tap takes back a wrong guess. */
function JustWords({ answer: { query, result }, onAsk }: Props): ReactElement | null {
    const said = new Set(result.reading.chips.flatMap(({ source }) => source?.words ?? []));
    if (said.size === 0) return null;
    return (
        <Strip label="Wrong guesses">
            <Text variant="note" tone="soft">
                Not a filter?
            </Text>
            {[...said].map((words) => (
                <Pressable
                    key={words}
                    role="button"
                    aria-label={`Search for ${quoted(words)} as plain words`}
                    onPress={() => onAsk(withPlain(query, words))}
                    className="min-h-11 min-w-11 justify-center active:opacity-60"
                >
                    <Text variant="note" tone="action">
                        {quoted(words)}
                    </Text>
                </Pressable>
            ))}
        </Strip>
    );
}

function ShowClosest({ answer: { query, result }, onAsk }: Props): ReactElement | null {
    if (!result.hasCloser) return null;
    return (
        <Button
            kind="quiet"
            label="Show closest"
            onPress={() => onAsk({ ...query, closest: true })}
        />
    );
}

function NoMatches(props: Props): ReactElement {
    const { query, result } = props.answer;
    const { chips, subject } = result.reading;
    const droppable = chips.filter((_, index) => result.droppable.includes(index));
    const hint = subject
        ? `Nothing ${result.isWordsOnly ? 'has the words' : 'looks like'} ${quoted(subject)}.`
        : 'Nothing in your library fits this.';
    return (
        <Notice
            icon={SearchX}
            message="No matches"
            detail={droppable.length > 0 ? 'There are some with one filter fewer.' : hint}
        >
            <View className="gap-2">
                {droppable.map((chip) => (
                    <Button
                        key={chipKey(chip)}
                        kind="tinted"
                        label={`Drop ${quoted(chipLabel(chip))}`}
                        onPress={() => props.onAsk(withoutChip(query, chip))}
                    />
                ))}
                <ShowClosest {...props} />
            </View>
        </Notice>
    );
}

function Ending(props: Props): ReactElement {
    const { isLimited, hasCloser } = props.answer.result;
    const note = isLimited
        ? `These are the best ${SEARCH_LIMIT}. Add a date, a place or a person to reach the rest.`
        : hasCloser && 'That is all that clearly matches.';
    return (
        <View className="items-center gap-3 px-6 py-6">
            {note && (
                <Text variant="detail" tone="soft" className="text-center">
                    {note}
                </Text>
            )}
            <ShowClosest {...props} />
        </View>
    );
}

/** Filters alone open the dated grid; anything else is ranked. It is not drawn again for a key. */
export const Results = memo(function Results({
    status,
    ...props
}: Props & { status?: SearchStatus }): ReactElement {
    const { result } = props.answer;
    const isDated = result.isDated && result.total > 0;
    const tiles = useMemo(() => (isDated ? undefined : tilesOf(result)), [isDated, result]);
    return (
        <PhotoGrid
            filter={isDated ? result.reading.filter : undefined}
            tiles={tiles}
            actions={resultActions(result)}
            header={
                <>
                    {!result.isDated && (
                        <StatusNote status={status} hasResults={result.total > 0} />
                    )}
                    <JustWords {...props} />
                </>
            }
            footer={!isDated && <Ending {...props} />}
            empty={<NoMatches {...props} />}
        />
    );
});
