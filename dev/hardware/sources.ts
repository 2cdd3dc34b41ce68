import type { PermissionStatus } from '../../src/services/microphonePermission';
import type { SourceId } from '../options/devOptions';
import { EXERCISES, repeatExercises } from '../synthesis/exercises';
import { generateSilence, generateTone } from '../synthesis/signals';
import { generatePerformance } from '../synthesis/windInstrument';
import { type OpenInput, streamSignal } from './audioInput';

/** Null is a source without an input device. A missing key is a source that the platform lacks. */
export type InputsBySource = Partial<Record<SourceId, OpenInput | null>>;

export const SOURCE_LABELS: Record<SourceId, string> = {
    scale: 'Synthesised scale',
    tone: 'Sine tone',
    silence: 'Silent input',
    microphone: 'Computer microphone',
    file: 'WAV file',
    'first-run': 'First run',
    denied: 'Permission denied',
    'no-device': 'No input device',
    busy: 'Microphone busy',
};

export function getInitialPermission(sourceId: SourceId): PermissionStatus {
    switch (sourceId) {
        case 'first-run':
            return 'UNDETERMINED';
        case 'denied':
            return 'DENIED';
        default:
            return 'GRANTED';
    }
}

/** Returns the inputs that need no browser API. */
export function createSynthesizedInputs(toneFrequencyHz: number): InputsBySource {
    const openScale: OpenInput = async (onSamples) =>
        streamSignal(generatePerformance(repeatExercises([EXERCISES.majorScale])), onSamples);
    return {
        scale: openScale,
        tone: async (onSamples) => streamSignal(generateTone(toneFrequencyHz), onSamples),
        silence: async (onSamples) => streamSignal(generateSilence(), onSamples),
        'first-run': openScale,
        denied: () => Promise.reject(new Error('The microphone permission is denied')),
        'no-device': null,
        busy: () => Promise.reject(new Error('Another app holds the microphone')),
    };
}
