import { createWavWriter, openWavReader } from '../../src/storage/wavFile';
import type { DevPlatform } from '../devPlatform';
import { type OpenInput, streamSignal } from '../hardware/audioInput';
import type { SourceId } from '../options/devOptions';
import { generateLoop } from '../synthesis/signals';
import { decodeAudioFile, pickAudioFile } from './audioFile';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { openBrowserMicrophone } from './browserMicrophone';
import { loadIndexedDbFileStorage } from './indexedDbFileStorage';
import { loadTabOptions, saveTabSource } from './tabOptions';

/** A copy of the picked file in the cache directory, so that the `file` source survives a reload. */
const PICKED_FILE_PATH = 'dev/picked.wav';

export async function loadBrowserPlatform(): Promise<DevPlatform> {
    const options = loadTabOptions();
    const fileStorage = await loadIndexedDbFileStorage();

    const openPickedFile: OpenInput = async (onSamples) => {
        const reader = openWavReader(fileStorage.cache, PICKED_FILE_PATH);
        const samples = reader.readSamples(0, reader.sampleCount);
        reader.close();
        return streamSignal(generateLoop(samples), onSamples);
    };

    async function prepareSource(sourceId: SourceId): Promise<boolean> {
        if (sourceId === 'file') {
            const file = await pickAudioFile();
            if (!file) {
                return false;
            }
            const samples = await decodeAudioFile(file);
            const writer = createWavWriter(fileStorage.cache, PICKED_FILE_PATH);
            writer.appendSamples(samples);
            writer.close();
        }
        saveTabSource(sourceId);
        return true;
    }

    return {
        options,
        fileStorage,
        audioPlayer: createBrowserAudioPlayer(fileStorage.readUri),
        inputs: { microphone: openBrowserMicrophone, file: openPickedFile },
        prepareSource,
    };
}
