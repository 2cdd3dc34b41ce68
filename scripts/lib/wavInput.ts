import { readFileSync } from 'node:fs';
import { decodeWav } from '../../src/storage/wav';

/** Reads a 44.1 kHz mono 16-bit PCM file. The error for any other input names `path` and the mismatch. */
export function readWavSamples(path: string): Float32Array {
    try {
        return decodeWav(readFileSync(path));
    } catch (error) {
        throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
    }
}
