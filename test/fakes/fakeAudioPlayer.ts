import type { AudioPlayer, PlaybackEvent } from '../../src/services/audioPlayer';
import { createEmitter } from '../../src/services/emitter';

export interface FakeAudioPlayer extends AudioPlayer {
    /** Returns the loaded URI; null before the first `play` and after `release`. */
    getUri(): string | null;
    /** Returns the position of the last `play` or `POSITION` event. */
    getPositionMs(): number;
    isPlaying(): boolean;
    emitEvent(event: PlaybackEvent): void;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
    const eventEmitter = createEmitter<PlaybackEvent>();
    let loadedUri: string | null = null;
    let currentPositionMs = 0;
    let isPlaying = false;

    return {
        play: async (uri, positionMs) => {
            loadedUri = uri;
            currentPositionMs = positionMs;
            isPlaying = true;
        },
        pause: async () => {
            isPlaying = false;
        },
        release: async () => {
            loadedUri = null;
            isPlaying = false;
        },
        onEvent: eventEmitter.subscribe,
        getUri: () => loadedUri,
        getPositionMs: () => currentPositionMs,
        isPlaying: () => isPlaying,
        emitEvent: (event) => {
            if (event.type === 'POSITION') {
                currentPositionMs = event.positionMs;
            } else {
                isPlaying = false;
            }
            eventEmitter.emit(event);
        },
    };
}
