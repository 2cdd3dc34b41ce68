import { randomUUID } from 'expo-crypto';
import { createPitchDetector } from '../../src/dsp/detector/pitchDetector';
import { countFrames } from '../../src/dsp/frames';
import { DEFAULT_SETTINGS, getDetectorOptions, type Settings } from '../../src/storage/settings';
import { createTakeRepository } from '../../src/storage/takeRepository';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { addVibrato, createMeasuredFrames, holdPitch } from '../frames';
import { createSilence } from '../signals';
import { launchApp, type LaunchOptions } from './launchApp';

/** Records `samples` as an earlier run of the app would have, and leaves the take open, as a crash does. */
export async function beginTake(services: FakeServices, samples: Float32Array, changes: Partial<Settings> = {}) {
    const settings = { ...DEFAULT_SETTINGS, ...changes };
    const writer = await createTakeRepository(services, randomUUID).beginTake(settings);
    writer.append(samples, createPitchDetector(getDetectorOptions(settings)).processSamples(samples));
    return writer;
}

export async function saveTake(services: FakeServices, samples: Float32Array, changes?: Partial<Settings>) {
    return (await beginTake(services, samples, changes)).finish();
}

/** Saves a vibrato on A4. Its frames are generated and its audio is silent, because detecting minutes of audio is slow. */
export async function saveLongTake(services: FakeServices, durationSec: number) {
    jest.useFakeTimers();
    const samples = createSilence(durationSec);
    const writer = await createTakeRepository(services, randomUUID).beginTake(DEFAULT_SETTINGS);
    writer.append(samples, createMeasuredFrames(addVibrato(holdPitch(69, countFrames(samples.length)), 20)));
    const savedTake = writer.finish();
    await jest.advanceTimersByTimeAsync(100);
    return savedTake;
}

/** Launches with "Take 1" saved, in its Analysis unless `options.url` says otherwise. */
export async function launchWithTake(samples: Float32Array, options: LaunchOptions = {}) {
    const { services = createFakeServices(), settings } = options;
    const take = await saveTake(services, samples, settings);
    return { take, ...(await launchApp({ url: `/take/${take.id}`, ...options, services })) };
}
