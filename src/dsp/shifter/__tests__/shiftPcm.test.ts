import { createTone, shiftFrequency } from '../../../../test/signals';
import { convertSamplesToPcm } from '../../../storage/wav';
import { countFrames, HOP_SIZE, UNVOICED_HZ, WINDOW_SIZE } from '../../frames';
import { BLOCK_SIZE, shiftPcm } from '../shiftPcm';
import type { ShiftTrack } from '../shiftTrack';

function createSource(pcm: Int16Array) {
    return {
        sampleCount: pcm.length,
        readPcm: jest.fn((startIndex: number, count: number) => pcm.slice(startIndex, startIndex + count)),
    };
}

function createTrack(pcm: Int16Array, frequencyHz: number, shiftCents: number) {
    const frameCount = countFrames(pcm.length);
    return { freqHz: new Float32Array(frameCount).fill(frequencyHz), shiftCents: new Float32Array(frameCount).fill(shiftCents) };
}

function collectOutput(pcm: Int16Array, track: ShiftTrack, blocksPerChunk = 64) {
    return [...shiftPcm(createSource(pcm), track, blocksPerChunk)].flatMap((chunk) => [...chunk]);
}

function findLargestDifference(actual: number[], expected: ArrayLike<number>) {
    return actual.reduce((largest, sample, index) => Math.max(largest, Math.abs(sample - expected[index])), 0);
}

describe('shiftPcm', () => {
    const pcm = convertSamplesToPcm(createTone(440, 0.5, { harmonics: [1, 0.6, 0.3] }));

    describe.each([40, 58, 440, 1760])('with a sine of %d Hz', (frequencyHz) => {
        it.each([-250, -30, 30, 250])('shifts by %d cents to within 0.1%% of the ideal sine in every sample', (shiftCents) => {
            const sine = convertSamplesToPcm(createTone(frequencyHz, 1));
            const expected = convertSamplesToPcm(createTone(shiftFrequency(frequencyHz, shiftCents), 1));

            const output = collectOutput(sine, createTrack(sine, frequencyHz, shiftCents));

            expect(findLargestDifference(output, expected)).toBeLessThanOrEqual(16);
        });
    });

    it.each([0, 1, WINDOW_SIZE - 1, WINDOW_SIZE, 64 * BLOCK_SIZE, 20001])('keeps a length of %d samples', (sampleCount) => {
        const input = pcm.subarray(0, sampleCount);

        expect(collectOutput(input, createTrack(input, 440, 30))).toHaveLength(sampleCount);
    });

    it.each([1, 7, 1000])('gives the same output for chunks of %d blocks as for 64', (blocksPerChunk) => {
        const track = createTrack(pcm, 440, 30);
        track.shiftCents.fill(NaN, 15, 20).fill(-200, 20);

        expect(findLargestDifference(collectOutput(pcm, track, blocksPerChunk), collectOutput(pcm, track, 64))).toBe(0);
    });

    it('copies the frames without a shift bit for bit, after one crossfade', () => {
        const track = createTrack(pcm, 440, 200);
        track.shiftCents.fill(NaN, 10, 30);
        const getHopStart = (frameIndex: number) => frameIndex * HOP_SIZE + (WINDOW_SIZE - HOP_SIZE) / 2;
        const range = [getHopStart(10) + BLOCK_SIZE, getHopStart(30)];

        expect(findLargestDifference(collectOutput(pcm, track).slice(...range), pcm.slice(...range))).toBe(0);
    });

    it('leaves the audio unchanged for a shift of 0 cents', () => {
        expect(findLargestDifference(collectOutput(pcm, createTrack(pcm, 440, 0)), pcm)).toBe(0);
    });

    it('clips full-scale input without wrapping around', () => {
        const clipped = convertSamplesToPcm(createTone(440, 0.5, { amplitude: 4 }));

        const output = collectOutput(clipped, createTrack(clipped, 440, 30));

        expect(findLargestDifference(output.slice(1), output)).toBeLessThan(32768);
    });

    it.each([-250, 250])('keeps the timing within 30 ms at %d cents when no period is known', (shiftCents) => {
        const onsetIndex = 40000;
        const input = new Int16Array(44100).fill(1000, onsetIndex);

        const output = collectOutput(input, createTrack(input, UNVOICED_HZ, shiftCents));

        expect(Math.abs(output.indexOf(1000) - onsetIndex)).toBeLessThan(1323);
    });

    it('reads the same samples for the first chunk of 1 s and of 60 s of audio', () => {
        const [shortReads, longReads] = [1, 60].map((durationSec) => {
            const input = new Int16Array(durationSec * 44100);
            const source = createSource(input);
            shiftPcm(source, createTrack(input, 440, 30), 64).next();
            return source.readPcm.mock.calls;
        });

        expect(shortReads).toHaveLength(1);
        expect(longReads).toEqual(shortReads);
    });
});
