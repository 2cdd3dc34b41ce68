import type { AudioPlayer, PlaybackEvent } from '../../src/services/audioPlayer';
import { createEmitter } from '../../src/services/emitter';

const POSITION_INTERVAL_MS = 100;

export function createBrowserAudioPlayer(readUri: (uri: string) => Uint8Array<ArrayBuffer>): AudioPlayer {
    const events = createEmitter<PlaybackEvent>();
    const audio = new Audio();
    let loadedUri: string | null = null;
    /** Set while the app expects sound. */
    let positionTimer: number | undefined;

    function stopPlayback(): void {
        window.clearInterval(positionTimer);
        positionTimer = undefined;
        audio.pause();
    }

    function endPlayback(event: PlaybackEvent): void {
        if (positionTimer !== undefined) {
            stopPlayback();
            events.emit(event);
        }
    }

    function unloadFile(): void {
        URL.revokeObjectURL(audio.src);
        audio.removeAttribute('src');
        audio.load();
        loadedUri = null;
    }

    function emitPosition(): void {
        events.emit({ type: 'POSITION', positionMs: audio.currentTime * 1000 });
    }

    // The element pauses itself at the end of the file. A media key or the system pauses it anywhere else.
    audio.onpause = () => {
        if (audio.paused) {
            endPlayback({ type: audio.ended ? 'FINISHED' : 'INTERRUPTED' });
        }
    };
    audio.onerror = () => endPlayback({ type: 'FAILED' });

    return {
        play: async (uri, positionMs) => {
            stopPlayback();
            if (uri !== loadedUri) {
                unloadFile();
                audio.src = URL.createObjectURL(new Blob([readUri(uri)], { type: 'audio/wav' }));
                loadedUri = uri;
            }
            audio.currentTime = positionMs / 1000;
            positionTimer = window.setInterval(emitPosition, POSITION_INTERVAL_MS);
            await audio.play().catch((error: DOMException) => {
                // AbortError means that a later call took effect before playback started.
                if (error.name !== 'AbortError') {
                    stopPlayback();
                    throw error;
                }
            });
        },
        pause: async () => stopPlayback(),
        release: async () => {
            stopPlayback();
            unloadFile();
        },
        onEvent: events.subscribe,
    };
}
