export const SAMPLE_RATE_HZ = 44100;
export const WINDOW_SIZE = 2048;
export const HOP_SIZE = 512;

const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const FRAME_INTERVAL_MS = HOP_SIZE / SAMPLES_PER_MS;

/** The `freqHz` of a frame without a pitch. */
export const UNVOICED_HZ = 0;

/** The detector's measurements, in arrays of equal length. Frame `i` covers `WINDOW_SIZE` samples from `i * HOP_SIZE`. */
export interface MeasuredFrames {
    freqHz: Float32Array;
    rmsDb: Float32Array;
}

export function convertSamplesToMs(sampleCount: number): number {
    return sampleCount / SAMPLES_PER_MS;
}

export function convertMsToSamples(durationMs: number): number {
    return Math.round(durationMs * SAMPLES_PER_MS);
}

/** Returns the number of complete windows in `sampleCount` samples. */
export function countFrames(sampleCount: number): number {
    return Math.max(0, Math.floor((sampleCount - WINDOW_SIZE) / HOP_SIZE) + 1);
}

/** Returns the time of the centre of the frame's window. */
export function getFrameTimeMs(frameIndex: number): number {
    return convertSamplesToMs(frameIndex * HOP_SIZE + WINDOW_SIZE / 2);
}

/** Returns the frame whose centre is nearest to `timeMs`. The result is not clamped to any array. */
export function getFrameIndex(timeMs: number): number {
    return Math.round((timeMs * SAMPLES_PER_MS - WINDOW_SIZE / 2) / HOP_SIZE);
}
