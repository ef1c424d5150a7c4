import type { Memory } from '@gallery/api';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Thumbnail } from '@/components/media/thumbnail';
import { Text } from '@/components/ui/text';
import { useMemories } from '../hooks/queries';
import { memoryTitle } from '../utils/title';

function Card({ day, coverId }: Memory): ReactElement {
    const navigation = useNavigation();
    return (
        <Pressable
            role="button"
            onPress={() => navigation.navigate('Story', { day })}
            className="h-40 w-[120px] justify-end overflow-hidden rounded-[20px] bg-line p-2.5 active:opacity-80"
        >
            <Thumbnail id={coverId} />
            <LinearGradient
                colors={['#0000', '#000c']}
                locations={[0.45, 1]}
                style={StyleSheet.absoluteFill}
            />
            <Text variant="label" tone="white" maxFontSizeMultiplier={1.5} className="font-bold">
                {memoryTitle(day)}
            </Text>
        </Pressable>
    );
}

/** A card for each earlier year that has photos of today's date, or nothing at all. */
export function MemoriesRow(): ReactElement | null {
    const memories = useMemories();
    if (memories.length === 0) return null;
    return (
        <ScrollView
            horizontal
            aria-label="Memories"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ gap: 10, paddingHorizontal: 16, paddingVertical: 6 }}
        >
            {memories.map((memory) => (
                <Card key={memory.day} {...memory} />
            ))}
        </ScrollView>
    );
}
