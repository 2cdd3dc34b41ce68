const PCM_MINIMUM = -32768;
const PCM_MAXIMUM = 32767;

/** Returns the sample that precedes `first` and `second` on a straight line. */
export function extrapolateSample(first: number, second: number): number {
    return Math.max(PCM_MINIMUM, Math.min(PCM_MAXIMUM, 2 * first - second));
}

/** Returns how many samples lie before `fraction` leaves the range 0 to 1. Infinity when `fractionStep` is 0. */
function countRunSamples(fraction: number, fractionStep: number): number {
    return 1 + Math.floor(fractionStep < 0 ? fraction / -fractionStep : (1 - fraction) / fractionStep);
}

/**
 * Fills `output` with `input` read from `startIndex + startDrift` in steps of `ratio`, by Catmull-Rom interpolation.
 * `input` must hold one sample before that range and two after it. The integer `startIndex` is a separate term, so that
 * rounding errors do not depend on it.
 */
export function resampleBlock(input: Int16Array, startIndex: number, startDrift: number, ratio: number, output: Int16Array): void {
    const sampleCount = output.length;
    const driftStep = ratio - 1;
    let index = 0;
    while (index < sampleCount) {
        // Until the drift crosses an integer, the four taps slide by one sample, which saves three typed-array reads.
        const drift = startDrift + index * driftStep;
        const wholeDrift = Math.floor(drift);
        let fraction = drift - wholeDrift;
        const runEndIndex = Math.min(sampleCount, index + countRunSamples(fraction, driftStep));
        const lastTapOffset = startIndex + wholeDrift + 2;
        let previous = input[lastTapOffset + index - 3];
        let current = input[lastTapOffset + index - 2];
        let next = input[lastTapOffset + index - 1];

        for (; index < runEndIndex; index++) {
            const last = input[lastTapOffset + index];
            const cubic = last - previous + 3 * (current - next);
            const quadratic = previous + next - 2 * current - cubic;
            const value = current + 0.5 * fraction * (next - previous + fraction * (quadratic + fraction * cubic));
            // The curve overshoots between full-scale samples, and an Int16Array wraps around and truncates towards zero.
            if (value >= 0) {
                output[index] = value > PCM_MAXIMUM ? PCM_MAXIMUM : value + 0.5;
            } else {
                output[index] = value < PCM_MINIMUM ? PCM_MINIMUM : value - 0.5;
            }
            previous = current;
            current = next;
            next = last;
            fraction += driftStep;
        }
    }
}

/** Fades `block` in over `outgoing`, in place. The gains sum to 1, which keeps the level of two signals in phase. */
export function crossfadeBlock(outgoing: Int16Array, block: Int16Array): void {
    const sampleCount = block.length;
    for (let index = 0; index < sampleCount; index++) {
        const fraction = index / sampleCount;
        const gain = fraction * fraction * (3 - 2 * fraction);
        const outgoingSample = outgoing[index];
        block[index] = outgoingSample + gain * (block[index] - outgoingSample);
    }
}
