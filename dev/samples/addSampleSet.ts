import { createPitchDetector } from '../../src/dsp/detector/pitchDetector';
import { yieldToEventLoop } from '../../src/services/scheduling';
import { DEFAULT_SETTINGS, getDetectorOptions } from '../../src/storage/settings';
import type { StorageServices } from '../../src/storage/takeContext';
import { getFramesPath, getSummaryPath } from '../../src/storage/takePaths';
import { readTakeRecordIds, writeTakeRecord } from '../../src/storage/takeRecords';
import { createTakeRepository } from '../../src/storage/takeRepository';
import type { SampleSetId } from '../options/devOptions';
import { createMemoryKeyValueStorage } from '../storage/memoryKeyValueStorage';
import { SAMPLE_SET_FACTORIES, type SampleTake } from './sampleSets';

const BLOCKS_PER_STEP = 200;

/** Stores the takes of the set that have no record yet. A running app lists them after its next `loadTakes`. */
export async function addSampleSet(services: StorageServices, setId: SampleSetId): Promise<void> {
    const existingIds = await readTakeRecordIds(services.keyValueStorage);
    for (const sample of SAMPLE_SET_FACTORIES[setId]()) {
        if (!existingIds.has(sample.id)) {
            await addSampleTake(services, sample);
        }
    }
}

async function addSampleTake({ fileStorage, keyValueStorage }: StorageServices, sample: SampleTake): Promise<void> {
    const settings = { ...DEFAULT_SETTINGS, ...sample.settings };
    // This repository has a temporary key-value storage, so samples do not advance the "Take N" counter.
    const repository = createTakeRepository({ fileStorage, keyValueStorage: createMemoryKeyValueStorage() }, () => sample.id);
    const writer = await repository.beginTake(settings);
    const detector = createPitchDetector(getDetectorOptions(settings));
    let blockCount = 0;
    for (const block of sample.signal) {
        writer.append(block, detector.processSamples(block));
        blockCount++;
        if (blockCount % BLOCKS_PER_STEP === 0) {
            await yieldToEventLoop();
        }
    }
    const savedTake = await writer.finish();

    if (sample.damage === 'CRASHED') {
        fileStorage.documents.deleteFile(getFramesPath(sample.id));
        fileStorage.documents.deleteFile(getSummaryPath(sample.id));
    } else if (sample.damage === 'AUDIO_MISSING') {
        fileStorage.documents.deleteFile(savedTake.audioUri);
    }
    const take = sample.damage === 'CRASHED' ? writer.take : savedTake;
    await writeTakeRecord(keyValueStorage, { ...take, name: sample.name, createdAt: sample.createdAt.toISOString() });
}
