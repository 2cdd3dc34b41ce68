import type { PitchShifter } from '../../src/audio/pitchShifter';
import { getRetunedPath } from '../../src/audio/retunedPaths';
import type { FileStorage } from '../../src/services/fileStorage';
import { createWavWriter, openWavReader } from '../../src/storage/wavFile';

/** Copies the take's audio unchanged, and resolves at once. */
export function createCopyingPitchShifter({ documents, cache }: FileStorage): PitchShifter {
    return {
        render: async (take, frames, options) => {
            const path = getRetunedPath(take.id, frames.tuning.settings);
            const reader = openWavReader(documents, take.audioUri);
            const writer = createWavWriter(cache, path);
            writer.appendPcm(reader.readPcm(0, reader.sampleCount));
            writer.close();
            reader.close();
            options?.onProgress?.(1);
            return path;
        },
    };
}
