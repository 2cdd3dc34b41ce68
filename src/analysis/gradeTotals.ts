import type { Grade } from '../music/grades';

/** Voiced time by grade. */
export interface GradeTotals {
    flatMs: number;
    pureMs: number;
    sharpMs: number;
}

export function getVoicedMs({ flatMs, pureMs, sharpMs }: GradeTotals): number {
    return flatMs + pureMs + sharpMs;
}

export function sumGradeTotals(totalsList: readonly GradeTotals[]): GradeTotals {
    const sum = { flatMs: 0, pureMs: 0, sharpMs: 0 };
    for (const totals of totalsList) {
        sum.flatMs += totals.flatMs;
        sum.pureMs += totals.pureMs;
        sum.sharpMs += totals.sharpMs;
    }
    return sum;
}

/** Returns the rounded pure share of the voiced time, or 0 without voiced time. */
export function computePurePct(totals: GradeTotals): number {
    const voicedMs = getVoicedMs(totals);
    return voicedMs === 0 ? 0 : Math.round((totals.pureMs / voicedMs) * 100);
}

/** Returns whole percentages that add up to 100, or zeros without voiced time. */
export function computeGradePercentages(totals: GradeTotals): Record<Grade, number> {
    const purePct = computePurePct(totals);
    const outOfTuneMs = totals.flatMs + totals.sharpMs;
    if (outOfTuneMs === 0) return { FLAT: 0, PURE: purePct, SHARP: 0 };

    const flatPct = Math.round(((100 - purePct) * totals.flatMs) / outOfTuneMs);
    return { FLAT: flatPct, PURE: purePct, SHARP: 100 - purePct - flatPct };
}
