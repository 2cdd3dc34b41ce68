/** The grades of a voiced frame, from low to high. */
export const GRADES = ['FLAT', 'PURE', 'SHARP'] as const;
export type Grade = (typeof GRADES)[number];

/** Indexes into `GRADES`, for typed arrays. */
export const FLAT_INDEX = 0;
export const PURE_INDEX = 1;
export const SHARP_INDEX = 2;

export const GRADE_LABELS: Record<Grade, string> = { FLAT: 'Flat', PURE: 'Pure', SHARP: 'Sharp' };

export function getGradeIndex(cents: number, toleranceCents: number): number {
    if (cents > toleranceCents) return SHARP_INDEX;
    if (cents < -toleranceCents) return FLAT_INDEX;
    return PURE_INDEX;
}

export function gradeCents(cents: number, toleranceCents: number): Grade {
    return GRADES[getGradeIndex(cents, toleranceCents)];
}
