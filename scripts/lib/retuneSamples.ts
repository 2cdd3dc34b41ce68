import { createMemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { gradeFrames } from '../../src/analysis/gradedFrames';
import { createPitchShifter } from '../../src/audio/pitchShifter';
import { createPitchDetector } from '../../src/dsp/detector/pitchDetector';
import { createTuning } from '../../src/music/tuning';
import { createWavWriter } from '../../src/storage/wavFile';

const TAKE = { id: 'input', audioUri: 'input.wav' };

/** Returns the WAV that the app renders for a take of `samples` with default settings. */
export async function retuneSamples(samples: Float32Array): Promise<Uint8Array> {
    const fileStorage = createMemoryFileStorage();
    const writer = createWavWriter(fileStorage.documents, TAKE.audioUri);
    writer.appendSamples(samples);
    writer.close();

    const frames = gradeFrames(createPitchDetector().processSamples(samples), createTuning());
    const path = await createPitchShifter(fileStorage).render(TAKE, frames);
    return fileStorage.readUri(fileStorage.cache.getFileUri(path));
}
