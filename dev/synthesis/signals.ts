import { SAMPLE_RATE_HZ } from '../../src/dsp/frames';

export const BLOCK_SIZE = 1024;
export const BLOCK_DURATION_SEC = BLOCK_SIZE / SAMPLE_RATE_HZ;

/** Audio that is computed on demand, in blocks of at most `BLOCK_SIZE` samples. The caller owns each block. */
export type Signal = Generator<Float32Array, void>;

export function countBlocks(durationSec: number): number {
    return Math.round(durationSec / BLOCK_DURATION_SEC);
}

export function* generateSilence(durationSec = Infinity): Signal {
    for (let blockIndex = 0; blockIndex < countBlocks(durationSec); blockIndex++) {
        yield new Float32Array(BLOCK_SIZE);
    }
}

/** An endless sine at half of full scale. */
export function* generateTone(frequencyHz: number): Signal {
    const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    for (let startIndex = 0; ; startIndex += BLOCK_SIZE) {
        yield new Float32Array(BLOCK_SIZE).map((_, index) => 0.5 * Math.sin((startIndex + index) * radiansPerSample));
    }
}

/** Loops `samples` endlessly. */
export function* generateLoop(samples: Float32Array): Signal {
    while (samples.length > 0) {
        for (let startIndex = 0; startIndex < samples.length; startIndex += BLOCK_SIZE) {
            yield samples.slice(startIndex, startIndex + BLOCK_SIZE);
        }
    }
}

/** Ends `signal` after `durationSec`, to the sample. */
export function* truncateSignal(signal: Signal, durationSec: number): Signal {
    let remainingCount = Math.round(durationSec * SAMPLE_RATE_HZ);
    for (const block of signal) {
        yield block.subarray(0, remainingCount);
        remainingCount -= block.length;
        if (remainingCount <= 0) {
            return;
        }
    }
}
