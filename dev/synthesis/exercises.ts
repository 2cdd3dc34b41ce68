import { SEMITONES_PER_OCTAVE } from '../../src/music/pitch';
import type { PlayedNote } from './windInstrument';

export interface Exercise {
    /** Note names separated by spaces. `*2` doubles a note's length, `~` slurs it into the next, and `,` adds a breath. */
    score: string;
    beatSec: number;
}

export const EXERCISES = {
    majorScale: { score: 'C4 D4 E4 F4~ G4 A4 B4 C5*2, C5 B4~ A4 G4 F4 E4 D4 C4*2,', beatSec: 1.15 },
    longTones: { score: 'C4, E4, G4, A4, C5, F4,', beatSec: 5 },
    chromaticScale: { score: 'C4 C#4 D4 Eb4 E4 F4 F#4 G4 G#4 A4 Bb4 B4 C5*2,', beatSec: 1 },
    singleNote: { score: 'A4', beatSec: 6 },
    fullRange: { score: 'G3 A3 Bb3 B3 C4 C#4 D4 Eb4 E4 F4 F#4 G4 G#4 A4*2 Bb4 B4 C5 C#5 D5 Eb5 E5 F5 G5 A5', beatSec: 0.7 },
    arpeggios: { score: 'C4~ E4~ G4~ C5*2, F4~ A4~ C5~ F5*2, D5~ B4~ G4~ D4~ C4*2', beatSec: 0.7 },
    /** The opening of the Adagio of Mozart's Clarinet Concerto, K. 622, at its written pitch. */
    adagio: { score: 'C4*2~ F4*3~ A4 A4~ G4~ F4*2, C4*2~ F4*3~ A4~ C5 C5~ Bb4~ A4*2,', beatSec: 0.75 },
} satisfies Record<string, Exercise>;

/** The synthetic player's habitual error in cents, by note name. Other notes are centred. */
const TENDENCY_CENTS: Partial<Record<string, number>> = {
    G3: -12,
    A3: -7,
    Bb3: -3,
    B3: 2,
    C4: 1,
    'C#4': 9,
    D4: -2,
    Eb4: 3,
    E4: 14,
    F4: 2,
    'F#4': 4,
    G4: -11,
    'G#4': -2,
    Bb4: -3,
    B4: 3,
    C5: 2,
    'C#5': 7,
    D5: -8,
    Eb5: -4,
    E5: -10,
    F5: 3,
    G5: 12,
    A5: 18,
};

const PITCH_CLASS_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'G#', 'A', 'Bb', 'B'];
const TOKEN_PATTERN = new RegExp(`^(${PITCH_CLASS_NAMES.join('|')})(\\d)(?:\\*(\\d))?([~,]?)$`);
const REST_SEC_BY_SUFFIX: Record<string, number> = { '': 0.14, '~': 0, ',': 0.8 };

/** `errorFactor` multiplies every tendency: above 1 is a weaker player. */
export function createNotes({ score, beatSec }: Exercise, errorFactor = 1): PlayedNote[] {
    return score.split(' ').map((token) => {
        const match = TOKEN_PATTERN.exec(token);
        if (!match) {
            throw new SyntaxError(`score has an invalid token: "${token}"`);
        }
        const [, pitchClassName, octave, beatCount = '1', suffix] = match;
        return {
            noteIndex: (Number(octave) + 1) * SEMITONES_PER_OCTAVE + PITCH_CLASS_NAMES.indexOf(pitchClassName),
            cents: errorFactor * (TENDENCY_CENTS[pitchClassName + octave] ?? 0),
            durationSec: Number(beatCount) * beatSec,
            restSec: REST_SEC_BY_SUFFIX[suffix],
        };
    });
}

/** Cycles through `exercises` endlessly. The errors vary by up to 25% from one to the next. */
export function* repeatExercises(exercises: readonly Exercise[]): Generator<PlayedNote, void> {
    for (let index = 0; ; index++) {
        yield* createNotes(exercises[index % exercises.length], 1 + 0.25 * Math.sin(index));
    }
}
