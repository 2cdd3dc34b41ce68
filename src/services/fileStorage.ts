/** An open file. Calls are synchronous, so a take can be finalised while the app moves to the background. */
export interface FileHandle {
    /** Returns fewer than `length` bytes at the end of the file. */
    readBytes(offset: number, length: number): Uint8Array;
    /** `offset` is at most the file size. The caller may reuse `bytes` afterwards. Throws when the disk is full. */
    writeBytes(offset: number, bytes: Uint8Array): void;
    close(): void;
}

/** A root directory. Every `path` is relative to it and separated by slashes. */
export interface FileDirectory {
    /** Creates an empty file and its parent directories, in place of any file at `path`. */
    createFile(path: string): FileHandle;
    /** Opens a file for reading and writing. Throws if it is missing. */
    openFile(path: string): FileHandle;
    /** Returns the size in bytes, or null if the file is missing. */
    getFileSize(path: string): number | null;
    /** Returns the names of the files in `directoryPath`; none if the directory is missing. */
    listFileNames(directoryPath: string): string[];
    /** Replaces any file at `destinationPath`, not atomically. */
    moveFile(sourcePath: string, destinationPath: string): void;
    /** Does nothing if the file is missing. */
    deleteFile(path: string): void;
    /** Returns the URI that `AudioPlayer.play` takes. It can change between launches, so it is never stored. */
    getFileUri(path: string): string;
}

export interface FileStorage {
    documents: FileDirectory;
    /** The system may purge these files at any time. */
    cache: FileDirectory;
    /** Returns Infinity when the system does not report it. */
    getFreeBytes(): number;
}
