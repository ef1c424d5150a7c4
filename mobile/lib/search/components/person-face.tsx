import type { Chip } from '@gallery/api';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { FaceCircle } from '@/lib/people/components/face-circle';
import { usePeople } from '@/lib/people/hooks/queries';

/** Someone known only from shared photos is drawn by their initials. */
export function PersonFace({ chip, size }: { chip: Chip; size: number }): ReactElement {
    const ids = chip.type === 'person' ? chip.ids : [];
    const person = usePeople().data?.people.find(({ id }) => ids.includes(id));
    return person ? (
        <FaceCircle faceId={person.coverFaceId} size={size} />
    ) : (
        <Avatar name={chip.label} size={size} />
    );
}
