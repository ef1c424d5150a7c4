import type { Context, Feature } from '../platform/context';

export function processing(_context: Context): Feature {
    return {};
}
