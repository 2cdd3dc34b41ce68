import type { AudioPlayer } from './audioPlayer';
import type { AudioSource } from './audioSource';
import type { FileStorage } from './fileStorage';
import type { KeyValueStorage } from './keyValueStorage';
import type { MicrophonePermission } from './microphonePermission';

/** The hardware that an entry point hands to the app. */
export interface Services {
    audioSource: AudioSource;
    audioPlayer: AudioPlayer;
    microphonePermission: MicrophonePermission;
    fileStorage: FileStorage;
    keyValueStorage: KeyValueStorage;
}
