import type { FileDirectory } from '../services/fileStorage';

interface Closeable {
    close(): void;
}

/** Closes `file` whether `operation` returns or throws. */
export function runAndClose<File extends Closeable, Result>(file: File, operation: (file: File) => Result): Result {
    try {
        return operation(file);
    } finally {
        file.close();
    }
}

/** Closes `file` only if `operation` throws. Otherwise the result of `operation` owns the file. */
export function runOrClose<Result>(file: Closeable, operation: () => Result): Result {
    try {
        return operation();
    } catch (error) {
        file.close();
        throw error;
    }
}

/** Returns no bytes for a missing file. */
export function readFileBytes(directory: FileDirectory, path: string): Uint8Array {
    const fileSize = directory.getFileSize(path);
    return fileSize ? runAndClose(directory.openFile(path), (file) => file.readBytes(0, fileSize)) : new Uint8Array(0);
}

/** For data that a later read or launch derives from the audio again, so that a full disk does not fail the caller. */
export function ignoreWriteFailure(write: () => void): void {
    try {
        write();
    } catch {
        // The caller continues with the data in memory.
    }
}
