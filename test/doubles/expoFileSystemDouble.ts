/** A double of expo-file-system 57 on a temporary directory, modelled on its iOS and Android source. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

export const FileMode = { ReadWrite: 'rw' };

let rootPath = '';

export function createFileSystemRoot(): void {
    rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'centline-files-'));
}

export function deleteFileSystemRoot(): void {
    fs.rmSync(rootPath, { recursive: true });
}

class Entry {
    readonly absolutePath: string;

    constructor(...segments: (Entry | string)[]) {
        this.absolutePath = path.join(...segments.map((segment) => (typeof segment === 'string' ? segment : segment.absolutePath)));
    }

    get uri() {
        return `file://${this.absolutePath}`;
    }

    get name() {
        return path.basename(this.absolutePath);
    }

    get exists() {
        return fs.existsSync(this.absolutePath);
    }
}

export class Directory extends Entry {
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
        if (!this.exists) fs.mkdirSync(this.absolutePath, { recursive: intermediates });
    }

    list() {
        const entries = fs.readdirSync(this.absolutePath, { withFileTypes: true });
        return entries.map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
    }
}

export class File extends Entry {
    get parentDirectory() {
        return new Directory(this, '..');
    }

    get size() {
        return this.exists ? fs.statSync(this.absolutePath).size : 0;
    }

    create({ intermediates = false, overwrite = false } = {}) {
        if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
        fs.writeFileSync(this.absolutePath, '', { flag: overwrite ? 'w' : 'wx' });
    }

    delete() {
        fs.unlinkSync(this.absolutePath);
    }

    moveSync(destination: File, { overwrite = false } = {}) {
        if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
        fs.renameSync(this.absolutePath, destination.absolutePath);
    }

    open() {
        // Android's RandomAccessFile creates a missing file in "rw" mode.
        if (Platform.OS === 'android' && !this.exists) this.create();
        const descriptor = fs.openSync(this.absolutePath, 'r+');
        return {
            offset: 0,
            readBytes(length: number) {
                const bytes = new Uint8Array(length);
                const byteCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
                this.offset += byteCount;
                return bytes.slice(0, byteCount);
            },
            writeBytes(bytes: Uint8Array) {
                this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
            },
            close: () => fs.closeSync(descriptor),
        };
    }
}

export const Paths = {
    get document() {
        return new Directory(rootPath, 'documents');
    },
    get cache() {
        return new Directory(rootPath, 'cache');
    },
    availableDiskSpace: null as number | null,
};
