import type { Chip } from '@gallery/api';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';

export function PersonFace({ chip, size }: { chip: Chip; size: number }): ReactElement {
    return <Avatar name={chip.label} size={size} />;
}
