import { formatNoteName, formatPitchClass, type SpellingSettings } from '../music/noteNames';
import { getPitchClass } from '../music/pitch';

/** Selects a concert pitch class in every octave, or one concert note. */
export type NoteFilter = { pitchClass: number } | { noteIndex: number };

export function matchesNoteFilter(noteIndex: number, filter: NoteFilter): boolean {
    return 'noteIndex' in filter ? noteIndex === filter.noteIndex : getPitchClass(noteIndex) === filter.pitchClass;
}

export function formatNoteFilter(filter: NoteFilter, settings: SpellingSettings): string {
    return 'noteIndex' in filter ? formatNoteName(filter.noteIndex, settings) : formatPitchClass(filter.pitchClass, settings);
}
