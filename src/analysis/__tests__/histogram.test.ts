import { createGradedFrames, holdPitch, REST } from '../../../test/frames';
import { computeGradePercentages, computePurePct, sumGradeTotals } from '../gradeTotals';
import { computeHistogramBins, computeNoteBins, mergeNoteBins } from '../histogram';
import { findWeakNotes } from '../weakNotes';

function computeBins(...notes) {
    return computeNoteBins(createGradedFrames(notes.flat()));
}

it('splits the time of a note by grade', () => {
    expect(computeBins(holdPitch(68.8, 100), holdPitch(69, 200), holdPitch(69.4, 100))).toEqual([
        { noteIndex: 69, flatMs: 1161, pureMs: 2322, sharpMs: 1161, meanCents: expect.closeTo(5, 2) },
    ]);
});

it('leaves rests out of purePct', () => {
    expect(computePurePct(sumGradeTotals(computeBins(holdPitch(69, 200), holdPitch(REST, 500), holdPitch(69.2, 100))))).toBe(67);
});

it('gives a purePct of 0 without voiced frames', () => {
    expect(computePurePct(sumGradeTotals(computeBins(holdPitch(REST, 100))))).toBe(0);
});

it('rounds the three percentages to a total of 100', () => {
    expect(computeGradePercentages({ flatMs: 1, pureMs: 1, sharpMs: 1 })).toEqual({ FLAT: 34, PURE: 33, SHARP: 33 });
});

it('merges the octaves of a pitch class into one bin', () => {
    expect(computeHistogramBins(computeBins(holdPitch(54.85, 100), holdPitch(79.15, 100)))).toEqual([
        { pitchClass: 7, flatMs: 1161, pureMs: 0, sharpMs: 1161, meanCents: expect.closeTo(0, 2) },
    ]);
});

it('weights a merged mean by time', () => {
    const [bin] = mergeNoteBins([...computeBins(holdPitch(69.2, 300)), ...computeBins(holdPitch(68.8, 100))]);

    expect(bin.meanCents).toBeCloseTo(10, 2);
});

describe('findWeakNotes', () => {
    function findNotes(...notes) {
        return findWeakNotes(computeBins(...notes), 5).map((bin) => bin.noteIndex);
    }

    it('returns the three largest mean deviations, worst first', () => {
        expect(findNotes(holdPitch(60.1, 90), holdPitch(61.7, 90), holdPitch(64.2, 90), holdPitch(64.85, 90))).toEqual([
            62, 64, 65,
        ]);
    });

    it('skips a note that is too short to judge', () => {
        expect(findNotes(holdPitch(60.4, 10), holdPitch(62.1, 90))).toEqual([62]);
    });

    it('skips a note that is pure on average', () => {
        expect(findNotes(holdPitch(60.04, 90))).toEqual([]);
    });
});
