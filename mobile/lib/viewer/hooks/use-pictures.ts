import type { Asset } from '@gallery/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';
import type { GridTile } from '@/components/media/types';
import { isPhoneTile } from '@/lib/sync';
import { useIsOffline } from '@/stores/connection';
import type { PictureState } from '../components/picture';
import type { Size } from '../utils/geometry';
import { has } from '../utils/tiles';

/** Drawn larger than this many pixels, a preview looks soft. */
const PREVIEW_REACH = 2000;

/** For the rest, such as RAW, the preview is the best there is. */
const DRAWABLE = /^image\/(jpeg|a?png|webp|avif|gif|hei[cf])$/;

/** Beyond these, decoding an original risks the memory of a phone. */
const MOST_PIXELS = 64e6;
const MOST_BYTES = 60e6;

export interface Pictures {
    /** Of the tile in view. */
    hasDetail: boolean;
    hasFailed: boolean;
    attemptOf(id: string): number;
    onState(id: string, state: PictureState): void;
    retry(): void;
}

function isDetailWorthIt(asset: Asset | undefined, picture: Size, isZoomed: boolean): boolean {
    if (!asset || !DRAWABLE.test(asset.mimeType) || asset.problem) return false;
    if (asset.width * asset.height > MOST_PIXELS || asset.byteSize > MOST_BYTES) return false;
    const drawn = Math.max(picture.width, picture.height) * PixelRatio.get();
    // Only the original of a GIF moves.
    return isZoomed || asset.mimeType === 'image/gif' || drawn > PREVIEW_REACH;
}

/** Decides which layers are drawn, and asks again for those that failed when the server is back. */
export function usePictures(
    tile: GridTile,
    asset: Asset | undefined,
    picture: Size,
    isZoomed: boolean
): Pictures {
    const [failed, setFailed] = useState<string[]>([]);
    const [attempts, setAttempts] = useState<Record<string, number>>({});
    const [detailedId, setDetailedId] = useState<string>();
    const isOffline = useIsOffline();

    const wantsDetail = isPhoneTile(tile.id)
        ? isZoomed && !has(tile, 'video')
        : isDetailWorthIt(asset, picture, isZoomed);
    // It stays after zooming out, so that zooming in again costs nothing.
    if (wantsDetail && detailedId !== tile.id) setDetailedId(tile.id);
    if (!wantsDetail && detailedId && detailedId !== tile.id) setDetailedId(undefined);

    function retry(): void {
        if (failed.length === 0) return;
        setAttempts({
            ...attempts,
            ...Object.fromEntries(failed.map((id) => [id, (attempts[id] ?? 0) + 1])),
        });
        setFailed([]);
    }
    const onReturn = useEffectEvent(retry);
    useEffect(() => {
        if (!isOffline) onReturn();
    }, [isOffline]);

    return {
        hasDetail: detailedId === tile.id,
        hasFailed: failed.includes(tile.id),
        attemptOf: (id) => attempts[id] ?? 0,
        onState: (id, state) =>
            setFailed((ids) => {
                if (ids.includes(id) === (state === 'failed')) return ids;
                return state === 'failed' ? [...ids, id] : ids.filter((each) => each !== id);
            }),
        retry,
    };
}
