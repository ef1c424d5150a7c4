import { forgetLibrary } from '@/lib/sync';
import { api } from '@/services/api';
import { credentials } from '@/services/credentials';
import { pictureCache } from '@/services/picture-cache';
import { endSession } from '@/stores/session';

/** Leaves none of the account's photos on this device. */
export async function signOut(): Promise<void> {
    await api.accounts.signOut().catch((error) => {
        // A phone can forget its token offline, but only the server can take back a cookie.
        if (credentials.homeUrl) throw error;
    });
    await forgetLibrary();
    endSession('signedOut');
    await pictureCache.clear();
}
