import { type ChunkedFile, getChunkIndex } from '../storage/chunkedFile';
import { createMemoryFileStorage, type MemoryFileStorage } from '../storage/memoryFileStorage';

const DATABASE_NAME = 'centline-dev-files';
const FILE_STORE = 'files';
const CHUNK_STORE = 'chunks';

interface FileRecord {
    uri: string;
    byteCount: number;
}

interface ChunkRecord {
    uri: string;
    chunkIndex: number;
    bytes: Uint8Array;
}

/**
 * Keeps the files in memory, because `FileStorage` is synchronous, and writes the changed chunks behind to IndexedDB.
 * One transaction runs at a time and holds all changes since the previous one, so a reload finds a consistent state.
 */
export async function loadIndexedDbFileStorage(): Promise<MemoryFileStorage> {
    const database = await openDatabase();
    const filesByUri = await readFiles(database);
    const storage = createMemoryFileStorage(filesByUri);
    const dirtyChunkIndexesByUri = new Map<string, Set<number>>();
    let isFlushPending = false;

    function flushChanges(): void {
        isFlushPending = dirtyChunkIndexesByUri.size > 0;
        if (!isFlushPending) {
            return;
        }
        const transaction = database.transaction([FILE_STORE, CHUNK_STORE], 'readwrite');
        dirtyChunkIndexesByUri.forEach((chunkIndexes, uri) => writeFile(transaction, uri, filesByUri.get(uri), chunkIndexes));
        dirtyChunkIndexesByUri.clear();
        transaction.oncomplete = flushChanges;
        transaction.onabort = () =>
            console.error('IndexedDB write failed; files are in memory only from now on', transaction.error);
        transaction.commit();
    }

    storage.onChange(({ uri, offset, length }) => {
        const chunkIndexes = dirtyChunkIndexesByUri.get(uri) ?? new Set();
        for (let chunkIndex = getChunkIndex(offset); chunkIndex <= getChunkIndex(offset + length - 1); chunkIndex++) {
            chunkIndexes.add(chunkIndex);
        }
        dirtyChunkIndexesByUri.set(uri, chunkIndexes);
        if (!isFlushPending) {
            isFlushPending = true;
            queueMicrotask(flushChanges);
        }
    });
    return storage;
}

function openDatabase(): Promise<IDBDatabase> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => {
        request.result.createObjectStore(FILE_STORE, { keyPath: 'uri' });
        request.result.createObjectStore(CHUNK_STORE, { keyPath: ['uri', 'chunkIndex'] });
    };
    return waitForResult(request);
}

async function readFiles(database: IDBDatabase): Promise<Map<string, ChunkedFile>> {
    const transaction = database.transaction([FILE_STORE, CHUNK_STORE]);
    const [fileRecords, chunkRecords] = await Promise.all([
        waitForResult<FileRecord[]>(transaction.objectStore(FILE_STORE).getAll()),
        waitForResult<ChunkRecord[]>(transaction.objectStore(CHUNK_STORE).getAll()),
    ]);
    const filesByUri = new Map<string, ChunkedFile>(fileRecords.map(({ uri, byteCount }) => [uri, { byteCount, chunks: [] }]));
    // Records are sorted by key, so each file's chunks arrive in order.
    chunkRecords.forEach(({ uri, bytes }) => filesByUri.get(uri)?.chunks.push(bytes));
    return filesByUri;
}

/** An undefined `file` was deleted. */
function writeFile(transaction: IDBTransaction, uri: string, file: ChunkedFile | undefined, chunkIndexes: Set<number>): void {
    const fileStore = transaction.objectStore(FILE_STORE);
    const chunkStore = transaction.objectStore(CHUNK_STORE);
    chunkStore.delete(IDBKeyRange.bound([uri, file?.chunks.length ?? 0], [uri, Infinity]));
    if (!file) {
        fileStore.delete(uri);
        return;
    }
    fileStore.put({ uri, byteCount: file.byteCount } satisfies FileRecord);
    for (const chunkIndex of chunkIndexes) {
        if (chunkIndex < file.chunks.length) {
            chunkStore.put({ uri, chunkIndex, bytes: file.chunks[chunkIndex] } satisfies ChunkRecord);
        }
    }
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}
