export const CHUNK_BYTE_COUNT = 32 * 1024;

/** File content in chunks of `CHUNK_BYTE_COUNT` bytes, so that an append never copies earlier bytes. */
export interface ChunkedFile {
    byteCount: number;
    chunks: Uint8Array[];
}

export function getChunkIndex(offset: number): number {
    return Math.floor(offset / CHUNK_BYTE_COUNT);
}

/** Returns a copy, shorter than `length` at the end of the file. */
export function readChunkedFile(file: ChunkedFile, offset: number, length: number): Uint8Array<ArrayBuffer> {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, file.byteCount - offset)));
    for (let copiedCount = 0; copiedCount < bytes.length;) {
        const view = getChunkView(file, offset + copiedCount, bytes.length - copiedCount);
        bytes.set(view, copiedCount);
        copiedCount += view.length;
    }
    return bytes;
}

export function writeChunkedFile(file: ChunkedFile, offset: number, bytes: Uint8Array): void {
    file.byteCount = Math.max(file.byteCount, offset + bytes.length);
    while (file.chunks.length * CHUNK_BYTE_COUNT < file.byteCount) {
        file.chunks.push(new Uint8Array(CHUNK_BYTE_COUNT));
    }
    for (let copiedCount = 0; copiedCount < bytes.length;) {
        const view = getChunkView(file, offset + copiedCount, bytes.length - copiedCount);
        view.set(bytes.subarray(copiedCount, copiedCount + view.length));
        copiedCount += view.length;
    }
}

/** Returns a view from `offset` to the end of its chunk, of at most `maximumLength` bytes. */
function getChunkView(file: ChunkedFile, offset: number, maximumLength: number): Uint8Array {
    const chunkOffset = offset % CHUNK_BYTE_COUNT;
    return file.chunks[getChunkIndex(offset)].subarray(chunkOffset, chunkOffset + maximumLength);
}
