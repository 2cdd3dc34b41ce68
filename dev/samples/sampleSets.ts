import dayjs, { type Dayjs } from 'dayjs';
import type { Settings } from '../../src/storage/settings';
import type { SampleSetId } from '../options/devOptions';
import { createNotes, type Exercise, EXERCISES, repeatExercises } from '../synthesis/exercises';
import { generateSilence, type Signal, truncateSignal } from '../synthesis/signals';
import { generatePerformance } from '../synthesis/windInstrument';

export interface SampleTake {
    id: string;
    name: string;
    createdAt: Dayjs;
    signal: Signal;
    /** Differences from the default settings. */
    settings?: Partial<Settings>;
    damage?: 'CRASHED' | 'AUDIO_MISSING';
}

const MONTH_DAY_COUNT = 29;

function playOnce(exercise: Exercise, errorFactor = 1): Signal {
    return generatePerformance(createNotes(exercise, errorFactor));
}

function playRepeatedly(exercises: Exercise[], durationSec: number): Signal {
    return truncateSignal(generatePerformance(repeatExercises(exercises)), durationSec);
}

function getPastTime(daysAgo: number, hour: number, minute: number): Dayjs {
    return dayjs().subtract(daysAgo, 'day').hour(hour).minute(minute);
}

function createBasicSamples(): SampleTake[] {
    return [
        {
            id: 'sample-scale-warmup',
            name: 'Scale warmup',
            createdAt: dayjs().subtract(1, 'minute'),
            signal: playRepeatedly([EXERCISES.majorScale], 48),
            settings: { scale: 'MAJOR' },
        },
        {
            id: 'sample-single-note',
            name: 'Tuning note',
            createdAt: dayjs().subtract(3, 'minute'),
            signal: playOnce(EXERCISES.singleNote),
        },
        {
            id: 'sample-chromatic',
            name: 'Chromatic scale',
            createdAt: getPastTime(1, 18, 20),
            signal: playOnce(EXERCISES.chromaticScale),
        },
        {
            id: 'sample-long-tones',
            name: 'Long tones',
            createdAt: getPastTime(2, 18, 2),
            signal: playOnce(EXERCISES.longTones, 0.45),
        },
        {
            id: 'sample-mozart',
            name: 'Mozart, second movement',
            createdAt: getPastTime(3, 17, 40),
            signal: playOnce(EXERCISES.adagio, 1.9),
            settings: { scale: 'MAJOR', tonic: 5 },
        },
    ];
}

function createEdgeSamples(): SampleTake[] {
    return [
        {
            id: 'sample-short',
            name: 'False start',
            createdAt: getPastTime(1, 9, 5),
            signal: playRepeatedly([EXERCISES.singleNote], 0.3),
        },
        { id: 'sample-silent', name: 'Empty room', createdAt: getPastTime(1, 9, 4), signal: generateSilence(5) },
        {
            id: 'sample-long-name',
            name: 'Arpeggios for Thursday’s lesson, slurred, with the new reeds',
            createdAt: getPastTime(1, 9, 2),
            signal: playOnce(EXERCISES.arpeggios),
            settings: { temperament: 'WERCKMEISTER3', scale: 'MAJ_TRIAD' },
        },
    ];
}

function createLongSamples(): SampleTake[] {
    return [
        {
            id: 'sample-ten-minutes',
            name: 'Full practice',
            createdAt: getPastTime(1, 16, 30),
            signal: playRepeatedly(Object.values(EXERCISES), 600),
        },
    ];
}

/** One take on five days of each seven. The errors shrink from 2.7 times the player's tendencies to 0.6 times. */
function createMonthSamples(): SampleTake[] {
    return Array.from({ length: MONTH_DAY_COUNT }, (_, index) => index + 1)
        .filter((daysAgo) => daysAgo % 7 !== 0 && daysAgo % 7 !== 4)
        .map((daysAgo) => ({
            id: `sample-month-${daysAgo}`,
            name: 'Daily range check',
            createdAt: getPastTime(daysAgo, 17, (daysAgo * 13) % 60),
            signal: playOnce(EXERCISES.fullRange, 0.5 + 0.075 * daysAgo + 0.15 * Math.sin(2.4 * daysAgo)),
        }));
}

function createDamagedSamples(): SampleTake[] {
    return [
        {
            id: 'sample-crashed',
            name: 'Audition run-through',
            createdAt: getPastTime(1, 20, 15),
            signal: playOnce(EXERCISES.arpeggios),
            damage: 'CRASHED',
        },
        // A crash before the first sample leaves nothing to restore.
        {
            id: 'sample-corrupt',
            name: 'Sight-reading',
            createdAt: getPastTime(1, 20, 10),
            signal: generateSilence(0),
            damage: 'CRASHED',
        },
        {
            id: 'sample-missing-audio',
            name: 'Slow movement',
            createdAt: getPastTime(1, 20, 5),
            signal: playOnce(EXERCISES.adagio),
            damage: 'AUDIO_MISSING',
        },
    ];
}

export const SAMPLE_SET_FACTORIES: Record<SampleSetId, () => SampleTake[]> = {
    basic: createBasicSamples,
    edge: createEdgeSamples,
    long: createLongSamples,
    month: createMonthSamples,
    damaged: createDamagedSamples,
};
