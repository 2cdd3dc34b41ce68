import { concatenateSamples, createSilence, createTone, shiftFrequency } from '../../../../test/signals';
import { computeCents } from '../../../music/pitch';
import { getFrameTimeMs, HOP_SIZE } from '../../frames';
import { createPitchDetector } from '../pitchDetector';
import { countVoicedFrames, detectFrames, findLargestErrorCents } from './detection';

function createToneAtLevel(rmsDb) {
    return createTone(440, 0.2, { amplitude: Math.SQRT2 * 10 ** (rmsDb / 20) });
}

function detectInBuffers(samples, bufferSize) {
    const detector = createPitchDetector();
    const results = [];
    for (let offset = 0; offset < samples.length; offset += bufferSize) {
        results.push(detector.processSamples(samples.subarray(offset, offset + bufferSize)));
    }
    return {
        freqHz: concatenateSamples(...results.map((frames) => frames.freqHz)),
        rmsDb: concatenateSamples(...results.map((frames) => frames.rmsDb)),
    };
}

describe('framing', () => {
    it.each([
        [0, 0],
        [2047, 0],
        [2048, 1],
        [2559, 1],
        [2560, 2],
    ])('turns %d samples into %d frames', (sampleCount, frameCount) => {
        expect(detectFrames(new Float32Array(sampleCount)).freqHz).toHaveLength(frameCount);
    });

    it.each([7, 128, 1000, 4410])('gives identical frames for buffers of %d samples', (bufferSize) => {
        const samples = createTone(440, 0.5, { vibratoCents: 20 });

        expect(detectInBuffers(samples, bufferSize)).toEqual(detectFrames(samples));
    });

    it('applies new options from the next frame', () => {
        const samples = createTone(3136, 0.2);
        const detector = createPitchDetector();
        detector.processSamples(samples.subarray(0, 4000));

        detector.setOptions({ gateDb: -50, maximumFrequencyHz: 4300 });

        expect(findLargestErrorCents(detector.processSamples(samples.subarray(4000)).freqHz, 3136)).toBeLessThan(0.5);
    });
});

describe('timing', () => {
    // A timestamp that is wrong by half a hop gives an error of 6 cents.
    it.each([110, 440, 1760])('follows a 30-cent vibrato on %d Hz within 2.5 cents at the centre of each window', (frequencyHz) => {
        const { freqHz } = detectFrames(createTone(frequencyHz, 0.5, { vibratoCents: 30, vibratoHz: 5.5 }));

        const errorsCents = freqHz.map((detectedHz, index) => {
            const expectedCents = 30 * Math.sin((2 * Math.PI * 5.5 * getFrameTimeMs(index)) / 1000);
            return Math.abs(computeCents(detectedHz, shiftFrequency(frequencyHz, expectedCents)));
        });

        expect(Math.max(...errorsCents)).toBeLessThan(2.5);
    });

    describe.each([41.203, 110, 440, 1760])('80 ms into a note of %d Hz', (frequencyHz) => {
        it.each([
            ['silence', createSilence(0.2)],
            ['another note', createTone(shiftFrequency(frequencyHz, 200), 0.2)],
        ])('has three frames of it after %s', (_, precedingSamples) => {
            const { freqHz } = detectFrames(concatenateSamples(precedingSamples, createTone(frequencyHz, 0.08)));

            expect(findLargestErrorCents(freqHz.subarray(-3), frequencyHz)).toBeLessThan(5);
        });
    });
});

describe('level', () => {
    it('measures the RMS level in dBFS', () => {
        expect(detectFrames(createToneAtLevel(-20)).rmsDb[0]).toBeCloseTo(-20, 1);
    });

    it('gives digital silence a finite level', () => {
        expect(detectFrames(createSilence(0.1)).rmsDb[0]).toBe(-120);
    });

    it('does not count a DC offset as sound', () => {
        expect(detectFrames(createSilence(0.1).fill(0.1)).rmsDb[0]).toBe(-120);
    });

    it.each([-40, -50, -60])('gives no pitch 1 dB below a gate of %d dBFS', (gateDb) => {
        expect(countVoicedFrames(detectFrames(createToneAtLevel(gateDb - 1), { gateDb }).freqHz)).toBe(0);
    });

    it.each([-40, -50, -60])('measures the pitch 1 dB above a gate of %d dBFS', (gateDb) => {
        expect(findLargestErrorCents(detectFrames(createToneAtLevel(gateDb + 1), { gateDb }).freqHz, 440)).toBeLessThan(0.5);
    });

    it('has a gate of -50 dBFS by default', () => {
        const hasPitch = (rmsDb) => countVoicedFrames(createPitchDetector().processSamples(createToneAtLevel(rmsDb)).freqHz) > 0;

        expect([-51, -49].map(hasPitch)).toEqual([false, true]);
    });
});

describe.each([NaN, Infinity, -Infinity])('a sample of %d', (value) => {
    const firstCleanFrameIndex = 10;
    const samples = createTone(440, 0.4);
    samples[firstCleanFrameIndex * HOP_SIZE - 1] = value;

    it('leaves every measurement finite', () => {
        const { freqHz, rmsDb } = detectFrames(samples);

        expect([...freqHz, ...rmsDb].every(Number.isFinite)).toBe(true);
    });

    it('does not affect the windows after it', () => {
        expect(findLargestErrorCents(detectFrames(samples).freqHz.subarray(firstCleanFrameIndex), 440)).toBeLessThan(0.5);
    });
});
