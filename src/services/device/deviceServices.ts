import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../services';
import { createAudioSession } from './audioSession';
import { createDeviceAudioPlayer } from './deviceAudioPlayer';
import { createDeviceAudioSource } from './deviceAudioSource';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceMicrophonePermission } from './deviceMicrophonePermission';

export function createDeviceServices(): Services {
    const audioSession = createAudioSession();
    return {
        audioSource: createDeviceAudioSource(audioSession),
        audioPlayer: createDeviceAudioPlayer(audioSession),
        microphonePermission: createDeviceMicrophonePermission(),
        fileStorage: createDeviceFileStorage(),
        keyValueStorage: AsyncStorage,
    };
}
