import type { Context, Feature } from '../platform/context';

export function memories(_context: Context): Feature {
    return {};
}
