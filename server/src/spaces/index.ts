import type { Context, Feature } from '../platform/context';

export function spaces(_context: Context): Feature {
    return {};
}
