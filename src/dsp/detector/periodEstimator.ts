import { measureAperiodicity } from './aperiodicity';
import { findCoarsePeriod, type LagBand } from './coarseSearch';
import { getPreferenceMargin, isShorterPeriodPreferred } from './periodPreference';
import { refinePeriod } from './refinement';
import type { SignalPyramid } from './signalPyramid';

/** At the half rate: 459 Hz to 11 kHz. Each block holds at least one period. */
const SHORT_BAND: LagBand = { minimumLag: 2, maximumLag: 48, blockLength: 48 };
/** At the eighth rate: 38 to 501 Hz. The two blocks meet, because a low note's energy can lie in one pulse per period. */
const LONG_BAND: LagBand = { minimumLag: 11, maximumLag: 144, blockLength: 64 };
const MINIMUM_MEASURABLE_PERIOD = 4;
const MAXIMUM_DIVISOR = 8;
const MAXIMUM_MULTIPLIER = 5;
/** Strict, because no coarse search has confirmed the multiple. */
const HARMONIC_CORRECTION_MARGIN = 0.2;

interface PeriodEstimate {
    /** In full-rate samples. */
    period: number;
    aperiodicity: number;
}

function measureCandidate(fullRate: Float32Array, period: number): PeriodEstimate {
    return { period, aperiodicity: measureAperiodicity(fullRate, period) };
}

function searchBand(fullRate: Float32Array, bandSamples: Float32Array, band: LagBand): PeriodEstimate | null {
    const coarsePeriod = findCoarsePeriod(bandSamples, band);
    return coarsePeriod === null ? null : measureCandidate(fullRate, refinePeriod(fullRate, coarsePeriod));
}

function isPreferred(shorter: PeriodEstimate, longerAperiodicity: number): boolean {
    return isShorterPeriodPreferred(shorter.aperiodicity, longerAperiodicity, getPreferenceMargin(shorter.period));
}

function searchBands({ fullRate, halfRate, eighthRate }: SignalPyramid): PeriodEstimate | null {
    const shorter = searchBand(fullRate, halfRate, SHORT_BAND);
    // Skips the long band when not even a perfectly periodic candidate from it would win.
    if (shorter && isPreferred(shorter, 0)) return shorter;
    const longer = searchBand(fullRate, eighthRate, LONG_BAND);
    if (!shorter || !longer) return shorter ?? longer;
    return isPreferred(shorter, longer.aperiodicity) ? shorter : longer;
}

/** A coarse search sees only low frequencies, where hum or a resonating string can favour a multiple of the period. */
function correctSubharmonic(fullRate: Float32Array, estimate: PeriodEstimate): PeriodEstimate {
    const largestDivisor = Math.min(MAXIMUM_DIVISOR, Math.floor(estimate.period / MINIMUM_MEASURABLE_PERIOD));
    for (let divisor = largestDivisor; divisor >= 2; divisor--) {
        const candidate = measureCandidate(fullRate, estimate.period / divisor);
        if (isPreferred(candidate, estimate.aperiodicity)) return candidate;
    }
    return estimate;
}

/** One strong harmonic can dominate what a coarse search sees. Its period then fits the full signal far worse than a multiple. */
function correctHarmonic(fullRate: Float32Array, estimate: PeriodEstimate): PeriodEstimate {
    if (estimate.aperiodicity <= HARMONIC_CORRECTION_MARGIN) return estimate;
    const largestMultiplier = Math.min(MAXIMUM_MULTIPLIER, Math.floor(fullRate.length / 2 / estimate.period));
    for (let multiplier = 2; multiplier <= largestMultiplier; multiplier++) {
        const candidate = measureCandidate(fullRate, estimate.period * multiplier);
        if (!isShorterPeriodPreferred(estimate.aperiodicity, candidate.aperiodicity, HARMONIC_CORRECTION_MARGIN)) return candidate;
    }
    return estimate;
}

/**
 * Returns the fundamental period of the pyramid's window, or null when it has none. The search is not limited to the detection
 * range, because it would then report a note above the range an octave low.
 */
export function estimatePeriod(pyramid: SignalPyramid): PeriodEstimate | null {
    const estimate = searchBands(pyramid);
    return estimate && correctHarmonic(pyramid.fullRate, correctSubharmonic(pyramid.fullRate, estimate));
}
