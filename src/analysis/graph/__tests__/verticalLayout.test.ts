import { createGradedFrames, holdPitch, REST } from '../../../../test/frames';
import { createTuning } from '../../../music/tuning';
import { createTakeSource } from '../../frameSource';
import { computeLanes } from '../lanes';
import { fitLiveRange } from '../pitchRange';
import { fitPitchScale } from '../tileGrid';

const AROUND_C4 = { lowPitch: 57, highPitch: 63 };

describe('fitLiveRange', () => {
    function fitRange(...notes) {
        return fitLiveRange(createTakeSource(createGradedFrames(notes.flat())), 0, 6000, AROUND_C4);
    }

    it('shows a held pitch with 3 semitones on each side', () => {
        expect(fitRange(holdPitch(69, 50))).toEqual({ lowPitch: expect.closeTo(66), highPitch: expect.closeTo(72) });
    });

    it('widens to hold both notes of a leap', () => {
        const { lowPitch, highPitch } = fitRange(holdPitch(60, 50), holdPitch(72, 50));

        expect(lowPitch).toBeLessThan(60);
        expect(highPitch).toBeGreaterThan(72);
    });

    it.each([
        ['silence', holdPitch(REST, 50)],
        ['a drift of 30 cents', holdPitch(60.3, 50)],
        ['a brief octave error', [...holdPitch(60, 50), ...holdPitch(72, 3), ...holdPitch(60, 50)]],
    ])('keeps the current range through %s', (_input, pitches) => {
        expect(fitRange(pitches)).toBe(AROUND_C4);
    });
});

describe('fitPitchScale', () => {
    const scale = fitPitchScale(AROUND_C4, 300, null);

    it('keeps the scale when the range moves by a tone', () => {
        expect(fitPitchScale({ lowPitch: 59, highPitch: 65 }, 300, scale)).toBe(scale);
    });

    it('covers a range that has moved by an octave', () => {
        expect(fitPitchScale({ lowPitch: 69, highPitch: 75 }, 300, scale).highPitch).toBeGreaterThanOrEqual(75);
    });
});

describe('computeLanes', () => {
    it('puts the notes of the scale at their tempered pitches', () => {
        const lanes = computeLanes(createTuning({ temperament: 'JUST', scale: 'MAJ_TRIAD' }), { lowPitch: 59, highPitch: 68 }, 300);

        expect(lanes).toEqual([
            { noteIndex: 60, pitch: 60, label: 'C4' },
            { noteIndex: 64, pitch: expect.closeTo(63.863, 3), label: 'E4' },
            { noteIndex: 67, pitch: expect.closeTo(67.02, 3), label: 'G4' },
        ]);
    });

    it('labels the tonic first when few labels fit', () => {
        const lanes = computeLanes(createTuning({ tonic: 2 }), { lowPitch: 44, highPitch: 80 }, 80);

        expect(lanes.map((lane) => lane.label)).toEqual(['D2', 'D3', 'D4', 'D5', 'D6']);
    });
});
