import type { Unsubscribe } from './emitter';

/** `POSITION` arrives about every 100 ms while playing. After any other event the player is silent until the next `play`. */
export type PlaybackEvent = { type: 'POSITION'; positionMs: number } | { type: 'FINISHED' | 'INTERRUPTED' | 'FAILED' };

/** Plays one WAV file at a time. Calls take effect in call order. */
export interface AudioPlayer {
    /** Plays `uri` from `positionMs`, in place of whatever is playing. Resolves when playback starts; rejects if it cannot. */
    play(uri: string, positionMs: number): Promise<void>;
    /** Never rejects. */
    pause(): Promise<void>;
    /** Stops, and frees the file and the audio session. `play` works again afterwards. Never rejects. */
    release(): Promise<void>;
    onEvent(listener: (event: PlaybackEvent) => void): Unsubscribe;
}
