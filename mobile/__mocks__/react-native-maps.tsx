import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';
import type { Camera, MapMarkerProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

interface Props {
    ref?: Ref<unknown>;
    initialCamera: Camera;
    onRegionChangeComplete?(): void;
    children?: ReactNode;
}

/** Keeps a camera and draws its markers in a column. */
export default function MapView({ ref, ...props }: Props): ReactElement {
    const camera = useRef(props.initialCamera);
    useImperativeHandle(ref, () => ({
        getCamera: async () => camera.current,
        animateCamera(change: Partial<Camera>) {
            camera.current = { ...camera.current, ...change };
            props.onRegionChangeComplete?.();
        },
    }));
    return <View testID="google-map" {...props} />;
}

export const Marker = ({ accessibilityLabel, onPress, children }: MapMarkerProps): ReactElement => (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress as () => void}>
        {children}
    </Pressable>
);
