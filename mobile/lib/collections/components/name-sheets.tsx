import { title } from '@gallery/api';
import type { ReactElement } from 'react';
import { PromptSheet } from '@/components/ui/form-sheet';
import { refreshSharing } from '../hooks/queries';
import type { Kind, Titled } from '../types';
import { KINDS } from '../utils/kinds';

interface Props {
    isOpen: boolean;
    onClose(): void;
}

export function CreateSheet({
    kind,
    onCreated,
    ...sheet
}: Props & { kind: Kind; onCreated(created: Titled): unknown }): ReactElement {
    async function create(name: string): Promise<void> {
        const created = await KINDS[kind].create(name);
        await Promise.all([refreshSharing(), onCreated(created)]);
    }
    return (
        <PromptSheet
            {...sheet}
            title={`New ${kind}`}
            label={KINDS[kind].nameLabel}
            action="Create"
            schema={title}
            onSubmit={create}
        />
    );
}

export function RenameSheet({
    collection,
    ...sheet
}: Props & { collection: Titled }): ReactElement {
    const { kind, id } = collection;
    return (
        <PromptSheet
            {...sheet}
            title={`Rename ${kind}`}
            label={KINDS[kind].nameLabel}
            action="Save"
            schema={title}
            initial={collection.title}
            onSubmit={(name) => KINDS[kind].rename(id, name).then(refreshSharing)}
        />
    );
}
