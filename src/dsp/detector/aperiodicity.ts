import { computeEdgeMargin } from './difference';

const PAIR_COUNT = 256;
/** Most candidates are far from periodic, which the first pairs already show. */
const SCREENING_PAIR_COUNT = 32;
const SCREENING_THRESHOLD = 0.7;

/** Irregularly spaced numbers in [0, 1). Regularly spaced pairs would meet some periods at only one or two phases. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const POSITION_FRACTIONS = Float64Array.from({ length: PAIR_COUNT }, (_, index) => (index * GOLDEN_RATIO) % 1);
const LAG_FRACTIONS = Float64Array.from({ length: PAIR_COUNT }, (_, index) => (index * index * GOLDEN_RATIO) % 1);

/**
 * Estimates YIN's cumulative mean normalised difference (equation 8) at a fractional `period`: the difference at that lag over
 * the mean difference at shorter lags. The result is 1 - clarity: 0 for a periodic signal, up to 1 for noise.
 */
export function measureAperiodicity(samples: Float32Array, period: number): number {
    const lag = Math.floor(period);
    const lagFraction = period - lag;
    const startIndex = computeEdgeMargin(samples, lag + 1);
    const positionCount = samples.length - 2 * startIndex - (lag + 1);
    let periodSum = 0;
    let shorterLagSum = 0;
    for (let pairIndex = 0; pairIndex < PAIR_COUNT; pairIndex++) {
        if (pairIndex === SCREENING_PAIR_COUNT && periodSum > SCREENING_THRESHOLD * shorterLagSum) break;
        const index = startIndex + ((POSITION_FRACTIONS[pairIndex] * positionCount) | 0);
        const sample = samples[index];
        const laggedSample = samples[index + lag];
        const periodDifference = sample - laggedSample - lagFraction * (samples[index + lag + 1] - laggedSample);
        const shorterLagDifference = sample - samples[index + 1 + ((LAG_FRACTIONS[pairIndex] * period) | 0)];
        periodSum += periodDifference * periodDifference;
        shorterLagSum += shorterLagDifference * shorterLagDifference;
    }
    return periodSum < shorterLagSum ? periodSum / shorterLagSum : 1;
}
