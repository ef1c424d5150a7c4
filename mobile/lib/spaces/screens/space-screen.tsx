import { type ReactElement, useState } from 'react';
import { Loaded } from '@/components/ui/notice';
import { UnderlinedTabs } from '@/components/ui/tabs';
import { CollectionFrame } from '@/lib/collections/components/collection-frame';
import { CollectionGrid } from '@/lib/collections/components/collection-grid';
import { Members } from '@/lib/collections/components/members';
import { useCollection } from '@/lib/collections/hooks/queries';
import type { ScreenProps } from '@/utils/screens';
import { ActivityFeed } from '../components/activity-feed';

const TABS = ['Photos', 'Members', 'Activity'] as const;

export function SpaceScreen({ route }: ScreenProps<'Space'>): ReactElement {
    const [tab, setTab] = useState<(typeof TABS)[number]>('Photos');
    return (
        <Loaded query={useCollection({ kind: 'space', id: route.params.id })}>
            {(space) => (
                <CollectionFrame collection={space}>
                    <UnderlinedTabs names={TABS} current={tab} onChange={(name) => setTab(name)} />
                    {tab === 'Photos' && <CollectionGrid collection={space} />}
                    {tab === 'Members' && <Members collection={space} />}
                    {tab === 'Activity' && <ActivityFeed space={space} />}
                </CollectionFrame>
            )}
        </Loaded>
    );
}
