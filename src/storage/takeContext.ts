import type { Services } from '../services/services';
import { createFrameLoader, type FrameLoader } from './frameLoader';
import { createTakeGrader, type TakeGrader } from './takeGrader';
import { createTakeIndex, type TakeIndex } from './takeIndex';

export type StorageServices = Pick<Services, 'fileStorage' | 'keyValueStorage'>;

/** The state that the operations of one take repository share. */
export interface TakeContext extends StorageServices {
    index: TakeIndex;
    loadFrames: FrameLoader;
    grader: TakeGrader;
    /** The takes that have an open `TakeWriter`. Their records look like those of a crashed recording. */
    openTakeIds: Set<string>;
}

export function createTakeContext({ fileStorage, keyValueStorage }: StorageServices): TakeContext {
    const loadFrames = createFrameLoader(fileStorage.documents);
    return {
        fileStorage,
        keyValueStorage,
        index: createTakeIndex(keyValueStorage),
        loadFrames,
        grader: createTakeGrader(fileStorage.documents, loadFrames),
        openTakeIds: new Set(),
    };
}
