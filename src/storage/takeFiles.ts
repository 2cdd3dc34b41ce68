import type { FileDirectory, FileStorage } from '../services/fileStorage';
import { runAndClose } from './fileAccess';
import { AUDIO_DIRECTORY, getAudioPath, getFramesPath, getSummaryPath, getTombstonePath, RETUNED_DIRECTORY } from './takePaths';
import { WavFormatError } from './wav';
import { openWavReader } from './wavFile';

/** Returns the ids of the takes that have a file with `extension` in the audio directory. */
export function listTakeIds(documents: FileDirectory, extension: string): string[] {
    return documents
        .listFileNames(AUDIO_DIRECTORY)
        .filter((fileName) => fileName.endsWith(extension))
        .map((fileName) => fileName.slice(0, -extension.length));
}

/** Returns 0 if the audio is missing or is not a valid WAV. */
export function countTakeSamples(documents: FileDirectory, takeId: string): number {
    const path = getAudioPath(takeId);
    if (documents.getFileSize(path) === null) return 0;
    try {
        return runAndClose(openWavReader(documents, path), (reader) => reader.sampleCount);
    } catch (error) {
        if (error instanceof WavFormatError) return 0;
        throw error;
    }
}

export function countTakeBytes(documents: FileDirectory, takeId: string): number {
    const paths = [getAudioPath(takeId), getFramesPath(takeId), getSummaryPath(takeId)];
    return paths.reduce((byteCount, path) => byteCount + (documents.getFileSize(path) ?? 0), 0);
}

export function deleteRetunedFiles(cache: FileDirectory, takeId: string): void {
    for (const fileName of cache.listFileNames(RETUNED_DIRECTORY)) {
        if (fileName.startsWith(takeId)) cache.deleteFile(`${RETUNED_DIRECTORY}/${fileName}`);
    }
}

/** Writes no byte, so it works on a full disk. Calling it again finishes an interrupted call. */
export function deleteTakeFiles({ documents, cache }: FileStorage, takeId: string): void {
    const audioPath = getAudioPath(takeId);
    if (documents.getFileSize(audioPath) !== null) documents.moveFile(audioPath, getTombstonePath(takeId));
    documents.deleteFile(getFramesPath(takeId));
    documents.deleteFile(getSummaryPath(takeId));
    deleteRetunedFiles(cache, takeId);
    documents.deleteFile(getTombstonePath(takeId));
}
