import { measureAperiodicity } from './aperiodicity';
import { createCoarseSearch } from './coarseSearch';
import { refinePeriod } from './refinement';
import type { SignalPyramid } from './signalPyramid';

const DIVISORS = [2, 3, 5];

export interface PeriodEstimate {
    period: number;
    aperiodicity: number;
}

const NO_ESTIMATE: PeriodEstimate = { period: 0, aperiodicity: Infinity };

export function createPeriodEstimator(pyramid: SignalPyramid): (minimumPeriod: number) => PeriodEstimate {
    const findShortPeriod = createCoarseSearch(pyramid.halfRate, 2, 49);
    const findLongPeriod = createCoarseSearch(pyramid.eighthRate, 11, 144);

    function measureCandidate(coarsePeriod: number | null): PeriodEstimate {
        if (coarsePeriod === null) return NO_ESTIMATE;
        const period = refinePeriod(pyramid, coarsePeriod);
        return { period, aperiodicity: measureAperiodicity(pyramid.fullRate, period) };
    }

    return (minimumPeriod) => {
        const isPreferred = (shorter: PeriodEstimate, longer: PeriodEstimate): boolean =>
            shorter.aperiodicity <= 1.5 * longer.aperiodicity + (shorter.period < minimumPeriod ? 0.1 : 0.03);
        let best = measureCandidate(findShortPeriod());
        if (best.aperiodicity > 0.03) {
            const long = measureCandidate(findLongPeriod());
            if (!isPreferred(best, long)) best = long;
        }
        if (best === NO_ESTIMATE) return best;
        for (const divisor of DIVISORS) {
            while (best.period >= minimumPeriod) {
                const period = best.period / divisor;
                const divided = { period, aperiodicity: measureAperiodicity(pyramid.fullRate, period) };
                if (!isPreferred(divided, best)) break;
                best = divided;
            }
        }
        return best;
    };
}
