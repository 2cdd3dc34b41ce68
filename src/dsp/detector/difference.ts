/**
 * Returns the number of samples to skip at each end of `samples`, so that the pairs (i, i + `lag`) between them are centred
 * in the window and their first samples span half of it. A lag above half the window skips none and has fewer pairs.
 */
export function computeEdgeMargin(samples: Float32Array, lag: number): number {
    return Math.max(0, (samples.length / 2 - lag) >> 1);
}

/** YIN's difference function (equation 6), over every `stride`-th index of [`startIndex`, `endIndex`). */
export function sumSquaredDifferences(
    samples: Float32Array,
    lag: number,
    startIndex: number,
    endIndex: number,
    stride: number
): number {
    let sum = 0;
    for (let index = startIndex; index < endIndex; index += stride) {
        const difference = samples[index] - samples[index + lag];
        sum += difference * difference;
    }
    return sum;
}

/** Returns the position of the minimum of the parabola through three values at -1, 0 and 1, or 0 when it has none. */
export function findVertexOffset(left: number, middle: number, right: number): number {
    const curvature = left - 2 * middle + right;
    return curvature > 0 ? (left - right) / (2 * curvature) : 0;
}
