import { concatenateSamples, createTone, shiftFrequency } from '../../../test/signals';
import { SAMPLE_RATE_HZ, WINDOW_SIZE } from '../../dsp/frames';
import { computeCents } from '../../music/pitch';
import type { TuningSettings } from '../../music/tuning';
import { convertSamplesToPcm, decodeWav } from '../../storage/wav';
import { createPitchShifter } from '../pitchShifter';
import { analyzeSamples, createRetuneFixture } from './retuneFixture';

const HARMONICS = [1, 0.5, 0.25];

async function retuneSamples(samples: Float32Array, settings: Partial<TuningSettings> = {}) {
    const { fileStorage, saveTake } = createRetuneFixture();
    const path = await createPitchShifter(fileStorage).render(saveTake('take', samples), analyzeSamples(samples, settings));
    return decodeWav(fileStorage.readUri(fileStorage.cache.getFileUri(path)));
}

function measureCents(samples: Float32Array, targetHz: number) {
    return Array.from(analyzeSamples(samples).freqHz, (frequencyHz) => computeCents(frequencyHz, targetHz));
}

function findPeak(values: Iterable<number>) {
    return [...values].reduce((peak, value) => Math.max(peak, Math.abs(value)), 0);
}

/** A click is a discontinuity, which the second difference magnifies. */
function findPeakSecondDifference(samples: Float32Array) {
    return findPeak(samples.subarray(2).map((sample, index) => sample - 2 * samples[index + 1] + samples[index]));
}

describe.each([
    { targetHz: 58.27, pitchClass: 10 },
    { targetHz: 440, pitchClass: 9 },
    { targetHz: 1760, pitchClass: 9 },
])('retuning to $targetHz Hz', ({ targetHz, pitchClass }) => {
    describe.each([-200, -30, 30, 200])('from %d cents', (cents) => {
        const input = createTone(shiftFrequency(targetHz, cents), 0.75, { harmonics: HARMONICS });
        // The fourth above a triad's fifth is its widest interval: a flat note goes up to the root, a sharp one down to the fifth.
        const tonic = cents < 0 ? pitchClass : pitchClass - 7;
        let output: Float32Array;

        beforeAll(async () => {
            output = await retuneSamples(input, { scale: 'MAJ_TRIAD', tonic });
        });

        it('puts every frame within 5 cents', () => {
            expect(findPeak(measureCents(output, targetHz))).toBeLessThanOrEqual(5);
        });

        it('keeps the length', () => {
            expect(output.length).toBe(input.length);
        });

        it('adds no click', () => {
            const expected = createTone(targetHz, 0.05, { harmonics: HARMONICS });

            expect(findPeakSecondDifference(output)).toBeLessThan(1.1 * findPeakSecondDifference(expected) + 0.001);
        });
    });
});

describe('retuning to just intonation on C', () => {
    const C4_HZ = 261.626;

    it.each([
        { name: 'E♭4', equalHz: 311.127, ratio: 6 / 5 },
        { name: 'E4', equalHz: 329.628, ratio: 5 / 4 },
        { name: 'G4', equalHz: 391.995, ratio: 3 / 2 },
        { name: 'A4', equalHz: 440, ratio: 5 / 3 },
    ])('moves an equal-tempered $name to its just pitch', async ({ equalHz, ratio }) => {
        const output = await retuneSamples(createTone(equalHz, 0.5), { temperament: 'JUST' });

        expect(findPeak(measureCents(output, C4_HZ * ratio))).toBeLessThan(0.5);
    });
});

describe('retuning a ±20-cent vibrato that is 20 cents sharp', () => {
    const input = createTone(shiftFrequency(440, 20), 2, { vibratoCents: 20, vibratoHz: 5.5 });

    it('centres it when vibrato is allowed', async () => {
        const cents = measureCents(await retuneSamples(input, { allowVibrato: true }), 440);

        expect(Math.abs(cents.reduce((sum, value) => sum + value) / cents.length)).toBeLessThan(1);
    });

    it('keeps at least 80% of its depth when vibrato is allowed', async () => {
        const cents = measureCents(await retuneSamples(input, { allowVibrato: true }), 440).slice(20, -20);

        expect((Math.max(...cents) - Math.min(...cents)) / 2).toBeGreaterThanOrEqual(16);
    });

    it('removes it by default', async () => {
        expect(findPeak(measureCents(await retuneSamples(input), 440))).toBeLessThanOrEqual(5);
    });
});

describe('retuning a note between unvoiced passages', () => {
    it('keeps the unvoiced audio bit-identical outside the crossfades', async () => {
        // Above the detector's range.
        const unvoiced = createTone(3136, 0.25, { amplitude: 0.05 });
        const input = concatenateSamples(unvoiced, createTone(shiftFrequency(440, -30), 0.5), unvoiced);
        const comparedCount = 0.25 * SAMPLE_RATE_HZ - WINDOW_SIZE;
        const getEnds = (samples: Float32Array) =>
            convertSamplesToPcm(concatenateSamples(samples.subarray(0, comparedCount), samples.subarray(-comparedCount)));

        expect(getEnds(await retuneSamples(input))).toEqual(getEnds(input));
    });
});
