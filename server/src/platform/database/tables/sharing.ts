import type { Generated } from 'kysely';
import type { Flag } from '../portable';

export interface SharingTables {
    albums: {
        id: string;
        ownerId: string;
        title: string;
        coverAssetId: string | null;
        createdAt: number;
    };
    albumAssets: { albumId: string; assetId: string };
    albumMembers: { albumId: string; userId: string; role: 'editor' | 'viewer' };
    spaces: { id: string; name: string; createdById: string | null; createdAt: number };
    spaceMembers: {
        spaceId: string;
        userId: string;
        role: 'owner' | 'editor' | 'viewer';
        joinedAt: number;
    };
    spaceAssets: { spaceId: string; assetId: string; addedById: string; addedAt: number };
    activities: {
        id: string;
        spaceId: string;
        userId: string;
        type: 'added' | 'removed' | 'comment' | 'like' | 'memberJoined';
        assetId: string | null;
        text: string | null;
        createdAt: number;
    };
    shareLinks: {
        id: string;
        key: string;
        ownerId: string;
        albumId: string | null;
        expiresAt: number | null;
        allowDownload: Flag;
        passwordHash: string | null;
        revoked: Generated<Flag>;
        createdAt: number;
    };
    shareLinkAssets: { linkId: string; assetId: string };
}
