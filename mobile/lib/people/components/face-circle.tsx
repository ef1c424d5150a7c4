import { facePath } from '@gallery/api';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Thumbnail } from '@/components/media/thumbnail';

export function FaceCircle({ faceId, size = 80 }: { faceId: string; size?: number }): ReactElement {
    return (
        <View
            className="overflow-hidden rounded-full bg-line"
            style={{ width: size, height: size }}
        >
            <Thumbnail id={faceId} path={facePath(faceId)} />
        </View>
    );
}
