import { createDeviceServices } from '../src/services/device/deviceServices';
import type { DevPlatform } from './devPlatform';
import { parseDevOptions } from './options/devOptions';

/** The synthesised sources with default options, on the device's own file storage and player. */
export function createPhonePlatform(): DevPlatform {
    const { fileStorage, audioPlayer } = createDeviceServices();
    return {
        options: parseDevOptions(new URLSearchParams()),
        fileStorage,
        audioPlayer,
        inputs: {},
        prepareSource: async () => true,
    };
}
