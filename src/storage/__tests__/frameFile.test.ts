import { assert, nat, property } from 'fast-check';
import { createMemoryFileStorage } from '../../../dev/storage/memoryFileStorage';
import { createDamagedBytesArbitrary, decodeOrNull } from '../../../test/fixtures/damagedBytes';
import { readFileBytes, runAndClose } from '../fileAccess';
import { decodeFrames, FrameFormatError, openFrameWriter } from '../frameFile';

const FRAMES = { freqHz: Float32Array.of(0, 39.96, 440.1, 4304), rmsDb: Float32Array.of(-120, -49.5, -9, 0) };

function sliceFrames(startIndex, endIndex) {
    return { freqHz: FRAMES.freqHz.slice(startIndex, endIndex), rmsDb: FRAMES.rmsDb.slice(startIndex, endIndex) };
}

function encodeChunks(...chunks) {
    const { documents } = createMemoryFileStorage();
    runAndClose(openFrameWriter(documents, 'frames.bin'), (writer) => chunks.forEach(writer.appendFrames));
    return readFileBytes(documents, 'frames.bin');
}

const SIDECAR_BYTES = encodeChunks(FRAMES);

describe('frame sidecar', () => {
    it('returns frames that were appended in chunks, bit for bit', () => {
        expect(decodeFrames(encodeChunks(sliceFrames(0, 1), sliceFrames(1, 1), sliceFrames(1, 4)))).toEqual(FRAMES);
    });

    it('rejects another format version', () => {
        expect(() => decodeFrames(SIDECAR_BYTES.slice().fill(2, 4, 5))).toThrow(FrameFormatError);
    });

    it.each([
        [NaN, -9],
        [-440, -9],
        [1e9, -9],
        [440, NaN],
        [440, 1e9],
    ])('rejects a frame with freqHz %d and rmsDb %d', (freqHz, rmsDb) => {
        const bytes = encodeChunks({ freqHz: Float32Array.of(freqHz), rmsDb: Float32Array.of(rmsDb) });

        expect(() => decodeFrames(bytes)).toThrow(FrameFormatError);
    });

    it('returns the complete frames of any truncated file, or FrameFormatError inside the header', () => {
        const checkTruncation = (byteCount) => {
            const frames = decodeOrNull(() => decodeFrames(SIDECAR_BYTES.slice(0, byteCount)), FrameFormatError);

            expect(frames).toEqual(byteCount < 8 ? null : sliceFrames(0, Math.floor((byteCount - 8) / 8)));
        };

        assert(property(nat(SIDECAR_BYTES.length), checkTruncation), { seed: 1, numRuns: 200 });
    });

    it('returns only finite values that a damaged file holds, or FrameFormatError', () => {
        const checkDamagedFile = (bytes) => {
            const frames = decodeOrNull(() => decodeFrames(bytes), FrameFormatError);

            const values = Array.from(frames?.freqHz ?? []).flatMap((freqHz, index) => [freqHz, frames.rmsDb[index]]);
            const view = new DataView(bytes.buffer);
            expect(values.filter(Number.isFinite)).toEqual(values.map((_, index) => view.getFloat32(8 + 4 * index, true)));
        };

        assert(property(createDamagedBytesArbitrary(SIDECAR_BYTES), checkDamagedFile), { seed: 1, numRuns: 2000 });
    });
});
