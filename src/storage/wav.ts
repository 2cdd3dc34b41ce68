import { SAMPLE_RATE_HZ } from '../dsp/frames';
import { getByteView, getTypedView } from './byteViews';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;
const CHANNEL_COUNT = 1;
const BITS_PER_SAMPLE = 16;

/** Bounds the chunk walk: a zero-filled file would otherwise parse as millions of empty chunks. */
const MAXIMUM_CHUNK_COUNT = 64;

const PCM_SCALE = 32768;
const PCM_MINIMUM = -32768;
const PCM_MAXIMUM = 32767;

/** An `Int16Array` store truncates, then wraps modulo 65536, so adding this rounds without a `Math.round` call per sample. */
const PCM_ROUNDING_OFFSET = 65536.5;

export class WavFormatError extends Error {
    override name = 'WavFormatError';
}

export interface WavLayout {
    dataOffset: number;
    /** Never more than the file holds. */
    sampleCount: number;
}

/** Returns fewer than `length` bytes at the end of the file. */
type ByteReader = (offset: number, length: number) => Uint8Array;

function writeTag(view: DataView, offset: number, tag: string): void {
    for (let index = 0; index < tag.length; index++) view.setUint8(offset + index, tag.charCodeAt(index));
}

function readTag(view: DataView, offset: number): string {
    return String.fromCharCode(...new Uint8Array(view.buffer, view.byteOffset + offset, 4));
}

function readView(readBytes: ByteReader, offset: number, length: number): DataView {
    const bytes = readBytes(offset, length);
    if (bytes.length < length) {
        throw new WavFormatError(`WAV header is truncated: expected ${length} bytes at offset ${offset}, received ${bytes.length}`);
    }
    return new DataView(bytes.buffer, bytes.byteOffset, length);
}

function assertField(fieldName: string, expected: number | string, actual: number | string): void {
    if (actual !== expected) {
        throw new WavFormatError(`WAV ${fieldName} must be ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`);
    }
}

function assertSupportedFormat(format: DataView): void {
    assertField('channel count', CHANNEL_COUNT, format.getUint16(2, true));
    assertField('sample rate', SAMPLE_RATE_HZ, format.getUint32(4, true));
    assertField('bits per sample', BITS_PER_SAMPLE, format.getUint16(14, true));
    assertField('format tag (PCM)', PCM_FORMAT_TAG, format.getUint16(0, true));
}

export function encodeWavHeader(sampleCount: number): Uint8Array {
    const dataBytes = sampleCount * BYTES_PER_SAMPLE;
    const view = new DataView(new ArrayBuffer(WAV_HEADER_BYTES));
    writeTag(view, 0, 'RIFF');
    view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + dataBytes, true);
    writeTag(view, 8, 'WAVE');
    writeTag(view, 12, 'fmt ');
    view.setUint32(16, FORMAT_CHUNK_BYTES, true);
    view.setUint16(20, PCM_FORMAT_TAG, true);
    view.setUint16(22, CHANNEL_COUNT, true);
    view.setUint32(24, SAMPLE_RATE_HZ, true);
    view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
    view.setUint16(32, BYTES_PER_SAMPLE, true);
    view.setUint16(34, BITS_PER_SAMPLE, true);
    writeTag(view, 36, 'data');
    view.setUint32(40, dataBytes, true);
    return new Uint8Array(view.buffer);
}

/**
 * Walks the RIFF chunks up to the samples. A data size of 0, which an unclosed writer leaves, means the rest of the file.
 * Throws `WavFormatError` for anything but 44.1 kHz mono 16-bit PCM.
 */
export function readWavLayout(readBytes: ByteReader, fileSize: number): WavLayout {
    const riffHeader = readView(readBytes, 0, RIFF_HEADER_BYTES);
    assertField('signature', 'RIFF', readTag(riffHeader, 0));
    assertField('form type', 'WAVE', readTag(riffHeader, 8));

    let hasFormat = false;
    let offset = RIFF_HEADER_BYTES;
    for (let chunkIndex = 0; chunkIndex < MAXIMUM_CHUNK_COUNT && offset < fileSize; chunkIndex++) {
        const chunkHeader = readView(readBytes, offset, CHUNK_HEADER_BYTES);
        const tag = readTag(chunkHeader, 0);
        const chunkBytes = chunkHeader.getUint32(4, true);
        const bodyOffset = offset + CHUNK_HEADER_BYTES;
        if (tag === 'fmt ') {
            assertSupportedFormat(readView(readBytes, bodyOffset, FORMAT_CHUNK_BYTES));
            hasFormat = true;
        } else if (tag === 'data' && hasFormat) {
            const remainingBytes = fileSize - bodyOffset;
            const dataBytes = chunkBytes === 0 ? remainingBytes : Math.min(chunkBytes, remainingBytes);
            return { dataOffset: bodyOffset, sampleCount: Math.floor(dataBytes / BYTES_PER_SAMPLE) };
        }
        // RIFF pads each chunk to an even size.
        offset = bodyOffset + chunkBytes + (chunkBytes % 2);
    }
    throw new WavFormatError(`WAV has no "${hasFormat ? 'data' : 'fmt '}" chunk`);
}

/** Rounds to 16 bits, and clips samples outside [-1, 1). */
export function convertSamplesToPcm(samples: Float32Array): Int16Array {
    const sampleCount = samples.length;
    const pcm = new Int16Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
        const value = samples[index] * PCM_SCALE;
        if (value > PCM_MAXIMUM) {
            pcm[index] = PCM_MAXIMUM;
        } else if (value < PCM_MINIMUM) {
            pcm[index] = PCM_MINIMUM;
        } else {
            pcm[index] = value + PCM_ROUNDING_OFFSET;
        }
    }
    return pcm;
}

/** Lossless: `convertSamplesToPcm` restores the same values. */
export function convertPcmToSamples(pcm: Int16Array): Float32Array {
    const sampleCount = pcm.length;
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) samples[index] = pcm[index] / PCM_SCALE;
    return samples;
}

export function encodeWav(samples: Float32Array): Uint8Array {
    const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
    bytes.set(encodeWavHeader(samples.length));
    bytes.set(getByteView(convertSamplesToPcm(samples)), WAV_HEADER_BYTES);
    return bytes;
}

/** Throws `WavFormatError` as `readWavLayout` does. */
export function decodeWav(bytes: Uint8Array): Float32Array {
    const readBytes: ByteReader = (offset, length) => bytes.subarray(offset, offset + length);
    const { dataOffset, sampleCount } = readWavLayout(readBytes, bytes.length);
    return convertPcmToSamples(getTypedView<Int16Array>(readBytes(dataOffset, sampleCount * BYTES_PER_SAMPLE), Int16Array));
}
