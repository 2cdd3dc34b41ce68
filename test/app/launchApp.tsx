import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import type { PitchShifter } from '../../src/audio/pitchShifter';
import { RuntimeProvider } from '../../src/components/app/RuntimeProvider';
import { convertSamplesToMs } from '../../src/dsp/frames';
import { createRuntime } from '../../src/state/runtime';
import { selectSettings } from '../../src/state/settings/settingsSlice';
import { selectTakes } from '../../src/state/takes/takesSlice';
import type { Settings } from '../../src/storage/settings';
import { createSettingsRepository } from '../../src/storage/settingsRepository';
import { installFakeAppState } from '../fakes/fakeAppState';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { advanceTime } from './interactions';

const PHONE_WINDOW = { width: 390, height: 844 };
const BUFFER_SIZE = 1024;
const POSITION_INTERVAL_MS = 100;

export interface LaunchOptions {
    url?: string;
    /** Pass the services of an earlier launch to restart the app on the same storage. */
    services?: FakeServices;
    settings?: Partial<Settings>;
    pitchShifter?: PitchShifter;
    window?: { width: number; height: number };
}

/** Renders the real routes, detector, recorder and storage over fake hardware. */
export async function launchApp(options: LaunchOptions = {}) {
    const { url = '/', services = createFakeServices(), settings, pitchShifter, window = PHONE_WINDOW } = options;
    Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });
    installFakeAppState();
    if (settings) await createSettingsRepository(services.keyValueStorage).saveSettings(settings);
    const runtime = createRuntime(services, pitchShifter);
    renderRouter('./app', {
        initialUrl: url,
        wrapper: ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>,
    });
    await advanceTime();

    return {
        services,
        getSettings: () => selectSettings(runtime.store.getState()),
        getTakes: () => selectTakes(runtime.store.getState()),

        /** Feeds the microphone one buffer at a time, with the clock in step. */
        async playSamples(samples: Float32Array, bufferSize = BUFFER_SIZE) {
            for (let offset = 0; offset < samples.length; offset += bufferSize) {
                const buffer = samples.subarray(offset, offset + bufferSize);
                await act(async () => {
                    services.audioSource.emitSamples(buffer, bufferSize);
                    jest.advanceTimersByTime(convertSamplesToMs(buffer.length));
                });
            }
        },

        /** Reports the player's position as `durationMs` of playback would. */
        async advancePlayback(durationMs: number) {
            const { audioPlayer } = services;
            for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += POSITION_INTERVAL_MS) {
                await advanceTime(POSITION_INTERVAL_MS);
                const positionMs = audioPlayer.getPositionMs() + POSITION_INTERVAL_MS;
                await act(async () => audioPlayer.emitEvent({ type: 'POSITION', positionMs }));
            }
        },
    };
}
