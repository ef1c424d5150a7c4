import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Calendar } from '@/components/media/calendar';
import { useGrid, useScene } from '@/components/media/control/grid';
import { photosOf } from '@/components/media/model/day-index';
import { periodName } from '@/components/media/model/labels';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useIsWide } from '@/theme';

export function DateSheet({
    isOpen,
    onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
    const { moving, zooming, scene } = useGrid();
    const index = useScene(({ list }) => list.index);

    function go(period: string): void {
        Keyboard.dismiss();
        onClose();
        const isOverview = scene.getState().layout.outline.level !== 'days';
        if (isOverview && period.length > 7) zooming.to('medium');
        moving.toPeriod(period);
        const { from, to } = photosOf(index, period);
        if (from === to) showToast(`Nothing from ${periodName(period)}. This is the nearest.`);
    }

    return (
        <Sheet title="Go to a date" isOpen={isOpen} onClose={onClose}>
            <Calendar
                value={moving.position()?.day ?? index.days[0]}
                marked={index.days}
                isTyping={useIsWide()}
                onChoose={go}
                onChoosePeriod={go}
            />
        </Sheet>
    );
}
