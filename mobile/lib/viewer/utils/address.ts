import { type AssetFilter, assetFilter } from '@gallery/api';

/** A filter that was cut off or mistyped still opens the photo. */
export function readFilter(text: string): AssetFilter | undefined {
    try {
        return assetFilter.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}
