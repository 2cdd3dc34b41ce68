import type { AudioPlayer, PlaybackEvent } from '../../src/services/audioPlayer';
import { createEmitter } from '../../src/services/emitter';

interface InterruptiblePlayer extends AudioPlayer {
    /** While true, `play` rejects. Playback in progress ends with `INTERRUPTED`. */
    setInterrupted(isInterrupted: boolean): void;
}

export function createInterruptiblePlayer(player: AudioPlayer): InterruptiblePlayer {
    const events = createEmitter<PlaybackEvent>();
    let isPlaying = false;
    let isInterrupted = false;

    function emitEvent(event: PlaybackEvent): void {
        isPlaying &&= event.type === 'POSITION';
        events.emit(event);
    }

    player.onEvent(emitEvent);

    return {
        play: async (uri, positionMs) => {
            if (isInterrupted) {
                throw new Error('A call holds the audio session');
            }
            isPlaying = true;
            await player.play(uri, positionMs);
        },
        pause: () => {
            isPlaying = false;
            return player.pause();
        },
        release: () => {
            isPlaying = false;
            return player.release();
        },
        onEvent: events.subscribe,
        setInterrupted: (nextIsInterrupted) => {
            isInterrupted = nextIsInterrupted;
            if (isInterrupted && isPlaying) {
                void player.pause();
                emitEvent({ type: 'INTERRUPTED' });
            }
        },
    };
}
