import type { Context, Feature } from '../platform/context';

export function people(_context: Context): Feature {
    return {};
}
