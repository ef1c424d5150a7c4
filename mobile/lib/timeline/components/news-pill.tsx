import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useEffect } from 'react';
import { Pressable } from 'react-native';
import { useGrid, useScene, useSight } from '@/components/media/control/grid';
import { photosOf } from '@/components/media/model/day-index';
import { rectOf } from '@/components/media/model/layout';
import { FloatingPill } from '@/components/media/parts/floating-pill';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { counted } from '@/utils/format';

const SHOWN_MS = 20_000;

/** Tells of photos that came by themselves and lie out of sight. A tap goes to them. */
export function NewsPill(): ReactElement | null {
    const { sight, moving } = useGrid();
    const news = useSight((now) => now.news);
    const barHeight = useSight((now) => now.barHeight);
    const layout = useScene((scene) => scene.layout);
    const index = useScene(({ list }) => list.index);
    const height = useScene(({ frame }) => frame.height);
    const direction = useSight(({ top }) => {
        if (!news || index.total === 0) return 0;
        const { y } = rectOf(layout, layout.outline.cellOf(photosOf(index, news.day).from));
        return y < top ? -1 : y > top + height ? 1 : 0;
    });
    useEffect(() => {
        if (!news) return;
        const timer = setTimeout(
            () => sight.setState({ news: undefined }),
            direction ? SHOWN_MS : 0
        );
        return () => clearTimeout(timer);
    }, [sight, news, direction]);

    if (!news || direction === 0) return null;
    return (
        <Pressable
            role="button"
            aria-live="polite"
            onPress={() => moving.toPeriod(news.day)}
            className="absolute min-h-11 justify-center self-center active:opacity-70"
            style={{ top: barHeight + layout.titleHeight + 4 }}
        >
            <FloatingPill className="gap-1.5 py-2 pl-3 pr-4">
                <Icon icon={direction < 0 ? ArrowUp : ArrowDown} size={16} tone="white" />
                <Text variant="label" tone="white">
                    {counted(news.count, 'new photo')}
                </Text>
            </FloatingPill>
        </Pressable>
    );
}
