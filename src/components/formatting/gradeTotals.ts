import { computeGradePercentages, getVoicedMs, type GradeTotals } from '../../analysis/gradeTotals';

export const NO_PITCH_MESSAGE = 'No pitched sound detected';

/** Returns "15% flat, 62% pure, 23% sharp". */
export function describeGradeTotals(totals: GradeTotals): string {
    if (getVoicedMs(totals) === 0) return NO_PITCH_MESSAGE;
    const percentages = computeGradePercentages(totals);
    return `${percentages.FLAT}% flat, ${percentages.PURE}% pure, ${percentages.SHARP}% sharp`;
}
