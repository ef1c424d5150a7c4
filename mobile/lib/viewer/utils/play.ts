import type { VideoPlayer, VideoView } from 'expo-video';

export function play(player: VideoPlayer, _view: VideoView | null): void {
    player.play();
}
