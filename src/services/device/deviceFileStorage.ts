import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { FileDirectory, FileHandle, FileStorage } from '../fileStorage';

export function createDeviceFileStorage(): FileStorage {
    return {
        documents: createFileDirectory(Paths.document),
        cache: createFileDirectory(Paths.cache),
        // Despite its type, the value is null on iOS when the query fails.
        getFreeBytes: () => Paths.availableDiskSpace ?? Infinity,
    };
}

function createFileDirectory(root: Directory): FileDirectory {
    const getFile = (path: string): File => new File(root, path);
    return {
        createFile: (path) => {
            const file = getFile(path);
            file.create({ intermediates: true, overwrite: true });
            return openHandle(file);
        },
        openFile: (path) => {
            const file = getFile(path);
            // Android would create the missing file.
            if (!file.exists) throw new Error(`File not found: ${file.uri}`);
            return openHandle(file);
        },
        getFileSize: (path) => {
            const file = getFile(path);
            return file.exists ? file.size : null;
        },
        listFileNames: (directoryPath) => {
            const directory = new Directory(root, directoryPath);
            const entries = directory.exists ? directory.list() : [];
            return entries.filter((entry) => entry instanceof File).map((file) => file.name);
        },
        moveFile: (sourcePath, destinationPath) => {
            const destination = getFile(destinationPath);
            destination.parentDirectory.create({ intermediates: true, idempotent: true });
            getFile(sourcePath).moveSync(destination, { overwrite: true });
        },
        deleteFile: (path) => {
            const file = getFile(path);
            if (file.exists) file.delete();
        },
        getFileUri: (path) => getFile(path).uri,
    };
}

function openHandle(file: File): FileHandle {
    const handle = file.open(FileMode.ReadWrite);
    return {
        readBytes: (offset, length) => {
            handle.offset = offset;
            return handle.readBytes(length);
        },
        writeBytes: (offset, bytes) => {
            handle.offset = offset;
            handle.writeBytes(bytes);
        },
        close: () => handle.close(),
    };
}
