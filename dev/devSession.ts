import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createRuntime, type Runtime } from '../src/state/runtime';
import { loadTakes } from '../src/state/takes/takeThunks';
import { loadBrowserPlatform } from './browser/browserPlatform';
import type { DevPlatform } from './devPlatform';
import { createDevHardware, type DevHardware } from './hardware/devHardware';
import type { SampleSetId } from './options/devOptions';
import { addSampleSet } from './samples/addSampleSet';

export interface DevSession {
    runtime: Runtime;
    hardware: DevHardware;
    isPanelVisible: boolean;
    addSamples: (setId: SampleSetId) => Promise<void>;
}

async function loadPlatform(): Promise<DevPlatform> {
    if (Platform.OS === 'web') {
        return loadBrowserPlatform();
    }
    // Imported here so that a browser never evaluates the device libraries.
    const { createPhonePlatform } = await import('./phonePlatform');
    return createPhonePlatform();
}

/** Adds the URL's samples before the app starts, so that the initial route can be one of them. */
export async function startDevSession(): Promise<DevSession> {
    const platform = await loadPlatform();
    const storageServices = { fileStorage: platform.fileStorage, keyValueStorage: AsyncStorage };
    for (const setId of platform.options.samples) {
        await addSampleSet(storageServices, setId);
    }

    const hardware = createDevHardware(platform);
    const runtime = createRuntime({ ...hardware.services, keyValueStorage: AsyncStorage });
    return {
        runtime,
        hardware,
        isPanelVisible: platform.options.panel === 'visible',
        addSamples: async (setId) => {
            await addSampleSet(storageServices, setId);
            await runtime.store.dispatch(loadTakes());
        },
    };
}
