import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type { FileDirectory, FileHandle, FileStorage } from '../../src/services/fileStorage';
import { type ChunkedFile, readChunkedFile, writeChunkedFile } from './chunkedFile';

const DEFAULT_FREE_BYTES = 32_000_000_000;

/** The file at `uri` was created, deleted or written. The byte range is empty unless it has new content. */
export interface FileChange {
    uri: string;
    offset: number;
    length: number;
}

export interface MemoryFileStorage extends FileStorage {
    /** Later writes use up `byteCount`, and deletions add to it. */
    setFreeBytes(byteCount: number): void;
    countOpenHandles(): number;
    /** Returns the content of the file that `getFileUri` named. Throws if it is missing. */
    readUri(uri: string): Uint8Array<ArrayBuffer>;
    onChange(listener: (change: FileChange) => void): Unsubscribe;
}

/** `filesByUri` holds the initial files, and is updated in place. */
export function createMemoryFileStorage(filesByUri = new Map<string, ChunkedFile>()): MemoryFileStorage {
    const changes = createEmitter<FileChange>();
    const openHandles = new Set<FileHandle>();
    let freeBytes = DEFAULT_FREE_BYTES;

    function getFile(uri: string): ChunkedFile {
        const file = filesByUri.get(uri);
        if (!file) {
            throw new Error(`File not found: ${uri}`);
        }
        return file;
    }

    function deleteFile(uri: string): void {
        freeBytes += filesByUri.get(uri)?.byteCount ?? 0;
        filesByUri.delete(uri);
        changes.emit({ uri, offset: 0, length: 0 });
    }

    function replaceFile(uri: string, file: ChunkedFile): void {
        deleteFile(uri);
        freeBytes -= file.byteCount;
        filesByUri.set(uri, file);
        changes.emit({ uri, offset: 0, length: file.byteCount });
    }

    function openFile(uri: string): FileHandle {
        const file = getFile(uri);
        const assertOpen = (): void => {
            if (!openHandles.has(handle)) {
                throw new Error(`File handle is closed: ${uri}`);
            }
        };
        const handle: FileHandle = {
            readBytes: (offset, length) => {
                assertOpen();
                return readChunkedFile(file, offset, length);
            },
            writeBytes: (offset, bytes) => {
                assertOpen();
                if (offset > file.byteCount) {
                    throw new RangeError(`offset ${offset} exceeds the size ${file.byteCount} of ${uri}`);
                }
                const addedBytes = Math.max(0, offset + bytes.length - file.byteCount);
                if (addedBytes > freeBytes) {
                    throw new Error(`Disk full: ${uri} needs ${addedBytes} bytes, and ${freeBytes} are free`);
                }
                freeBytes -= addedBytes;
                writeChunkedFile(file, offset, bytes);
                changes.emit({ uri, offset, length: bytes.length });
            },
            close: () => {
                openHandles.delete(handle);
            },
        };
        openHandles.add(handle);
        return handle;
    }

    function createDirectory(name: string): FileDirectory {
        const getFileUri = (path: string): string => `memory://${name}/${path}`;
        return {
            createFile: (path) => {
                replaceFile(getFileUri(path), { byteCount: 0, chunks: [] });
                return openFile(getFileUri(path));
            },
            openFile: (path) => openFile(getFileUri(path)),
            getFileSize: (path) => filesByUri.get(getFileUri(path))?.byteCount ?? null,
            listFileNames: (directoryPath) => {
                const prefix = getFileUri(directoryPath).replace(/\/?$/, '/');
                return [...filesByUri.keys()]
                    .filter((uri) => uri.startsWith(prefix) && !uri.includes('/', prefix.length))
                    .map((uri) => uri.slice(prefix.length));
            },
            moveFile: (sourcePath, destinationPath) => {
                const file = getFile(getFileUri(sourcePath));
                deleteFile(getFileUri(sourcePath));
                replaceFile(getFileUri(destinationPath), file);
            },
            deleteFile: (path) => deleteFile(getFileUri(path)),
            getFileUri,
        };
    }

    return {
        documents: createDirectory('documents'),
        cache: createDirectory('cache'),
        getFreeBytes: () => freeBytes,
        setFreeBytes: (byteCount) => {
            freeBytes = byteCount;
        },
        countOpenHandles: () => openHandles.size,
        readUri: (uri) => readChunkedFile(getFile(uri), 0, Infinity),
        onChange: changes.subscribe,
    };
}
