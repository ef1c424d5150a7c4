import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GridTile } from '@/components/media/types';
import { isPhoneTile, phoneUri } from '@/lib/sync';
import { assetSource } from '@/services/api';

export type PictureState = 'loaded' | 'failed';

interface Props {
    tile: GridTile;
    isCurrent: boolean;
    /** Also draws the original, at its full size. */
    hasDetail: boolean;
    /** Changes when a failed picture should be asked for again. */
    attempt: number;
    onState(id: string, state: PictureState): void;
}

/** The thumbnail at once, the preview over it, and over that the original when it is wanted. */
export function Picture({
    tile: { id },
    isCurrent,
    hasDetail,
    attempt,
    onState,
}: Props): ReactElement {
    const [isSharp, setIsSharp] = useState(false);
    const isOnPhone = isPhoneTile(id);
    const layer = { style: StyleSheet.absoluteFill, accessible: false, alt: '' };
    return (
        <>
            {!isOnPhone && !isSharp && (
                <Image
                    {...layer}
                    source={assetSource(id, 'thumbnail')}
                    cachePolicy="memory-disk"
                    testID="thumbnail"
                />
            )}
            <Image
                {...layer}
                key={attempt}
                source={isOnPhone ? { uri: phoneUri(id) } : assetSource(id, 'preview')}
                contentFit="contain"
                cachePolicy="memory-disk"
                priority={isCurrent ? 'high' : 'low'}
                loading="eager"
                testID="preview"
                onDisplay={() => {
                    setIsSharp(true);
                    onState(id, 'loaded');
                }}
                onError={() => onState(id, 'failed')}
            />
            {hasDetail && (
                <Image
                    {...layer}
                    source={isOnPhone ? { uri: phoneUri(id) } : assetSource(id, 'original')}
                    contentFit="contain"
                    // Originals would push every thumbnail out of the cache that serves offline.
                    cachePolicy="none"
                    allowDownscaling={false}
                    testID="detail"
                />
            )}
        </>
    );
}
