import { randomUUID } from 'expo-crypto';
import { createPitchDetector } from '../../src/dsp/detector/pitchDetector';
import { DEFAULT_SETTINGS, getDetectorOptions, type Settings } from '../../src/storage/settings';
import { createTakeRepository } from '../../src/storage/takeRepository';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { launchApp, type LaunchOptions } from './launchApp';

/** Stores a take as an earlier run of the app would have. */
export async function saveTake(services: FakeServices, samples: Float32Array, changes: Partial<Settings> = {}) {
    const settings = { ...DEFAULT_SETTINGS, ...changes };
    const writer = await createTakeRepository(services, randomUUID).beginTake(settings);
    writer.append(samples, createPitchDetector(getDetectorOptions(settings)).processSamples(samples));
    return writer.finish();
}

/** Launches with "Take 1" saved, in its Analysis unless `options.url` says otherwise. */
export async function launchWithTake(samples: Float32Array, options: LaunchOptions = {}) {
    const { services = createFakeServices(), settings } = options;
    const take = await saveTake(services, samples, settings);
    return { take, ...(await launchApp({ url: `/take/${take.id}`, ...options, services })) };
}
