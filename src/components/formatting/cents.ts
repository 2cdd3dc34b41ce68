import type { Grade } from '../../music/grades';
import { formatCount } from './quantities';

/** Returns "+13.7", "−8" or "0": a value that rounds to zero has no sign. */
export function formatCents(cents: number, fractionDigits: number = 0): string {
    const magnitude = Math.abs(cents).toFixed(fractionDigits);
    if (Number(magnitude) === 0) return magnitude;
    return `${cents > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns "8 cents flat", "1 cent sharp" or "centred". */
export function describeDeviation(cents: number): string {
    const magnitude = Math.round(Math.abs(cents));
    return magnitude === 0 ? 'centred' : `${formatCount(magnitude, 'cent')} ${cents > 0 ? 'sharp' : 'flat'}`;
}

/** Returns "pure" inside the tolerance, and otherwise the deviation. */
export function describeIntonation(cents: number, grade: Grade): string {
    return grade === 'PURE' ? 'pure' : describeDeviation(cents);
}
