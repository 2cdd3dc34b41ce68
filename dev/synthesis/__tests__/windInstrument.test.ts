import { gradeFrames } from '../../../src/analysis/gradedFrames';
import { computePurePct, sumGradeTotals } from '../../../src/analysis/gradeTotals';
import { computeNoteBins } from '../../../src/analysis/histogram';
import { createPitchDetector } from '../../../src/dsp/detector/pitchDetector';
import { getFrameIndex, UNVOICED_HZ } from '../../../src/dsp/frames';
import { createTuning, DEFAULT_TUNING_SETTINGS } from '../../../src/music/tuning';
import { concatenateSamples } from '../../../test/signals';
import { createNotes, EXERCISES } from '../exercises';
import { generatePerformance } from '../windInstrument';

describe('the ascending half of the synthesised scale', () => {
    const samples = concatenateSamples(...generatePerformance(createNotes(EXERCISES.majorScale).slice(0, 8)));
    const frames = gradeFrames(createPitchDetector().processSamples(samples), createTuning(DEFAULT_TUNING_SETTINGS));
    const noteBins = computeNoteBins(frames);
    const sustainedBins = noteBins.filter((bin) => bin.flatMs + bin.pureMs + bin.sharpMs > 500);

    it('plays C major from C4 to C5', () => {
        expect(sustainedBins.map((bin) => bin.noteIndex)).toEqual([60, 62, 64, 65, 67, 69, 71, 72]);
    });

    it('is mostly pure', () => {
        expect(computePurePct(sumGradeTotals(noteBins))).toBeGreaterThan(50);
    });

    it('has a flat note', () => {
        expect(Math.min(...sustainedBins.map((bin) => bin.meanCents))).toBeLessThan(-8);
    });

    it('has a sharp note', () => {
        expect(Math.max(...sustainedBins.map((bin) => bin.meanCents))).toBeGreaterThan(8);
    });

    it('scoops up into a tongued note', () => {
        expect(frames.cents[getFrameIndex(50)]).toBeLessThan(frames.cents[getFrameIndex(500)] - 10);
    });

    it('rests after every note but the slurred one', () => {
        const restStarts = frames.freqHz.filter(
            (freqHz, index) => freqHz === UNVOICED_HZ && frames.freqHz[index - 1] > UNVOICED_HZ
        );

        expect(restStarts).toHaveLength(7);
    });
});
