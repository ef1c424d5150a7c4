import type { Context, Feature } from '../platform/context';

export function albums(_context: Context): Feature {
    return {};
}
