import { randomUUID } from 'node:crypto';
import { installFakeAppState } from '../../../test/fakes/fakeAppState';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { DEFAULT_SETTINGS, type Settings } from '../../storage/settings';
import { createTakeRepository } from '../../storage/takeRepository';
import { type CaptureStatus, createAudioCapture } from '../audioCapture';
import { createTakeRecorder, type RecordingResult } from '../takeRecorder';

jest.useFakeTimers();
beforeEach(installFakeAppState);
afterEach(() => jest.clearAllTimers());

export async function flushPromises() {
    await jest.advanceTimersByTimeAsync(0);
}

export function createCaptureFixture() {
    const services = createFakeServices();
    const capture = createAudioCapture(services);
    const takeRepository = createTakeRepository(services, randomUUID);
    const recorder = createTakeRecorder({ capture, takeRepository, fileStorage: services.fileStorage });
    const statuses: CaptureStatus[] = [];
    const results: RecordingResult[] = [];
    capture.onStatusChange((status) => statuses.push(status));
    recorder.onFinish((result) => results.push(result));
    return { ...services, capture, takeRepository, recorder, statuses, results };
}

/** Acquires the capture. `statuses` holds only the changes after it has settled. */
export async function acquireCapture(fixture = createCaptureFixture()) {
    const release = fixture.capture.acquire();
    await flushPromises();
    fixture.statuses.length = 0;
    return { ...fixture, release };
}

export async function startRecording(settings: Partial<Settings> = {}) {
    const fixture = await acquireCapture();
    await fixture.recorder.startRecording({ ...DEFAULT_SETTINGS, ...settings });
    return fixture;
}
