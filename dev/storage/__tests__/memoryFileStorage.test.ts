import { CHUNK_BYTE_COUNT } from '../chunkedFile';
import { createMemoryFileStorage } from '../memoryFileStorage';

function createStorageWithFile(bytes = Uint8Array.of(1, 2, 3)) {
    const storage = createMemoryFileStorage();
    const handle = storage.documents.createFile('takes/a.wav');
    handle.writeBytes(0, bytes);
    return { storage, handle };
}

describe('createMemoryFileStorage', () => {
    it('reads back a write that spans two chunks', () => {
        const { handle } = createStorageWithFile(new Uint8Array(CHUNK_BYTE_COUNT - 2));

        handle.writeBytes(CHUNK_BYTE_COUNT - 2, Uint8Array.of(1, 2, 3, 4));

        expect([...handle.readBytes(CHUNK_BYTE_COUNT - 3, 5)]).toEqual([0, 1, 2, 3, 4]);
    });

    it('overwrites bytes without truncating the file', () => {
        const { handle } = createStorageWithFile();

        handle.writeBytes(0, Uint8Array.of(9));

        expect([...handle.readBytes(0, 3)]).toEqual([9, 2, 3]);
    });

    it('returns fewer bytes at the end of the file', () => {
        const { handle } = createStorageWithFile();

        expect([...handle.readBytes(2, 10)]).toEqual([3]);
    });

    it('empties an existing file on createFile', () => {
        const { storage } = createStorageWithFile();

        storage.documents.createFile('takes/a.wav');

        expect(storage.documents.getFileSize('takes/a.wav')).toBe(0);
    });

    it('lists only the files directly in a directory', () => {
        const { storage } = createStorageWithFile();
        storage.documents.createFile('takes/nested/b.wav');
        storage.documents.createFile('takes-old/c.wav');
        storage.cache.createFile('takes/d.wav');

        expect(storage.documents.listFileNames('takes')).toEqual(['a.wav']);
    });

    it('moves the content to the destination path', () => {
        const { storage } = createStorageWithFile();

        storage.documents.moveFile('takes/a.wav', 'takes/b.wav');

        expect(storage.documents.getFileSize('takes/a.wav')).toBeNull();
        expect([...storage.readUri(storage.documents.getFileUri('takes/b.wav'))]).toEqual([1, 2, 3]);
    });

    it('throws on a write past the free bytes', () => {
        const { storage, handle } = createStorageWithFile();
        storage.setFreeBytes(1);

        expect(() => handle.writeBytes(3, Uint8Array.of(4, 5))).toThrow('Disk full');
    });

    it('frees the bytes of a deleted file', () => {
        const { storage } = createStorageWithFile();
        storage.setFreeBytes(10);

        storage.documents.deleteFile('takes/a.wav');

        expect(storage.getFreeBytes()).toBe(13);
    });

    it('counts a handle until it is closed', () => {
        const { storage, handle } = createStorageWithFile();
        expect(storage.countOpenHandles()).toBe(1);

        handle.close();

        expect(storage.countOpenHandles()).toBe(0);
    });
});
