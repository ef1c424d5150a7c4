import type { Context, Feature } from '../platform/context';

export function links(_context: Context): Feature {
    return {};
}
