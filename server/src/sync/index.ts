import type { Context, Feature } from '../platform/context';

export function sync(_context: Context): Feature {
    return {};
}
