import { assert, nat, property } from 'fast-check';
import { createDamagedBytesArbitrary, decodeOrNull } from '../../../test/fixtures/damagedBytes';
import { convertPcmToSamples, convertSamplesToPcm, decodeWav, encodeWav, readWavLayout, WavFormatError } from '../wav';

const SAMPLES = Float32Array.from({ length: 32 }, (_, index) => (index - 16) / 16);
const WAV_BYTES = encodeWav(SAMPLES);

function replaceBytes(offset, replacement) {
    const bytes = WAV_BYTES.slice();
    bytes.set(replacement, offset);
    return bytes;
}

describe('PCM conversion', () => {
    it('restores every 16-bit value', () => {
        const pcm = Int16Array.from({ length: 65536 }, (_, index) => index - 32768);

        const restoredPcm = convertSamplesToPcm(convertPcmToSamples(pcm));

        expect(Buffer.from(restoredPcm.buffer).equals(Buffer.from(pcm.buffer))).toBe(true);
    });

    it('rounds to the nearest value on both sides of zero', () => {
        const samples = Float32Array.from([0.4, 0.6, -0.4, -0.6], (value) => value / 32768);

        expect([...convertSamplesToPcm(samples)]).toEqual([0, 1, 0, -1]);
    });

    it('clips full-scale samples without wrapping', () => {
        expect([...convertSamplesToPcm(Float32Array.of(1, 1.5, -1, -1.5))]).toEqual([32767, 32767, -32768, -32768]);
    });

    it('stores NaN as silence', () => {
        expect([...convertSamplesToPcm(Float32Array.of(NaN))]).toEqual([0]);
    });
});

describe('encodeWav', () => {
    it('writes the canonical header of 44.1 kHz mono 16-bit PCM', () => {
        const expectedHex =
            '52494646 26000000 57415645 666d7420 10000000 0100 0100 44ac0000 88580100 0200 1000 64617461 02000000 0040';

        expect(Buffer.from(encodeWav(Float32Array.of(0.5))).toString('hex')).toBe(expectedHex.replaceAll(' ', ''));
    });
});

describe('decodeWav', () => {
    it('skips an odd-sized chunk before the samples', () => {
        const listChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');

        expect(decodeWav(Buffer.concat([WAV_BYTES.subarray(0, 36), listChunk, WAV_BYTES.subarray(36)]))).toEqual(SAMPLES);
    });

    it('ignores a chunk after the samples', () => {
        expect(decodeWav(Buffer.concat([WAV_BYTES, Buffer.from('LIST\0\0\0\0')]))).toEqual(SAMPLES);
    });

    it('reads to the end of the file when the data size is 0', () => {
        expect(decodeWav(replaceBytes(40, [0, 0, 0, 0]))).toEqual(SAMPLES);
    });

    it('sizes the result by the file when the header claims 4 GB', () => {
        expect(decodeWav(replaceBytes(40, [255, 255, 255, 255]))).toEqual(SAMPLES);
    });

    it('reads bytes that start at an odd address', () => {
        expect(decodeWav(Uint8Array.of(0, ...WAV_BYTES).subarray(1))).toEqual(SAMPLES);
    });

    it.each([
        ['WAV signature must be "RIFF", received "OggS"', 0, Buffer.from('OggS')],
        ['WAV format tag (PCM) must be 1, received 3', 20, [3]],
        ['WAV channel count must be 1, received 2', 22, [2]],
        ['WAV sample rate must be 44100, received 48000', 24, [0x80, 0xbb]],
        ['WAV bits per sample must be 16, received 24', 34, [24]],
        ['WAV has no "data" chunk', 36, Buffer.from('junk')],
    ])('names the mismatch: %s', (expectedMessage, offset, replacement) => {
        expect(() => decodeWav(replaceBytes(offset, replacement))).toThrow(expectedMessage);
    });

    it('returns the complete samples of any truncated file, or WavFormatError inside the header', () => {
        const checkTruncation = (byteCount) => {
            const samples = decodeOrNull(() => decodeWav(WAV_BYTES.slice(0, byteCount)), WavFormatError);

            expect(samples).toEqual(byteCount < 44 ? null : SAMPLES.slice(0, Math.floor((byteCount - 44) / 2)));
        };

        assert(property(nat(WAV_BYTES.length), checkTruncation), { seed: 1, numRuns: 300 });
    });

    it('returns only samples that a damaged file holds, or WavFormatError', () => {
        const checkDamagedFile = (bytes) => {
            const samples = decodeOrNull(() => decodeWav(bytes), WavFormatError) ?? [];

            const view = new DataView(bytes.buffer);
            expect([...samples]).toEqual(Array.from(samples, (_, index) => view.getInt16(44 + 2 * index, true) / 32768));
        };

        assert(property(createDamagedBytesArbitrary(WAV_BYTES), checkDamagedFile), { seed: 1, numRuns: 2000 });
    });
});

describe('readWavLayout', () => {
    it('rejects a zero-filled 50 MB file after a bounded number of reads', () => {
        const readBytes = jest.fn((offset, length) => (offset === 0 ? WAV_BYTES.subarray(0, length) : new Uint8Array(length)));

        expect(() => readWavLayout(readBytes, 50_000_000)).toThrow(WavFormatError);
        expect(readBytes.mock.calls.length).toBeLessThan(100);
    });
});
