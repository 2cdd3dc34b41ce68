import { type InstrumentId, INSTRUMENTS } from './instruments';
import { getPitchClass, PITCH_CLASSES, SEMITONES_PER_OCTAVE } from './pitch';
import { SCALES } from './scales';
import type { TuningSettings } from './tuning';

export type SpellingSettings = Pick<TuningSettings, 'tonic' | 'scale' | 'instrument'>;

export interface NoteName {
    letter: string;
    accidental: '' | '♯' | '♭';
    octave: number;
}

/** Indexed by pitch class; a black key has no letter of its own. */
const NATURAL_LETTERS = ['C', '', 'D', '', 'E', 'F', '', 'G', '', 'A', '', 'B'];

/** Position on the line of fifths (C = 0) by pitch class, with the black keys as D♭ E♭ G♭ A♭ B♭. */
const FIFTHS_FROM_C = [0, -5, 2, -3, 4, -1, -6, 1, -4, 3, -2, 5];

/** A black key is a flat down to this many fifths below the major tonic, and otherwise a sharp. */
const MAXIMUM_FIFTHS_BELOW_TONIC = 3;
const RELATIVE_MAJOR_SEMITONES = 3;

/** Names a concert `noteIndex` as the instrument's part writes it, spelled for the written key. */
export function getNoteName(noteIndex: number, { tonic, scale, instrument }: SpellingSettings): NoteName {
    const { transpositionSemitones } = INSTRUMENTS[instrument];
    const writtenNoteIndex = noteIndex + transpositionSemitones;
    const pitchClass = getPitchClass(writtenNoteIndex);
    const octave = Math.floor(writtenNoteIndex / SEMITONES_PER_OCTAVE) - 1;
    if (NATURAL_LETTERS[pitchClass] !== '') return { letter: NATURAL_LETTERS[pitchClass], accidental: '', octave };

    const majorTonic = getPitchClass(tonic + transpositionSemitones + (SCALES[scale].isMinor ? RELATIVE_MAJOR_SEMITONES : 0));
    return FIFTHS_FROM_C[majorTonic] - FIFTHS_FROM_C[pitchClass] <= MAXIMUM_FIFTHS_BELOW_TONIC
        ? { letter: NATURAL_LETTERS[pitchClass + 1], accidental: '♭', octave }
        : { letter: NATURAL_LETTERS[pitchClass - 1], accidental: '♯', octave };
}

/** Returns the written name of a concert `pitchClass` without an octave, such as "B♭". */
export function formatPitchClass(pitchClass: number, settings: SpellingSettings): string {
    const { letter, accidental } = getNoteName(pitchClass, settings);
    return `${letter}${accidental}`;
}

/** Returns the written name of a concert `noteIndex` with its octave, such as "B♭3". */
export function formatNoteName(noteIndex: number, settings: SpellingSettings): string {
    const { letter, accidental, octave } = getNoteName(noteIndex, settings);
    return `${letter}${accidental}${octave}`;
}

/** Returns the written name of the tonic. */
export function formatKeyName(settings: SpellingSettings): string {
    return formatPitchClass(settings.tonic, settings);
}

/** Returns the twelve concert pitch classes in the order that the instrument's player reads them. */
export function listPitchClassesFromWrittenC(instrument: InstrumentId): number[] {
    return PITCH_CLASSES.map((writtenPitchClass) =>
        getPitchClass(writtenPitchClass - INSTRUMENTS[instrument].transpositionSemitones)
    );
}
