import { createBrownNoise, createTone } from '../../../../test/signals';
import { countVoicedFrames, detectFrames, findLargestErrorCents } from './detection';

const SAWTOOTH_HARMONICS = Array.from({ length: 10 }, (_, index) => 1 / (index + 1));

function createLogarithmicRange(firstHz, lastHz, count) {
    return Array.from({ length: count }, (_, index) => firstHz * (lastHz / firstHz) ** (index / (count - 1)));
}

function mixSamples(first, second) {
    return first.map((sample, index) => sample + second[index]);
}

describe('precision', () => {
    it.each([
        ['sine', [1]],
        ['odd-harmonic', [1, 0, 0.7, 0, 0.5, 0, 0.2]],
        ['sawtooth', SAWTOOTH_HARMONICS],
    ])('measures every frame of %s tones from 40 to 2000 Hz within 0.5 cents', (_, harmonics) => {
        const inaccurateHz = createLogarithmicRange(40, 2000, 80).filter((frequencyHz) => {
            const { freqHz } = detectFrames(createTone(frequencyHz, 0.1, { harmonics }));
            return findLargestErrorCents(freqHz, frequencyHz) > 0.5;
        });

        expect(inaccurateHz).toEqual([]);
    });

    it('measures E1 within 2 cents', () => {
        const { freqHz } = detectFrames(createTone(41.203, 1));

        expect(findLargestErrorCents(freqHz, 41.203)).toBeLessThan(2);
    });

    it('measures a tone 20 dB above brown noise within 5 cents', () => {
        const { freqHz } = detectFrames(mixSamples(createTone(440, 1), createBrownNoise(1, -29)));

        expect(findLargestErrorCents(freqHz, 440)).toBeLessThan(5);
    });

    it.each([58.27, 440, 1760])('measures a clipped tone of %d Hz within 0.5 cents', (frequencyHz) => {
        const samples = createTone(frequencyHz, 0.2, { amplitude: 4 }).map((sample) => Math.max(-1, Math.min(1, sample)));

        expect(findLargestErrorCents(detectFrames(samples).freqHz, frequencyHz)).toBeLessThan(0.5);
    });

    it.each([58.27, 440, 1760])('measures a soft tone of %d Hz on a large DC offset within 0.5 cents', (frequencyHz) => {
        const samples = createTone(frequencyHz, 0.2, { amplitude: 0.02 }).map((sample) => sample + 0.5);

        expect(findLargestErrorCents(detectFrames(samples).freqHz, frequencyHz)).toBeLessThan(0.5);
    });
});

describe('octave', () => {
    it('reads G3, not G4, when the second harmonic is five times the fundamental', () => {
        const { freqHz } = detectFrames(createTone(196, 1, { harmonics: [0.2, 1, 0.1, 0.3] }));

        expect(findLargestErrorCents(freqHz, 196)).toBeLessThan(0.5);
    });

    it('reads B♭1 from harmonics 2 to 6 alone', () => {
        const { freqHz } = detectFrames(createTone(58.27, 1, { harmonics: [0, 1, 1, 1, 1, 1] }));

        expect(findLargestErrorCents(freqHz, 58.27)).toBeLessThan(0.5);
    });

    it('reads the fundamental when a formant puts most of the power in the fifth harmonic', () => {
        const { freqHz } = detectFrames(createTone(250.6, 0.5, { harmonics: [0.15, 0.2, 0.2, 0.3, 1, 0.4] }));

        expect(findLargestErrorCents(freqHz, 250.6)).toBeLessThan(0.5);
    });

    it('reads the fundamental when the third harmonic is the only strong one below 1 kHz', () => {
        const { freqHz } = detectFrames(createTone(267, 0.5, { harmonics: [0.05, 0.1, 1, 0.1, 0, 0, 0.4, 0.4] }));

        expect(findLargestErrorCents(freqHz, 267)).toBeLessThan(0.5);
    });

    it('reads A5 while an open A2 string resonates 20 dB below it', () => {
        const { freqHz } = detectFrames(mixSamples(createTone(880, 0.5), createTone(110, 0.5, { amplitude: 0.05 })));

        expect(findLargestErrorCents(freqHz, 880)).toBeLessThan(2);
    });
});

describe('range', () => {
    it.each([2093, 3136, 4186])('gives no pitch for %d Hz by default', (frequencyHz) => {
        const { freqHz } = detectFrames(createTone(frequencyHz, 0.5, { harmonics: [1, 0.3, 0.1] }));

        expect(countVoicedFrames(freqHz)).toBe(0);
    });

    it.each([2093, 3136, 4186, 4300])('measures %d Hz within 0.5 cents when maximumFrequencyHz is 4300', (frequencyHz) => {
        const { freqHz } = detectFrames(createTone(frequencyHz, 0.5, { harmonics: [1, 0.3, 0.1] }), { maximumFrequencyHz: 4300 });

        expect(findLargestErrorCents(freqHz, frequencyHz)).toBeLessThan(0.5);
    });

    it.each([2000, 4300])('reports no lower note for any tone between %d Hz and the Nyquist frequency', (maximumFrequencyHz) => {
        const voicedHz = createLogarithmicRange(maximumFrequencyHz * 1.005, 22000, 200).filter((frequencyHz) => {
            return countVoicedFrames(detectFrames(createTone(frequencyHz, 0.07), { maximumFrequencyHz }).freqHz) > 0;
        });

        expect(voicedHz).toEqual([]);
    });

    it('gives no pitch for an overblown C7 that also sounds C5 softly', () => {
        const { freqHz } = detectFrames(createTone(523.25, 0.5, { harmonics: [0.25, 0, 0, 1] }));

        expect(countVoicedFrames(freqHz)).toBe(0);
    });

    it.each([20, 30.87, 38.89])('gives no pitch for %d Hz', (frequencyHz) => {
        const { freqHz } = detectFrames(createTone(frequencyHz, 0.5, { harmonics: [1, 0.5, 0.3] }));

        expect(countVoicedFrames(freqHz)).toBe(0);
    });
});

describe('clarity', () => {
    const noiseFrames = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((seed) => detectFrames(createBrownNoise(3, -35, seed)).freqHz);

    it('gives a pitch to fewer than 0.5% of the frames of brown noise at -35 dBFS', () => {
        const voicedCount = noiseFrames.reduce((count, freqHz) => count + countVoicedFrames(freqHz), 0);

        expect(voicedCount / (noiseFrames.length * noiseFrames[0].length)).toBeLessThan(0.005);
    });

    it('gives a pitch to no three consecutive frames of brown noise at -35 dBFS', () => {
        const hasVoicedRun = (freqHz) => freqHz.some((_, index) => countVoicedFrames(freqHz.subarray(index, index + 3)) === 3);

        expect(noiseFrames.filter(hasVoicedRun)).toHaveLength(0);
    });

    it('gives no pitch for a tone 10 dB below the noise', () => {
        const { freqHz } = detectFrames(mixSamples(createTone(110, 1, { amplitude: 0.045 }), createBrownNoise(1, -20)));

        expect(countVoicedFrames(freqHz)).toBe(0);
    });
});
