import { CENTS_PER_SEMITONE, computeCents, getPitchClass, PITCH_CLASSES } from './pitch';

export const TEMPERAMENT_IDS = ['EQUAL', 'JUST', 'PYTHAGOREAN', 'MEANTONE_QC', 'WERCKMEISTER3', 'KIRNBERGER3'] as const;
export type TemperamentId = (typeof TEMPERAMENT_IDS)[number];

export interface Temperament {
    label: string;
    shortLabel: string;
    description: string;
    /** Distance from equal temperament, indexed by semitones above the tonic. */
    offsetsCents: readonly number[];
}

const FIFTH_SEMITONES = 7;
const SYNTONIC_COMMA_CENTS = computeCents(81, 80);
const PYTHAGOREAN_COMMA_CENTS = computeCents(3 ** 12, 2 ** 19);

// Sizes of the fifth, in cents.
const PURE = computeCents(3, 2);
const MEANTONE = PURE - SYNTONIC_COMMA_CENTS / 4;
const WERCKMEISTER = PURE - PYTHAGOREAN_COMMA_CENTS / 4;
const SCHISMATIC = PURE - (PYTHAGOREAN_COMMA_CENTS - SYNTONIC_COMMA_CENTS);

function computeOffsetsFromRatios(ratios: number[]): number[] {
    return ratios.map((ratio, degree) => computeCents(ratio, 1) - degree * CENTS_PER_SEMITONE);
}

/** Tunes a chain of 11 ascending fifths from `startDegree`, then moves the tonic to offset 0. */
function computeOffsetsFromFifths(startDegree: number, fifthsCents: number[]): number[] {
    const offsetsCents = PITCH_CLASSES.map(() => 0);
    let degree = startDegree;
    for (const fifthCents of fifthsCents) {
        const nextDegree = getPitchClass(degree + FIFTH_SEMITONES);
        offsetsCents[nextDegree] = offsetsCents[degree] + fifthCents - FIFTH_SEMITONES * CENTS_PER_SEMITONE;
        degree = nextDegree;
    }
    return offsetsCents.map((offsetCents) => offsetCents - offsetsCents[0]);
}

function repeatFifth(fifthCents: number, count: number): number[] {
    return new Array<number>(count).fill(fifthCents);
}

export const TEMPERAMENTS: Record<TemperamentId, Temperament> = {
    EQUAL: {
        label: 'Equal',
        shortLabel: 'Equal',
        description: 'For playing with a piano, in any key',
        offsetsCents: PITCH_CLASSES.map(() => 0),
    },
    JUST: {
        label: 'Just',
        shortLabel: 'Just',
        description: 'For beatless chords in an ensemble',
        offsetsCents: computeOffsetsFromRatios([
            1,
            16 / 15,
            9 / 8,
            6 / 5,
            5 / 4,
            4 / 3,
            45 / 32,
            3 / 2,
            8 / 5,
            5 / 3,
            9 / 5,
            15 / 8,
        ]),
    },
    PYTHAGOREAN: {
        label: 'Pythagorean',
        shortLabel: 'Pythagorean',
        description: 'For melody and strings: pure fifths',
        // On C, the chain runs from D♭ to F♯.
        offsetsCents: computeOffsetsFromFifths(1, repeatFifth(PURE, 11)),
    },
    MEANTONE_QC: {
        label: '¼-comma meantone',
        shortLabel: 'Meantone',
        description: 'For Renaissance music: pure thirds',
        // On C, the chain runs from E♭ to G♯.
        offsetsCents: computeOffsetsFromFifths(3, repeatFifth(MEANTONE, 11)),
    },
    WERCKMEISTER3: {
        label: 'Werckmeister III',
        shortLabel: 'Werckmeister III',
        description: 'For Bach and the Baroque organ',
        // On C, the narrow fifths are C-G-D-A and B-F♯.
        offsetsCents: computeOffsetsFromFifths(0, [
            ...repeatFifth(WERCKMEISTER, 3),
            PURE,
            PURE,
            WERCKMEISTER,
            ...repeatFifth(PURE, 5),
        ]),
    },
    KIRNBERGER3: {
        label: 'Kirnberger III',
        shortLabel: 'Kirnberger III',
        description: 'For harpsichord and fortepiano',
        // On C, the narrow fifths are C-G-D-A-E, and F♯-C♯ takes the schisma.
        offsetsCents: computeOffsetsFromFifths(0, [...repeatFifth(MEANTONE, 4), PURE, PURE, SCHISMATIC, ...repeatFifth(PURE, 4)]),
    },
};
