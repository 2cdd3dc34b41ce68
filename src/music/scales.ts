import { PITCH_CLASSES } from './pitch';

export const SCALE_IDS = ['CHROMATIC', 'MAJOR', 'MINOR', 'MAJ_TRIAD', 'MIN_TRIAD'] as const;
export type ScaleId = (typeof SCALE_IDS)[number];

export interface Scale {
    label: string;
    /** Semitones above the tonic. */
    degrees: readonly number[];
    isMinor: boolean;
}

export const SCALES: Record<ScaleId, Scale> = {
    CHROMATIC: { label: 'Chromatic', degrees: PITCH_CLASSES, isMinor: false },
    MAJOR: { label: 'Major', degrees: [0, 2, 4, 5, 7, 9, 11], isMinor: false },
    MINOR: { label: 'Minor', degrees: [0, 2, 3, 5, 7, 8, 10], isMinor: true },
    MAJ_TRIAD: { label: 'Major triad', degrees: [0, 4, 7], isMinor: false },
    MIN_TRIAD: { label: 'Minor triad', degrees: [0, 3, 7], isMinor: true },
};
