import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChoiceSheet } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import type { Answer } from '../hooks/use-answer';
import { countOf } from '../utils/labels';
import type { Query } from '../utils/query';

const ORDERS = { best: 'Best first', date: 'Newest first' } satisfies Record<
    Query['order'],
    string
>;

/** How many results there are, and in which order. */
export function Summary({
    answer: { query, result },
    onAsk,
}: {
    answer: Answer;
    onAsk(query: Query): void;
}): ReactElement {
    const [isChoosing, setIsChoosing] = useState(false);
    return (
        <View className="min-h-11 flex-row items-center pl-4 pr-1">
            <Text variant="label" role="status" className="flex-1">
                {countOf(result)}
            </Text>
            {!result.isDated && result.total > 1 && (
                <Button
                    kind="bare"
                    size="small"
                    icon={ArrowDownUp}
                    label={ORDERS[query.order]}
                    onPress={() => {
                        Keyboard.dismiss();
                        setIsChoosing(true);
                    }}
                />
            )}
            <ChoiceSheet
                title="Order"
                isOpen={isChoosing}
                onClose={() => setIsChoosing(false)}
                choices={(['best', 'date'] as const).map((order) => ({
                    label: ORDERS[order],
                    isChosen: order === query.order,
                    onPress: () => onAsk({ ...query, order }),
                }))}
            />
        </View>
    );
}
