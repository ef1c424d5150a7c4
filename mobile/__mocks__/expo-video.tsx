import { useMemo } from 'react';
import { View } from 'react-native';

function createPlayer(source) {
    const listeners = new Set();
    const player = {
        source,
        status: 'idle',
        currentTime: 0,
        duration: 10,
        addListener(name, listener) {
            const entry = { name, listener };
            listeners.add(entry);
            return { remove: () => listeners.delete(entry) };
        },
        /** Lets a test speak for the native player. */
        emit(name, event) {
            for (const entry of listeners) if (entry.name === name) entry.listener(event);
        },
        play: () => player.emit('playingChange', { isPlaying: true }),
        pause: () => player.emit('playingChange', { isPlaying: false }),
        seekBy(seconds) {
            player.currentTime += seconds;
        },
    };
    return player;
}

export function useVideoPlayer(source, setUp) {
    const key = JSON.stringify(source);
    // biome-ignore lint/correctness/useExhaustiveDependencies: as the library does, it sets up once for each source
    return useMemo(() => {
        const player = createPlayer(JSON.parse(key));
        setUp?.(player);
        return player;
    }, [key]);
}

export const VideoView = (props) => <View testID="video" {...props} />;
