import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { GridTile } from '@/components/media/types';
import { isPhoneTile, usePhonePicture } from '@/lib/sync';
import { assetSource } from '@/services/api';
import { has } from '../utils/tiles';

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

const LAYER = {
    style: StyleSheet.absoluteFill,
    contentFit: 'contain',
    cachePolicy: 'memory-disk',
    loading: 'eager',
    accessible: false,
    alt: '',
} satisfies ImageProps;

/** Originals would push every thumbnail out of the cache that serves offline. */
const DETAIL = {
    ...LAYER,
    cachePolicy: 'none',
    allowDownscaling: false,
    testID: 'detail',
} satisfies ImageProps;

function PhonePicture({ tile, hasDetail, attempt, onState }: Props): ReactElement {
    const source = usePhonePicture(tile.id, has(tile, 'video'));
    return (
        <>
            <Image
                {...LAYER}
                key={attempt}
                source={source}
                cachePolicy="memory"
                testID="preview"
                onError={() => onState(tile.id, 'failed')}
            />
            {hasDetail && <Image {...DETAIL} source={source} />}
        </>
    );
}

/** The thumbnail at once, the preview over it, and over that the original when it is wanted. */
function ServerPicture({
    tile: { id },
    isCurrent,
    hasDetail,
    attempt,
    onState,
}: Props): ReactElement {
    const [isSharp, setIsSharp] = useState(false);
    return (
        <>
            {!isSharp && (
                <Image
                    {...LAYER}
                    source={assetSource(id, 'thumbnail')}
                    contentFit="cover"
                    testID="thumbnail"
                />
            )}
            <Image
                {...LAYER}
                key={attempt}
                source={assetSource(id, 'preview')}
                priority={isCurrent ? 'high' : 'low'}
                testID="preview"
                onDisplay={() => {
                    setIsSharp(true);
                    onState(id, 'loaded');
                }}
                onError={() => onState(id, 'failed')}
            />
            {hasDetail && <Image {...DETAIL} source={assetSource(id, 'original')} />}
        </>
    );
}

export const Picture = (props: Props): ReactElement =>
    isPhoneTile(props.tile.id) ? <PhonePicture {...props} /> : <ServerPicture {...props} />;
