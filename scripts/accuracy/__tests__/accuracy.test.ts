import { shiftFrequency } from '../../../test/signals';
import { alignReferenceTrack } from '../referenceTrack';
import { scoreTracks } from '../scoring';
import { findMissedTargets } from '../targets';

describe('alignReferenceTrack', () => {
    /** The centre of frame 0 is at 23.22 ms. */
    function alignFirstFrame(valueAt20Ms, valueAt30Ms) {
        return alignReferenceTrack(`time_seconds,frequency_hz\n0.00,\n0.01,\n0.02,${valueAt20Ms}\n0.03,${valueAt30Ms}\n`, 1)[0];
    }

    it('interpolates the two nearest rows at the centre of the window', () => {
        expect(alignFirstFrame('440', '450')).toBeCloseTo(443.22, 2);
    });

    it.each([
        ['unknown', ''],
        ['silent', '0'],
        ['more than a semitone away', '470'],
    ])('does not score a frame whose next row is %s', (_, value) => {
        expect(alignFirstFrame('440', value)).toBe(0);
    });
});

describe('scoreTracks', () => {
    const referenceHz = Float32Array.of(440, 440, 440, 440, 0, 3000);
    const detectedHz = Float32Array.of(440, shiftFrequency(440, -10), 880, 0, 440, 1500);
    const score = scoreTracks([{ referenceHz, detectedHz }], 40, 2000);

    it('computes recall over the frames whose reference is in range', () => {
        expect(score.recall).toBe(3 / 4);
    });

    it('computes the gross error rate over the detected frames', () => {
        expect(score.grossErrorRate).toBe(1 / 3);
    });

    it('computes the median of the absolute errors', () => {
        expect(score.medianErrorCents).toBeCloseTo(10, 2);
    });
});

describe('findMissedTargets', () => {
    const passingScore = { frameCount: 1000, detectedCount: 990, recall: 0.99, grossErrorRate: 0, medianErrorCents: 0.2 };
    const passingScores = {
        centline: passingScore,
        pitchy: { ...passingScore, grossErrorRate: 0.002 },
        aboveRange: { ...passingScore, detectedCount: 0, recall: 0 },
        piccolo: passingScore,
    };

    it('returns nothing when every target is met', () => {
        expect(findMissedTargets(passingScores)).toEqual([]);
    });

    it.each([
        ['recall', 'centline', { recall: 0.985 }],
        ['gross errors', 'centline', { grossErrorRate: 0.0011 }],
        ['median error', 'centline', { medianErrorCents: 0.21 }],
        ['no pitch above', 'aboveRange', { detectedCount: 1 }],
        ['piccolo', 'piccolo', { grossErrorRate: 0.001 }],
    ])('names the missed "%s" target', (description, scoreName, change) => {
        const scores = { ...passingScores, [scoreName]: { ...passingScores[scoreName], ...change } };

        expect(findMissedTargets(scores)).toEqual([expect.stringContaining(description)]);
    });
});
