import type { Context, Feature } from '../platform/context';

export function sentences(_context: Context): Feature {
    return {};
}
