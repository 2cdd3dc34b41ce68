import { assert, property } from 'fast-check';
import { createMemoryFileStorage } from '../../../dev/storage/memoryFileStorage';
import { createDamagedBytesArbitrary, decodeOrNull } from '../../../test/fixtures/damagedBytes';
import { writeFileBytes } from '../../../test/fixtures/takeStorage';
import { readFileBytes, runAndClose } from '../fileAccess';
import { convertSamplesToPcm, decodeWav, encodeWav, WavFormatError } from '../wav';
import { createWavWriter, openWavReader } from '../wavFile';

const PATH = 'audio.wav';
const SAMPLES = Float32Array.of(0, 0.25, 0.5, -0.5, -0.25);

let fileStorage;
beforeEach(() => {
    fileStorage = createMemoryFileStorage();
});

function readSamples(bytes, startIndex, count) {
    writeFileBytes(fileStorage.documents, PATH, bytes);
    return runAndClose(openWavReader(fileStorage.documents, PATH), (reader) => reader.readSamples(startIndex, count));
}

describe('createWavWriter', () => {
    it('writes the same file in chunks as encodeWav does at once', () => {
        const writer = createWavWriter(fileStorage.documents, PATH);

        writer.appendSamples(SAMPLES.subarray(0, 2));
        writer.appendPcm(convertSamplesToPcm(SAMPLES).subarray(2));
        writer.close();

        expect(readFileBytes(fileStorage.documents, PATH)).toEqual(encodeWav(SAMPLES));
    });

    it('leaves a failed append out of the header', () => {
        const writer = createWavWriter(fileStorage.documents, PATH);
        writer.appendSamples(SAMPLES);
        fileStorage.setFreeBytes(0);

        expect(() => writer.appendSamples(SAMPLES)).toThrow();
        writer.close();

        expect(readFileBytes(fileStorage.documents, PATH)).toEqual(encodeWav(SAMPLES));
    });

    it('closes the file when the header cannot be written', () => {
        fileStorage.setFreeBytes(0);

        expect(() => createWavWriter(fileStorage.documents, PATH)).toThrow();
        expect(fileStorage.countOpenHandles()).toBe(0);
    });
});

describe('openWavReader', () => {
    it.each([
        ['a range inside the audio', 1, 2, [0.25, 0.5]],
        ['fewer samples at the end', 3, 10, [-0.5, -0.25]],
        ['no samples after the end', 9, 10, []],
    ])('reads %s', (_, startIndex, count, expectedSamples) => {
        expect([...readSamples(encodeWav(SAMPLES), startIndex, count)]).toEqual(expectedSamples);
    });

    it('rejects a negative startIndex', () => {
        expect(() => readSamples(encodeWav(SAMPLES), -1, 2)).toThrow('startIndex must not be negative, received -1');
    });

    it('agrees with decodeWav on any damaged file, and leaves no handle open', () => {
        const checkDamagedFile = (bytes) => {
            const samples = decodeOrNull(() => readSamples(bytes, 0, Infinity), WavFormatError);

            expect(samples).toEqual(decodeOrNull(() => decodeWav(bytes), WavFormatError));
            expect(fileStorage.countOpenHandles()).toBe(0);
        };

        assert(property(createDamagedBytesArbitrary(encodeWav(SAMPLES)), checkDamagedFile), { seed: 1, numRuns: 500 });
    });
});
