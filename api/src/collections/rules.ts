import { type ApiError, conflict, forbidden } from '../errors';
import type { Role } from './endpoints';

// The server enforces these, and the app hides what they refuse.

/** Add one's own photos, and remove them again. */
export const mayContribute = (role: Role): boolean => role !== 'viewer';

/** Rename, delete, manage members, and remove anyone's photos or comments. */
export const mayManage = (role: Role): boolean => role === 'owner';

export const isLastOwner = (members: { userId: string; role: Role }[], userId: string): boolean =>
    members.every((member) => (member.role === 'owner') === (member.userId === userId));

export const roleRefusal = (): ApiError => forbidden('Your role does not allow that');

export const lastOwnerRefusal = (): ApiError => conflict('There must always be an owner');

export const onwardRefusal = (): ApiError => forbidden('You can share only your own photos');

export const removalRefusal = (): ApiError => forbidden('You can remove only the photos you added');
