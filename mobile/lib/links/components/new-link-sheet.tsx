import type { ShareLink } from '@gallery/api';
import type { ReactElement } from 'react';
import { createStore } from 'zustand';
import { Sheet } from '@/components/ui/sheet';
import { refreshSharing } from '@/lib/collections/hooks/queries';
import { useSheetState } from '@/lib/collections/hooks/use-sheet-state';
import { termsOf } from '../utils/terms';
import { LinkDetails } from './link-details';
import { LinkForm, type LinkSubject } from './link-form';

interface Offer {
    isOpen: boolean;
    subject?: LinkSubject;
    link?: ShareLink;
    onDone?(): void;
}

const offer = createStore<Offer>(() => ({ isOpen: false }));

export const offerLink = (subject: LinkSubject, onDone?: () => void): void =>
    offer.setState({ isOpen: true, subject, onDone }, true);

const scopeOf = (subject: LinkSubject): string =>
    'albumId' in subject
        ? 'Anyone with the link sees your own photos in this album, also those you add later.'
        : 'Anyone with the link sees these photos, and needs no account.';

export function NewLinkSheet(): ReactElement {
    const { isOpen, subject, link, onDone } = useSheetState(offer);
    function show(created: ShareLink): void {
        offer.setState({ link: created });
        onDone?.();
        void refreshSharing();
    }
    return (
        <Sheet
            isOpen={isOpen}
            onClose={() => offer.setState({ isOpen: false })}
            title={link ? 'Your link is ready' : 'Share link'}
            explanation={link ? termsOf(link) : subject && scopeOf(subject)}
        >
            {link ? (
                <LinkDetails link={link} />
            ) : (
                subject && <LinkForm subject={subject} onCreated={show} />
            )}
        </Sheet>
    );
}
