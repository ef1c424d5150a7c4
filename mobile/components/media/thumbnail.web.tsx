import type { ReactElement } from 'react';
import { cssColor, type ThumbnailProps, useThumbnailSource } from './thumbnail-source';

const FILL = 'pointer-events-none absolute inset-0 h-full w-full object-cover';

/** A picture that has scrolled away would otherwise keep its place in the browser's queue. */
const abandonOnRemoval = (image: HTMLImageElement) => (): void => {
    if (!image.complete) image.removeAttribute('src');
};

/** A plain `img` costs two thirds of what expo-image does, and a grid draws a hundred at once. */
export function Thumbnail(props: ThumbnailProps): ReactElement {
    const { source, onError } = useThumbnailSource(props);
    const style = props.color === undefined ? undefined : { background: cssColor(props.color) };
    if (!source) return <div className={FILL} style={style} />;
    return (
        <img
            key={source.uri}
            ref={abandonOnRemoval}
            src={source.uri}
            alt=""
            onError={onError}
            className={FILL}
            style={style}
        />
    );
}
