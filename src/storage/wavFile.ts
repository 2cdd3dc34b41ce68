import type { FileDirectory, FileHandle } from '../services/fileStorage';
import { getByteView, getTypedView } from './byteViews';
import { runAndClose, runOrClose } from './fileAccess';
import {
    BYTES_PER_SAMPLE,
    convertPcmToSamples,
    convertSamplesToPcm,
    encodeWavHeader,
    readWavLayout,
    WAV_HEADER_BYTES,
    type WavLayout,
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
    runOrClose(file, () => file.writeBytes(0, encodeWavHeader(0)));
    let sampleCount = 0;

    function appendPcm(pcm: Int16Array): void {
        file.writeBytes(WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE, getByteView(pcm));
        sampleCount += pcm.length;
    }

    return {
        appendPcm,
        appendSamples: (samples) => appendPcm(convertSamplesToPcm(samples)),
        close: () => runAndClose(file, () => file.writeBytes(0, encodeWavHeader(sampleCount))),
    };
}

function readFileLayout(file: FileHandle, fileSize: number): WavLayout {
    return readWavLayout((offset, length) => file.readBytes(offset, length), fileSize);
}

/** Throws if the file is missing, and `WavFormatError` if it is not 44.1 kHz mono 16-bit PCM. */
export function openWavReader(directory: FileDirectory, path: string): WavReader {
    const fileSize = directory.getFileSize(path) ?? 0;
    const file = directory.openFile(path);
    const { dataOffset, sampleCount } = runOrClose(file, () => readFileLayout(file, fileSize));

    function readPcm(startIndex: number, count: number): Int16Array {
        if (startIndex < 0) throw new RangeError(`startIndex must not be negative, received ${startIndex}`);
        const byteCount = Math.min(count, sampleCount - startIndex) * BYTES_PER_SAMPLE;
        if (byteCount <= 0) return new Int16Array(0);
        return getTypedView<Int16Array>(file.readBytes(dataOffset + startIndex * BYTES_PER_SAMPLE, byteCount), Int16Array);
    }

    return {
        sampleCount,
        readPcm,
        readSamples: (startIndex, count) => convertPcmToSamples(readPcm(startIndex, count)),
        close: () => file.close(),
    };
}

/** Sets the sizes in a `WavWriter`'s header from the file size. Leaves a correct header, or another layout, unwritten. */
export function repairWavHeader(directory: FileDirectory, path: string): void {
    const fileSize = directory.getFileSize(path) ?? 0;
    runAndClose(directory.openFile(path), (file) => {
        if (readFileLayout(file, fileSize).dataOffset !== WAV_HEADER_BYTES) return;
        const expectedHeader = encodeWavHeader(Math.floor((fileSize - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE));
        const isCorrect = file.readBytes(0, WAV_HEADER_BYTES).every((byte, index) => byte === expectedHeader[index]);
        if (!isCorrect) file.writeBytes(0, expectedHeader);
    });
}
