import type { ChipType, Chip as Filter } from '@gallery/api';
import Ban from 'lucide-react-native/icons/ban';
import Quote from 'lucide-react-native/icons/quote';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Thumbnail } from '@/components/media/thumbnail';
import { Chip } from '@/components/ui/chip';
import { openViewer } from '@/lib/viewer/open';
import type { Answer } from '../hooks/use-answer';
import { chipIcon, chipLabel, FILTERS } from '../utils/labels';
import { chipKey, type Query, withoutChip, withoutLike, withoutPlain } from '../utils/query';
import { type Editing, FilterSheet } from './sheets/filter-sheet';
import { Strip } from './strip';

interface Props {
    draft: Query;
    answer?: Answer;
    onAsk(query: Query): void;
    onEditText(): void;
}

/** What was understood and what was set by hand, then the filters that can be added. */
export function FilterChips({ draft, answer, onAsk, onEditText }: Props): ReactElement {
    const [editing, setEditing] = useState<Editing>();
    const [isOpen, setIsOpen] = useState(false);
    const reading = answer?.result.reading;
    const chips = [...(reading?.chips.filter(({ source }) => source) ?? []), ...draft.chips];
    const queryOf = (chip?: Filter): Query =>
        chip?.source && answer ? { ...draft, text: answer.query.text } : draft;
    const { like } = draft;
    const addable = (Object.keys(FILTERS) as ChipType[]).filter(
        (type) => type !== 'date' || !chips.some((chip) => chip.type === 'date' && !chip.negated)
    );

    function edit(type: ChipType, chip?: Filter): void {
        Keyboard.dismiss();
        setEditing({ type, chip, query: queryOf(chip) });
        setIsOpen(true);
    }
    return (
        <>
            {/* A new key scrolls it back to its start, where a new chip stands. */}
            <Strip key={chips.length} label="Filters">
                {like && (
                    <>
                        <View className="h-8 w-8 overflow-hidden rounded-md bg-line">
                            <Thumbnail id={like} />
                        </View>
                        <Chip
                            isSet
                            label="Like this photo"
                            onPress={() => openViewer({ id: like, filter: { scope: 'all' } })}
                            onRemove={() => onAsk(withoutLike(draft))}
                        />
                    </>
                )}
                {chips.map((chip) => (
                    <Chip
                        key={chipKey(chip)}
                        isSet
                        label={chipLabel(chip)}
                        icon={chipIcon(chip)}
                        onPress={() => edit(chip.type, chip)}
                        onRemove={() => onAsk(withoutChip(queryOf(chip), chip))}
                    />
                ))}
                {reading?.without.map((words) => (
                    <Chip
                        key={words}
                        isSet
                        icon={Ban}
                        label={`Without ${words}`}
                        onPress={onEditText}
                    />
                ))}
                {draft.plain.map((words) => {
                    const readAgain = (): void => onAsk(withoutPlain(draft, words));
                    return (
                        <Chip
                            key={words}
                            icon={Quote}
                            label={words}
                            onPress={readAgain}
                            onRemove={readAgain}
                        />
                    );
                })}
                {addable.map((type) => (
                    <Chip
                        key={type}
                        label={FILTERS[type].name}
                        icon={FILTERS[type].icon}
                        onPress={() => edit(type)}
                    />
                ))}
            </Strip>
            {editing && (
                <FilterSheet
                    {...editing}
                    isOpen={isOpen}
                    onClose={() => setIsOpen(false)}
                    onAsk={onAsk}
                />
            )}
        </>
    );
}
