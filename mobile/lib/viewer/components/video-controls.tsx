import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { durationLabel } from '@/components/media/model/labels';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Playback } from '../hooks/use-playback';

export const SKIP_SEC = 5;

const clock = (seconds: number): string =>
    seconds < 1 ? '0:00' : durationLabel(Math.floor(seconds));

/** The system's own controls would take the swipes that turn and close the Viewer. */
export function VideoControls({
    playback,
    durationSec,
}: {
    playback: Playback;
    durationSec: number;
}): ReactElement {
    const { player, isPlaying, isMuted, toggle, toggleSound } = playback;
    const [played, setPlayed] = useState(0);
    const [held, setHeld] = useState<number>();
    const [width, setWidth] = useState(1);
    useEffect(() => {
        // The player's own time events never stop in a browser once they are switched on.
        const timer = setInterval(() => setPlayed(player.currentTime), 100);
        return () => clearInterval(timer);
    }, [player]);

    function seekTo({ x }: { x: number }): void {
        const seconds = Math.max(0, Math.min(1, x / width)) * durationSec;
        player.currentTime = seconds;
        setHeld(seconds);
        setPlayed(seconds);
    }
    const seeking = Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onBegin(seekTo)
        .onUpdate(seekTo)
        .onFinalize(() => setHeld(undefined));
    const seconds = held ?? played;
    const share = Math.min(1, seconds / durationSec || 0);

    return (
        <View className="flex-row items-center gap-2">
            <IconButton
                isOverPhoto
                isFilled
                icon={isPlaying ? Pause : Play}
                label={isPlaying ? 'Pause' : 'Play'}
                onPress={toggle}
            />
            <Text variant="note" tone="white" className="tabular-nums">
                {clock(seconds)}
            </Text>
            <GestureDetector gesture={seeking}>
                <View
                    accessible
                    role="slider"
                    aria-label="Position"
                    aria-valuemin={0}
                    aria-valuemax={Math.ceil(durationSec)}
                    aria-valuenow={Math.floor(seconds)}
                    aria-valuetext={clock(seconds)}
                    accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                    onAccessibilityAction={({ nativeEvent }) =>
                        player.seekBy(nativeEvent.actionName === 'increment' ? SKIP_SEC : -SKIP_SEC)
                    }
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                    className="mx-2.5 h-11 flex-1 justify-center web:cursor-pointer"
                >
                    <View className="h-1 rounded-full bg-white/40">
                        <View
                            className="h-1 rounded-full bg-white"
                            style={{ width: share * width }}
                        />
                    </View>
                    <View
                        className="absolute h-3 w-3 rounded-full bg-white"
                        style={{ left: share * width - 6 }}
                    />
                </View>
            </GestureDetector>
            <Text variant="note" tone="white" className="tabular-nums">
                {durationLabel(durationSec)}
            </Text>
            <IconButton
                isOverPhoto
                icon={isMuted ? VolumeX : Volume2}
                label={isMuted ? 'Unmute' : 'Mute'}
                onPress={toggleSound}
            />
        </View>
    );
}
