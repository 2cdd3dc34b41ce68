import { createMemoryFileStorage } from '../../../dev/storage/memoryFileStorage';
import { gradeFrames } from '../../analysis/gradedFrames';
import { createPitchDetector } from '../../dsp/detector/pitchDetector';
import { createTuning, type TuningSettings } from '../../music/tuning';
import { DEFAULT_SETTINGS } from '../../storage/settings';
import type { Take } from '../../storage/take';
import { getAudioPath, RETUNED_DIRECTORY } from '../../storage/takePaths';
import { createWavWriter } from '../../storage/wavFile';

export function analyzeSamples(samples: Float32Array, settings: Partial<TuningSettings> = {}) {
    return gradeFrames(createPitchDetector().processSamples(samples), createTuning(settings));
}

export function createRetuneFixture() {
    const fileStorage = createMemoryFileStorage();

    function saveTake(id: string, samples: Float32Array) {
        const writer = createWavWriter(fileStorage.documents, getAudioPath(id));
        writer.appendSamples(samples);
        writer.close();
        return { id, audioUri: getAudioPath(id), settingsSnapshot: DEFAULT_SETTINGS, tuningOverride: null } as Take;
    }

    return { fileStorage, saveTake, listRetunedFiles: () => fileStorage.cache.listFileNames(RETUNED_DIRECTORY) };
}
