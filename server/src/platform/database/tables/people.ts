import type { Generated } from 'kysely';
import type { Flag } from '../portable';

export interface PeopleTables {
    people: {
        id: string;
        ownerId: string;
        name: Generated<string>;
        coverFaceId: string | null;
        isHidden: Generated<Flag>;
    };
    faces: {
        id: string;
        assetId: string;
        personId: string | null;
        boxX: number;
        boxY: number;
        boxW: number;
        boxH: number;
        model: string;
        embedding: Uint8Array;
    };
}
