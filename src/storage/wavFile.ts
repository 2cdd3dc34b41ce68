import type { FileDirectory } from '../services/fileStorage';
import { getByteView, getTypedView } from './byteViews';
import {
    BYTES_PER_SAMPLE,
    convertPcmToSamples,
    convertSamplesToPcm,
    encodeWavHeader,
    readWavLayout,
    WAV_HEADER_BYTES,
} from './wav';

export interface WavWriter {
    appendSamples(samples: Float32Array): void;
    appendPcm(pcm: Int16Array): void;
    /** Writes the sizes of the successful appends into the header. Releases the file even if that write throws. */
    close(): void;
}

/** Reads return fewer than `count` samples at the end of the audio. `startIndex` must not be negative. */
export interface WavReader {
    sampleCount: number;
    readPcm(startIndex: number, count: number): Int16Array;
    readSamples(startIndex: number, count: number): Float32Array;
    close(): void;
}

/** Replaces any file at `path`. */
export function createWavWriter(directory: FileDirectory, path: string): WavWriter {
    const file = directory.createFile(path);
    try {
        file.writeBytes(0, encodeWavHeader(0));
    } catch (error) {
        file.close();
        throw error;
    }

    let sampleCount = 0;
    const appendPcm = (pcm: Int16Array): void => {
        file.writeBytes(WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE, getByteView(pcm));
        sampleCount += pcm.length;
    };
    return {
        appendPcm,
        appendSamples: (samples) => appendPcm(convertSamplesToPcm(samples)),
        close: () => {
            try {
                file.writeBytes(0, encodeWavHeader(sampleCount));
            } finally {
                file.close();
            }
        },
    };
}

/** Throws if the file is missing, and `WavFormatError` if it is not 44.1 kHz mono 16-bit PCM. */
export function openWavReader(directory: FileDirectory, path: string): WavReader {
    const file = directory.openFile(path);
    try {
        const fileSize = directory.getFileSize(path) ?? 0;
        const { dataOffset, sampleCount } = readWavLayout((offset, length) => file.readBytes(offset, length), fileSize);
        const readPcm = (startIndex: number, count: number): Int16Array => {
            if (startIndex < 0) throw new RangeError(`startIndex must not be negative, received ${startIndex}`);
            const byteCount = Math.min(count, sampleCount - startIndex) * BYTES_PER_SAMPLE;
            if (byteCount <= 0) return new Int16Array(0);
            return getTypedView<Int16Array>(file.readBytes(dataOffset + startIndex * BYTES_PER_SAMPLE, byteCount), Int16Array);
        };
        return {
            sampleCount,
            readPcm,
            readSamples: (startIndex, count) => convertPcmToSamples(readPcm(startIndex, count)),
            close: () => file.close(),
        };
    } catch (error) {
        file.close();
        throw error;
    }
}
