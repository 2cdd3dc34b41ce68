import { resetAudioApi } from '../../../../test/doubles/audioApiDouble';
import { resetExpoAudio } from '../../../../test/doubles/expoAudioDouble';
import { createFileSystemRoot, deleteFileSystemRoot } from '../../../../test/doubles/expoFileSystemDouble';
import { installFakeAppState } from '../../../../test/fakes/fakeAppState';
import { createDeviceServices } from '../deviceServices';

jest.mock('react-native-audio-api', () => jest.requireActual('../../../../test/doubles/audioApiDouble'));
jest.mock('expo-audio', () => jest.requireActual('../../../../test/doubles/expoAudioDouble'));
jest.mock('expo-file-system', () => jest.requireActual('../../../../test/doubles/expoFileSystemDouble'));

/** Longer than any sequence of calls to the doubles, and shorter than the adapter's route poll. */
const NATIVE_CALLS_DURATION_MS = 200;

jest.useFakeTimers();

beforeEach(() => {
    installFakeAppState();
    resetAudioApi();
    resetExpoAudio();
    createFileSystemRoot();
});

afterEach(() => {
    jest.clearAllTimers();
    deleteFileSystemRoot();
});

/** Returns the production adapters on the doubles, with a record of everything that they emit. */
export function createDeviceFixture() {
    const services = createDeviceServices();
    const buffers = [];
    const interruptions = [];
    const playbackEvents = [];
    services.audioSource.onBuffer((samples) => buffers.push(samples));
    services.audioSource.onInterruption((interruption) => interruptions.push(interruption));
    services.audioPlayer.onEvent((event) => playbackEvents.push(event));
    return { ...services, buffers, interruptions, playbackEvents };
}

/** Runs the doubles' timers, then returns the outcome of `promise`. */
export async function completeNativeCalls<Result>(promise?: Promise<Result>) {
    await Promise.allSettled([promise, jest.advanceTimersByTimeAsync(NATIVE_CALLS_DURATION_MS)]);
    return promise;
}
