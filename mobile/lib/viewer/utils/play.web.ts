import type { VideoPlayer, VideoView } from 'expo-video';

/**
 * A browser refuses to play before the first press, or when paused again at once. The play button then
 * simply stays, but the player's own `play` would leave the refusal as an uncaught error.
 */
export function play(_player: VideoPlayer, view: VideoView | null): void {
    view?.nativeRef.current?.play().catch(() => {});
}
