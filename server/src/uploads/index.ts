import type { Context, Feature } from '../platform/context';

export function uploads(_context: Context): Feature {
    return {};
}
