import type { InstrumentId } from './instruments';
import { A4_NOTE_INDEX, CENTS_PER_SEMITONE, convertHzToPitch, getPitchClass, NOTE_COUNT, STANDARD_A4_HZ } from './pitch';
import { type ScaleId, SCALES } from './scales';
import { type TemperamentId, TEMPERAMENTS } from './temperaments';

/** The settings that decide how a frequency is named and graded. */
export interface TuningSettings {
    temperament: TemperamentId;
    /** Pitch class in concert pitch, whatever the instrument. */
    tonic: number;
    scale: ScaleId;
    aRefHz: number;
    pureToleranceCents: number;
    instrument: InstrumentId;
    allowVibrato: boolean;
    /** When false, the tonic keeps its equal-tempered pitch and A may move. */
    keepAAtReference: boolean;
}

/** A note of the scale. It is the target of every pitch in (`lowerBound`, `upperBound`]. */
export interface Target {
    noteIndex: number;
    pitch: number;
    lowerBound: number;
    upperBound: number;
}

export interface Tuning {
    settings: TuningSettings;
    /** Ascending, and together covering every pitch. */
    targets: readonly Target[];
}

export const DEFAULT_TUNING_SETTINGS: TuningSettings = {
    temperament: 'EQUAL',
    tonic: 0,
    scale: 'CHROMATIC',
    aRefHz: STANDARD_A4_HZ,
    pureToleranceCents: 5,
    instrument: 'CONCERT',
    allowVibrato: false,
    keepAAtReference: false,
};

const TUNING_KEYS = Object.keys(DEFAULT_TUNING_SETTINGS) as (keyof TuningSettings)[];

/** Drops the fields of a wider settings object that do not affect tuning. */
export function pickTuningSettings(settings: TuningSettings): TuningSettings {
    const { temperament, tonic, scale, aRefHz, pureToleranceCents, instrument, allowVibrato, keepAAtReference } = settings;
    return { temperament, tonic, scale, aRefHz, pureToleranceCents, instrument, allowVibrato, keepAAtReference };
}

export function isSameTuning(first: TuningSettings, second: TuningSettings): boolean {
    return TUNING_KEYS.every((key) => first[key] === second[key]);
}

/** Returns the distance of `noteIndex` from equal temperament at `settings.aRefHz`. */
export function getOffsetCents(noteIndex: number, settings: TuningSettings): number {
    const { offsetsCents } = TEMPERAMENTS[settings.temperament];
    const anchorCents = settings.keepAAtReference ? offsetsCents[getPitchClass(A4_NOTE_INDEX - settings.tonic)] : 0;
    return offsetsCents[getPitchClass(noteIndex - settings.tonic)] - anchorCents;
}

export function createTuning(overrides: Partial<TuningSettings> = {}): Tuning {
    const settings = pickTuningSettings({ ...DEFAULT_TUNING_SETTINGS, ...overrides });
    const referenceShift = convertHzToPitch(settings.aRefHz) - A4_NOTE_INDEX;
    const noteIndexes = Array.from({ length: NOTE_COUNT }, (_, noteIndex) => noteIndex).filter((noteIndex) =>
        SCALES[settings.scale].degrees.includes(getPitchClass(noteIndex - settings.tonic))
    );
    const pitches = noteIndexes.map(
        (noteIndex) => noteIndex + referenceShift + getOffsetCents(noteIndex, settings) / CENTS_PER_SEMITONE
    );
    const targets = pitches.map((pitch, index) => ({
        noteIndex: noteIndexes[index],
        pitch,
        lowerBound: index === 0 ? -Infinity : (pitches[index - 1] + pitch) / 2,
        upperBound: index === pitches.length - 1 ? Infinity : (pitch + pitches[index + 1]) / 2,
    }));
    return { settings, targets };
}

/** Returns the nearest note of the scale, by binary search. A tie goes to the lower note. */
export function findTarget(pitch: number, { targets }: Tuning): Target {
    let lowIndex = 0;
    let highIndex = targets.length - 1;
    while (lowIndex < highIndex) {
        const middleIndex = (lowIndex + highIndex) >> 1;
        if (pitch > targets[middleIndex].upperBound) {
            lowIndex = middleIndex + 1;
        } else {
            highIndex = middleIndex;
        }
    }
    return targets[lowIndex];
}
