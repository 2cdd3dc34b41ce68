import { createMemoryFileStorage } from '../../dev/storage/memoryFileStorage';
import { createMemoryKeyValueStorage } from '../../dev/storage/memoryKeyValueStorage';
import type { Services } from '../../src/services/services';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioSource } from './fakeAudioSource';
import { createFakeMicrophonePermission } from './fakeMicrophonePermission';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
    return {
        audioSource: createFakeAudioSource(),
        audioPlayer: createFakeAudioPlayer(),
        microphonePermission: createFakeMicrophonePermission(),
        fileStorage: createMemoryFileStorage(),
        keyValueStorage: createMemoryKeyValueStorage(),
    } satisfies Services;
}
