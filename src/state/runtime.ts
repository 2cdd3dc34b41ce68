import { randomUUID } from 'expo-crypto';
import { type AudioCapture, createAudioCapture } from '../audio/audioCapture';
import { createPitchShifter, type PitchShifter } from '../audio/pitchShifter';
import { createRetuner, type Retuner } from '../audio/retuner';
import { createTakeRecorder, type TakeRecorder } from '../audio/takeRecorder';
import type { Services } from '../services/services';
import { getDetectorOptions } from '../storage/settings';
import { createSettingsRepository } from '../storage/settingsRepository';
import { createTakeRepository, type TakeRepository } from '../storage/takeRepository';
import { selectSettings } from './settings/settingsSlice';
import { type AppStore, createStore } from './store';

/** The objects that live as long as the app. */
export interface Runtime {
    services: Services;
    store: AppStore;
    takeRepository: TakeRepository;
    capture: AudioCapture;
    recorder: TakeRecorder;
    retuner: Retuner;
}

export function createRuntime(services: Services, pitchShifter: PitchShifter = createPitchShifter(services.fileStorage)): Runtime {
    const { fileStorage, keyValueStorage } = services;
    const takeRepository = createTakeRepository(services, randomUUID);
    const store = createStore({ takeRepository, settingsRepository: createSettingsRepository(keyValueStorage) });
    const capture = createAudioCapture(services);
    const recorder = createTakeRecorder({ capture, takeRepository, fileStorage });

    store.subscribe(() => capture.setDetectorOptions(getDetectorOptions(selectSettings(store.getState()))));

    return { services, store, takeRepository, capture, recorder, retuner: createRetuner({ pitchShifter, fileStorage }) };
}
