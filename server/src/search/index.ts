import type { Context, Feature } from '../platform/context';

export function search(_context: Context): Feature {
    return {};
}
