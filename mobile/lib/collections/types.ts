import type { Collection } from '@gallery/api';

export type Kind = 'album' | 'space';

export interface CollectionRef {
    kind: Kind;
    id: string;
}

/** An album or a space, as the screens that they share see it. */
export type Titled = Collection & CollectionRef & { title: string };
