/** YIN's difference function (equation 6) over every `stride`-th sample of [`startIndex`, `startIndex + length`). */
export function sumSquaredDifferences(
    samples: Float32Array,
    startIndex: number,
    length: number,
    stride: number,
    lag: number
): number {
    const endIndex = startIndex + length;
    let sum = 0;
    for (let index = startIndex; index < endIndex; index += stride) {
        const difference = samples[index] - samples[index + lag];
        sum += difference * difference;
    }
    return sum;
}

/** Returns the position of the vertex of the parabola through three equally spaced values, relative to the middle one. */
export function findVertexOffset(left: number, middle: number, right: number): number {
    const curvature = left - 2 * middle + right;
    return curvature > 0 ? (left - right) / (2 * curvature) : 0;
}
