import { measureAperiodicity } from './aperiodicity';
import { computeEdgeMargin, findVertexOffset, sumSquaredDifferences } from './difference';

/** The largest error of a coarse period that the descent corrects: two lags at the eighth rate. */
const MAXIMUM_STEP_COUNT = 16;
/** Short enough that the coarse period's error, multiplied by the period count, stays within one dip. */
const SHORT_LAG = 128;
const SHORT_LAG_STRIDE = 7;
/** A longer lag is more precise on a steady tone, but follows vibrato less closely. */
const LONG_LAG = 512;
const LONG_LAG_STRIDE = 2;
/** Relative difference of the two passes' periods: about 14 cents. */
const MAXIMUM_DISAGREEMENT = 0.008;
const MAXIMUM_LONG_LAG_APERIODICITY = 0.1;

/** Descends the difference function from `initialLag` and returns the fractional lag of the minimum. */
function findNearestMinimum(samples: Float32Array, initialLag: number, stride: number): number {
    let lag = Math.round(initialLag);
    // Every lag uses the same indexes, so that the three values lie on one smooth curve.
    const startIndex = Math.max(computeEdgeMargin(samples, lag), MAXIMUM_STEP_COUNT + 1);
    const endIndex = samples.length - startIndex - lag;
    const measureDifference = (pairLag: number): number => sumSquaredDifferences(samples, pairLag, startIndex, endIndex, stride);

    let left = measureDifference(lag - 1);
    let middle = measureDifference(lag);
    let right = measureDifference(lag + 1);
    for (let stepCount = 0; stepCount < MAXIMUM_STEP_COUNT && Math.min(left, right) < middle; stepCount++) {
        if (left < right) {
            lag--;
            right = middle;
            middle = left;
            left = measureDifference(lag - 1);
        } else {
            lag++;
            left = middle;
            middle = right;
            right = measureDifference(lag + 1);
        }
    }
    const offset = findVertexOffset(left, middle, right);
    return Math.abs(offset) <= MAXIMUM_STEP_COUNT ? lag + offset : lag;
}

function countPeriods(period: number, maximumLag: number): number {
    return Math.max(1, Math.floor(maximumLag / period));
}

/**
 * Returns the period near `coarsePeriod` to a fraction of a cent. `samples` is one full-rate window. Each of the two passes
 * measures the lag of several periods, which divides the error by their count.
 */
export function refinePeriod(samples: Float32Array, coarsePeriod: number): number {
    const shortCount = countPeriods(coarsePeriod, SHORT_LAG);
    const shortLagPeriod = findNearestMinimum(samples, shortCount * coarsePeriod, SHORT_LAG_STRIDE) / shortCount;

    const longCount = countPeriods(shortLagPeriod, LONG_LAG);
    const longLag = findNearestMinimum(samples, longCount * shortLagPeriod, LONG_LAG_STRIDE);
    const longLagPeriod = longLag / longCount;
    if (Math.abs(longLagPeriod / shortLagPeriod - 1) <= MAXIMUM_DISAGREEMENT) return longLagPeriod;

    // In a breathy attack the phase does not hold over many periods, and the long lag's minimum is then no multiple of the period.
    return measureAperiodicity(samples, longLag) <= MAXIMUM_LONG_LAG_APERIODICITY ? longLagPeriod : shortLagPeriod;
}
