import { WINDOW_SIZE } from '../frames';
import { computeEdgeMargin, findVertexOffset, sumSquaredDifferences } from './difference';
import { DEFAULT_MARGIN, isShorterPeriodPreferred } from './periodPreference';

/** The filtered signal is oversampled, so adjacent pairs hold almost the same information. */
const BLOCK_STRIDE = 2;
/** Looser than the clarity threshold, because a depth from so few pairs is only an estimate. */
const MAXIMUM_DEPTH = 0.5;
/** A bright tone's dip is sharper than a parabola. Without this allowance, a multiple that lands on an integer lag looks deeper. */
const SHARP_DIP_ALLOWANCE = 0.2;

/** A range of lags to search, in samples at the rate of the searched signal. */
export interface LagBand {
    minimumLag: number;
    maximumLag: number;
    /** Each lag is measured on two blocks of this length, one on each side of the window's centre. */
    blockLength: number;
}

/** A local minimum of the difference function. */
interface Dip {
    lag: number;
    /** Cumulative mean normalised difference (YIN, equation 8): 0 for a periodic signal, about 1 for noise. */
    depth: number;
}

/** When the first block alone is too large for a dip, given the `meanDifference` of the shorter lags, it stands for both blocks. */
function measureDifference(samples: Float32Array, lag: number, blockLength: number, meanDifference: number): number {
    const startIndex = computeEdgeMargin(samples, lag);
    const firstSum = sumSquaredDifferences(samples, lag, startIndex, startIndex + blockLength, BLOCK_STRIDE);
    if (firstSum > MAXIMUM_DEPTH * meanDifference) return 2 * firstSum;
    const endIndex = samples.length - startIndex - lag;
    return firstSum + sumSquaredDifferences(samples, lag, endIndex - blockLength, endIndex, BLOCK_STRIDE);
}

/** `left`, `middle` and `right` are the differences at `lag - 1`, `lag` and `lag + 1`. */
function interpolateDip(lag: number, left: number, middle: number, right: number, meanDifference: number): Dip {
    const offset = findVertexOffset(left, middle, right);
    const curvature = left - 2 * middle + right;
    const minimum = middle - curvature * ((offset * offset) / 2 + SHARP_DIP_ALLOWANCE * Math.abs(offset));
    return { lag: lag + offset, depth: Math.max(0, minimum / meanDifference) };
}

/** Lists the dips by increasing lag, up to the first one that would be preferred even to a later dip of depth 0. */
function findDips(samples: Float32Array, { minimumLag, maximumLag, blockLength }: LagBand): Dip[] {
    const dips: Dip[] = [];
    let cumulativeDifference = 0;
    let left = 0;
    let middle = measureDifference(samples, 1, blockLength, Infinity);
    for (let lag = 1; lag <= maximumLag; lag++) {
        cumulativeDifference += middle;
        const meanDifference = cumulativeDifference / lag;
        const right = measureDifference(samples, lag + 1, blockLength, meanDifference);
        if (lag >= minimumLag && middle < left && middle <= right) {
            const dip = interpolateDip(lag, left, middle, right, meanDifference);
            if (dip.depth <= MAXIMUM_DEPTH) dips.push(dip);
            if (isShorterPeriodPreferred(dip.depth, 0, DEFAULT_MARGIN)) break;
        }
        left = middle;
        middle = right;
    }
    return dips;
}

/** Returns the approximate period in full-rate samples, or null when `band` has no dip. `samples` is one window at any rate. */
export function findCoarsePeriod(samples: Float32Array, band: LagBand): number | null {
    const decimation = WINDOW_SIZE / samples.length;
    const dips = findDips(samples, band);
    const lowestDepth = dips.reduce((lowest, { depth }) => Math.min(lowest, depth), Infinity);
    const dip = dips.find(({ depth }) => isShorterPeriodPreferred(depth, lowestDepth, DEFAULT_MARGIN));
    return dip ? dip.lag * decimation : null;
}
