import { Paths } from '../../../../test/doubles/expoFileSystemDouble';
import { createDeviceFixture } from './deviceFixture';

function createDirectory(contentByPath: Record<string, number[]> = { 'takes/a.wav': [1, 2, 3, 4] }) {
    const directory = createDeviceFixture().fileStorage.documents;
    for (const [path, content] of Object.entries(contentByPath)) {
        const handle = directory.createFile(path);
        handle.writeBytes(0, Uint8Array.from(content));
        handle.close();
    }
    return directory;
}

it('reads and writes at the given offsets', () => {
    const handle = createDirectory().openFile('takes/a.wav');

    handle.writeBytes(2, Uint8Array.of(9));
    const bytes = handle.readBytes(1, 10);
    handle.close();

    expect([...bytes]).toEqual([2, 9, 4]);
});

it('empties an existing file on createFile', () => {
    const directory = createDirectory();

    directory.createFile('takes/a.wav').close();

    expect(directory.getFileSize('takes/a.wav')).toBe(0);
});

it('throws on openFile for a missing file', () => {
    expect(() => createDirectory().openFile('takes/missing.wav')).toThrow('File not found');
});

it('returns a null size for a missing file', () => {
    expect(createDirectory().getFileSize('takes/missing.wav')).toBeNull();
});

it('lists files and not directories', () => {
    expect(createDirectory({ 'takes/a.wav': [], 'takes/nested/b.wav': [] }).listFileNames('takes')).toEqual(['a.wav']);
});

it('lists nothing for a missing directory', () => {
    expect(createDirectory().listFileNames('missing')).toEqual([]);
});

it.each(['takes/b.wav', 'new/b.wav'])('moves a file to %s', (destinationPath) => {
    const directory = createDirectory({ 'takes/a.wav': [1, 2], 'takes/b.wav': [3] });

    directory.moveFile('takes/a.wav', destinationPath);

    expect([directory.getFileSize('takes/a.wav'), directory.getFileSize(destinationPath)]).toEqual([null, 2]);
});

it('deletes a file idempotently', () => {
    const directory = createDirectory();

    directory.deleteFile('takes/a.wav');
    directory.deleteFile('takes/a.wav');

    expect(directory.listFileNames('takes')).toEqual([]);
});

it('puts cache files under the system cache directory', () => {
    expect(createDeviceFixture().fileStorage.cache.getFileUri('a.wav')).toContain(Paths.cache.uri);
});

it.each([
    [1234, 1234],
    [0, 0],
    [null, Infinity],
])('reports availableDiskSpace %s as %s free bytes', (availableDiskSpace, expectedBytes) => {
    Paths.availableDiskSpace = availableDiskSpace;

    expect(createDeviceFixture().fileStorage.getFreeBytes()).toBe(expectedBytes);
});
