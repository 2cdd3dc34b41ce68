import { HOP_SIZE, WINDOW_SIZE } from '../frames';

/** Samples kept from before the window. Only lags above half the window, which are pitches below 43 Hz, read them. */
const LOOKBACK_SIZE = 256;

/** The newest samples at one sample rate, oldest first. */
export interface SignalWindow {
    /** Input samples per sample of this window. */
    decimation: number;
    samples: Float32Array;
    /** View of the end of `samples`. */
    newestHop: Float32Array;
    /** Drops the oldest hop, after which the caller fills `newestHop`. */
    shiftByHop(): void;
    /** Returns the start index of `length` samples around the frame's centre, moved back where they would pass the newest sample. */
    getCentredStart(length: number): number;
}

export function createSignalWindow(decimation: number): SignalWindow {
    const sampleCount = (LOOKBACK_SIZE + WINDOW_SIZE) / decimation;
    const hopSize = HOP_SIZE / decimation;
    const windowSize = WINDOW_SIZE / decimation;
    const centreIndex = sampleCount - windowSize / 2;
    const samples = new Float32Array(sampleCount);
    const retainedSamples = samples.subarray(hopSize);
    return {
        decimation,
        samples,
        newestHop: samples.subarray(sampleCount - hopSize),
        shiftByHop: () => samples.set(retainedSamples),
        getCentredStart: (length) => (length < windowSize ? centreIndex - (length >> 1) : sampleCount - length),
    };
}
