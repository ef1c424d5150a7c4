import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { counted } from '@/utils/format';
import type { Titled } from '../types';
import { Cover } from './cover';

export function summaryOf({ kind, count, role, members }: Titled): string {
    const items = counted(count, 'item');
    if (kind === 'album' && role !== 'owner') return `${items} · Shared by ${members[0]?.name}`;
    return kind === 'space' || members.length > 1
        ? `${items} · ${counted(members.length, 'member')}`
        : items;
}

interface Props {
    collection: Titled;
    hasChevron?: boolean;
    onPress(): void;
}

export function CollectionRow({ collection, ...row }: Props): ReactElement {
    return (
        <Row
            title={collection.title}
            subtitle={summaryOf(collection)}
            left={<Cover assetId={collection.coverAssetId} />}
            {...row}
        />
    );
}
