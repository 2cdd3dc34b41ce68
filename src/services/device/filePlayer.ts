import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import type { PlaybackEvent } from '../audioPlayer';

const STATUS_INTERVAL_MS = 100;
/** A load that never settles would block the audio session's queue, and with it the tuner. */
const LOAD_TIMEOUT_MS = 5000;
/** iOS can report the pause at the end of the file before it reports `didJustFinish`. */
const END_TOLERANCE_SEC = 0.05;

/** One file in an expo-audio player. */
export interface FilePlayer {
    uri: string;
    /** Waits for the file to load, then pauses at `positionMs`. Rejects if the file does not load. */
    seekTo(positionMs: number): Promise<void>;
    play(): void;
    pause(): void;
    dispose(): void;
}

export function createFilePlayer(uri: string, emitEvent: (event: PlaybackEvent) => void): FilePlayer {
    // Without `keepAudioSessionActive`, iOS deactivates the session 100 ms after a pause, even under a running recorder.
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    const subscription = player.addListener('playbackStatusUpdate', handleStatus);
    /** `STARTING` lasts from `play` until a status confirms it. A paused status in that time is a late one from the seek. */
    let state: 'LOADING' | 'PAUSED' | 'STARTING' | 'PLAYING' = 'LOADING';

    function waitUntilLoaded(): Promise<void> {
        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => settleLoad(`not loaded after ${LOAD_TIMEOUT_MS} ms`), LOAD_TIMEOUT_MS);
            const loadSubscription = player.addListener('playbackStatusUpdate', ({ error, isLoaded }) => {
                if (error || isLoaded) settleLoad(error);
            });
            function settleLoad(error: string | null): void {
                clearTimeout(timer);
                loadSubscription.remove();
                if (error) reject(new Error(`Cannot load ${uri}: ${error}`));
                else resolve();
            }
            if (player.isLoaded) settleLoad(null);
        });
    }

    function handleStatus(status: AudioStatus): void {
        if (state === 'LOADING') return;
        if (state === 'PAUSED') {
            // On Android a headset's button starts the player through its media session.
            if (status.playing) player.pause();
            return;
        }
        // expo-audio has no interruption event. A call or unplugged headphones show only as a pause that nobody requested.
        const hasStopped = state === 'PLAYING' && status.timeControlStatus === 'paused';
        if (status.error) {
            endPlayback('FAILED');
        } else if (status.didJustFinish || (hasStopped && status.currentTime >= status.duration - END_TOLERANCE_SEC)) {
            endPlayback('FINISHED');
        } else if (hasStopped) {
            endPlayback('INTERRUPTED');
        } else if (status.playing) {
            state = 'PLAYING';
            emitEvent({ type: 'POSITION', positionMs: status.currentTime * 1000 });
        }
    }

    function endPlayback(type: 'FINISHED' | 'INTERRUPTED' | 'FAILED'): void {
        state = 'PAUSED';
        emitEvent({ type });
    }

    function pausePlayer(): void {
        state = 'PAUSED';
        player.pause();
    }

    return {
        uri,
        seekTo: async (positionMs) => {
            if (state === 'LOADING') await waitUntilLoaded();
            pausePlayer();
            // iOS seeks with unlimited tolerance by default.
            await player.seekTo(positionMs / 1000, 0, 0);
        },
        play: () => {
            state = 'STARTING';
            player.play();
        },
        pause: pausePlayer,
        dispose: () => {
            subscription.remove();
            player.pause();
            // `remove` only unregisters the player; `release` frees it.
            player.remove();
            player.release();
        },
    };
}
