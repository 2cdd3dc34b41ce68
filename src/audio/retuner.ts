import { AppState } from 'react-native';
import type { GradedFrames } from '../analysis/gradedFrames';
import type { FileStorage } from '../services/fileStorage';
import { getTakeTuningSettings, type Take } from '../storage/take';
import { RETUNED_DIRECTORY } from '../storage/takePaths';
import type { PitchShifter, RenderOptions } from './pitchShifter';
import { getRetunedPath } from './retunedPaths';
import { createWatchdog } from './watchdog';

/** Keeps one retuned file, the latest, and runs one render at a time. */
export interface Retuner {
    /** Returns the playable URI of the take retuned to its current tuning, or null if it has to be rendered. */
    findRetunedUri(take: Take): string | null;
    /**
     * Resolves with the playable URI of the take retuned to `frames.tuning`, and renders it unless it exists. Rejects on a
     * failure, too little space, no progress for `PROGRESS_TIMEOUT_MS`, an abort of `options.signal`, or a later call.
     */
    renderRetunedUri(take: Take, frames: GradedFrames, options?: RenderOptions): Promise<string>;
}

interface RetunerDependencies {
    pitchShifter: PitchShifter;
    fileStorage: FileStorage;
}

const PROGRESS_TIMEOUT_MS = 10_000;

/** Stays free after a render, so that settings and take records can still be saved. */
const RESERVED_BYTES = 1_000_000;

export function createRetuner({ pitchShifter, fileStorage }: RetunerDependencies): Retuner {
    const { documents, cache } = fileStorage;
    let abortActiveRender: ((cause: string) => void) | undefined;

    function findUri(path: string): string | null {
        return cache.getFileSize(path) === null ? null : cache.getFileUri(path);
    }

    function clearRetunedDirectory(): void {
        for (const fileName of cache.listFileNames(RETUNED_DIRECTORY)) cache.deleteFile(`${RETUNED_DIRECTORY}/${fileName}`);
    }

    function assertFreeSpace(take: Take): void {
        const requiredBytes = (documents.getFileSize(take.audioUri) ?? 0) + RESERVED_BYTES;
        const freeBytes = fileStorage.getFreeBytes();
        if (freeBytes < requiredBytes) throw new Error(`Render needs ${requiredBytes} free bytes, found ${freeBytes}`);
    }

    /** An abort rejects at once, because a shifter that has stalled never reacts to its signal. */
    function renderWithTimeout(take: Take, frames: GradedFrames, { onProgress, signal }: RenderOptions): Promise<string> {
        return new Promise((resolve, reject) => {
            const controller = new AbortController();
            const watchdog = createWatchdog(PROGRESS_TIMEOUT_MS, () => abortRender(`no progress for ${PROGRESS_TIMEOUT_MS} ms`));
            const appStateSubscription = AppState.addEventListener('change', (appState) =>
                appState === 'background' ? watchdog.stop() : watchdog.start()
            );

            function removeListeners(): void {
                watchdog.stop();
                appStateSubscription.remove();
                signal?.removeEventListener('abort', handleAbort);
            }
            function abortRender(cause: string): void {
                removeListeners();
                controller.abort();
                reject(new Error(`Render aborted: ${cause}`));
            }
            function handleAbort(): void {
                abortRender('options.signal');
            }
            function handleProgress(fraction: number): void {
                watchdog.reset();
                onProgress?.(fraction);
            }

            abortActiveRender = abortRender;
            signal?.addEventListener('abort', handleAbort);
            watchdog.start();
            pitchShifter
                .render(take, frames, { onProgress: handleProgress, signal: controller.signal })
                .finally(removeListeners)
                .then(resolve, reject);
        });
    }

    return {
        findRetunedUri: (take) => findUri(getRetunedPath(take.id, getTakeTuningSettings(take))),
        renderRetunedUri: async (take, frames, options = {}) => {
            if (options.signal?.aborted) throw new Error('options.signal is already aborted');
            abortActiveRender?.('superseded by a later render');
            const existingUri = findUri(getRetunedPath(take.id, frames.tuning.settings));
            if (existingUri !== null) return existingUri;
            clearRetunedDirectory();
            assertFreeSpace(take);
            return cache.getFileUri(await renderWithTimeout(take, frames, options));
        },
    };
}
