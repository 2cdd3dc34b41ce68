import type { AudioPlayer } from '../src/services/audioPlayer';
import type { FileStorage } from '../src/services/fileStorage';
import type { InputsBySource } from './hardware/sources';
import type { DevOptions, SourceId } from './options/devOptions';

/** The parts of the dev entry that differ between a browser and a phone. */
export interface DevPlatform {
    options: DevOptions;
    fileStorage: FileStorage;
    audioPlayer: AudioPlayer;
    /** The sources that this platform adds to the synthesised ones. */
    inputs: InputsBySource;
    /** Runs before the panel switches to `sourceId`. Resolves to false if the developer cancels. */
    prepareSource(sourceId: SourceId): Promise<boolean>;
}
