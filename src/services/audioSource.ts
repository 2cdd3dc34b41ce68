import type { Unsubscribe } from './emitter';

/** `FAILED` covers a microphone that another app or a call holds. */
export type AudioStartResult = 'STARTED' | 'NO_DEVICE' | 'FAILED';

/**
 * - `BEGAN`, `ENDED`: a call or another app took the audio session, or returned it. `ENDED` may never arrive.
 * - `INPUT_CHANGED`: an input device was added or removed. Later samples are unreliable until a restart.
 * - `STREAM_FAILED`: the native stream reported an error.
 */
export type AudioInterruption = 'BEGAN' | 'ENDED' | 'INPUT_CHANGED' | 'STREAM_FAILED';

/** The microphone, as mono samples in [-1, 1] at `SAMPLE_RATE_HZ`. */
export interface AudioSource {
    /** Never rejects. Calls of `start` and `stop` take effect in call order. */
    start(): Promise<AudioStartResult>;
    stop(): Promise<void>;
    /** Buffers may have any length. Listeners stay subscribed across `stop` and `start`. */
    onBuffer(listener: (samples: Float32Array) => void): Unsubscribe;
    onInterruption(listener: (interruption: AudioInterruption) => void): Unsubscribe;
    /** Returns the name of the input that the system routes, or null without one. Does not open the microphone. */
    getInputName(): Promise<string | null>;
}
