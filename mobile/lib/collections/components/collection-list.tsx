import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { Loaded, Notice } from '@/components/ui/notice';
import { useCollections } from '../hooks/queries';
import type { Kind, Titled } from '../types';
import { KINDS } from '../utils/kinds';
import { CollectionRow } from './collection-row';
import { LongList } from './long-list';
import { CreateSheet } from './name-sheets';

interface Props {
    kind: Kind;
    empty: Pick<ComponentProps<typeof Notice>, 'icon' | 'detail'>;
    bottomInset: number;
    isCreating: boolean;
    setIsCreating(isCreating: boolean): void;
}

export function CollectionList({
    kind,
    empty,
    bottomInset,
    isCreating,
    setIsCreating,
}: Props): ReactElement {
    const navigation = useNavigation();
    const open = ({ id }: Titled): void => navigation.navigate(KINDS[kind].screen, { id });
    const create = { label: `Create ${kind}`, onPress: () => setIsCreating(true) };
    return (
        <>
            <Loaded query={useCollections(kind)}>
                {(all) =>
                    all.length === 0 ? (
                        <Notice {...empty} message={`No ${kind}s yet`} action={create} />
                    ) : (
                        <LongList
                            items={all}
                            bottomInset={bottomInset}
                            row={(each) => (
                                <CollectionRow
                                    collection={each}
                                    hasChevron
                                    onPress={() => open(each)}
                                />
                            )}
                        />
                    )
                }
            </Loaded>
            <CreateSheet
                kind={kind}
                isOpen={isCreating}
                onClose={() => setIsCreating(false)}
                onCreated={open}
            />
        </>
    );
}
