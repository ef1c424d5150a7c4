import type { Context, Feature } from '../platform/context';

export function places(_context: Context): Feature {
    return {};
}
