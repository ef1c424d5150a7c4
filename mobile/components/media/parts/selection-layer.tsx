import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { SelectionBar } from '@/lib/selection/components/selection-bar';
import { useGrid, useScene } from '../control/grid';
import { pickedFrom } from '../model/choice';
import type { PhotoGridProps } from '../photo-grid';

type Props = Pick<PhotoGridProps, 'filter' | 'actions' | 'onPick' | 'onSelecting'>;

/** Tells the screen what is selected, and unless the grid is a picker, offers the actions. */
export function SelectionLayer({
    filter,
    actions,
    onPick,
    onSelecting,
}: Props): ReactElement | null {
    const { choosing } = useGrid();
    const choice = useScene((scene) => scene.choice);
    const picked = useMemo(() => pickedFrom(choice), [choice]);
    const isSelecting = picked.count > 0;

    const tellPicked = useEffectEvent(onPick ?? (() => {}));
    const tellSelecting = useEffectEvent(onSelecting ?? (() => {}));
    useEffect(() => void tellPicked(picked), [picked]);
    useEffect(() => void tellSelecting(isSelecting), [isSelecting]);

    if (!isSelecting || onPick) return null;
    return <SelectionBar {...picked} filter={filter} actions={actions} onClear={choosing.clear} />;
}
