const PCM_MINIMUM = -32768;
const PCM_MAXIMUM = 32767;

/**
 * Fills `output` with `input` read from `startPosition` in steps of `ratio`, by Catmull-Rom interpolation.
 * `input` must hold one sample before the first position and two after the last.
 */
export function resampleBlock(input: Int16Array, startPosition: number, ratio: number, output: Int16Array): void {
    const sampleCount = output.length;
    let position = startPosition;
    for (let index = 0; index < sampleCount; index++) {
        const inputIndex = position | 0;
        const fraction = position - inputIndex;
        const previous = input[inputIndex - 1];
        const current = input[inputIndex];
        const next = input[inputIndex + 1];
        const cubic = input[inputIndex + 2] - previous + 3 * (current - next);
        const quadratic = previous + next - 2 * current - cubic;
        const value = current + 0.5 * fraction * (next - previous + fraction * (quadratic + fraction * cubic));
        // The curve overshoots between full-scale samples, and an Int16Array wraps around and truncates towards zero.
        if (value >= 0) {
            output[index] = value < PCM_MAXIMUM ? value + 0.5 : PCM_MAXIMUM;
        } else {
            output[index] = value > PCM_MINIMUM ? value - 0.5 : PCM_MINIMUM;
        }
        position += ratio;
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
