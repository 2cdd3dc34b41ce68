import { SAMPLE_RATE_HZ } from '../frames';

/** The same noise or pitch drift can measure up to about twice as high at one lag as at another. */
const APERIODICITY_RATIO = 2;

/** Odd harmonics with less than half this share of the power count as noise, not as a fundamental an octave lower. */
export const DEFAULT_MARGIN = 0.04;

/** Notes above 2 kHz are overblown, and sound some of a lower mode in their attack. An octave below, fundamentals are strong. */
const HIGH_REGISTER_MARGIN = 0.12;
const HIGH_REGISTER_PERIOD = SAMPLE_RATE_HZ / 2000;

export function getPreferenceMargin(shorterPeriod: number): number {
    return shorterPeriod < HIGH_REGISTER_PERIOD ? HIGH_REGISTER_MARGIN : DEFAULT_MARGIN;
}

/** A signal repeats at every multiple of its period, so the shorter of two candidates wins unless it is clearly less periodic. */
export function isShorterPeriodPreferred(shorterAperiodicity: number, longerAperiodicity: number, margin: number): boolean {
    return shorterAperiodicity <= APERIODICITY_RATIO * longerAperiodicity + margin;
}
