import { gradeFrames } from '../../analysis/gradedFrames';
import { UNVOICED_HZ } from '../../dsp/frames';
import { convertPitchToHz } from '../../music/pitch';
import { createTuning, type TuningSettings } from '../../music/tuning';
import { computeShiftCents } from '../shiftCurve';

const REST = 0;

function repeatValue(value: number, count: number) {
    return new Array<number>(count).fill(value);
}

function createGlide(fromPitch: number, toPitch: number, frameCount: number) {
    return Array.from({ length: frameCount }, (_, index) => fromPitch + ((toPitch - fromPitch) * index) / frameCount);
}

/** Returns the shift of each frame, in whole cents. */
function computeShifts(pitches: number[], settings: Partial<TuningSettings> = {}) {
    const freqHz = Float32Array.from(pitches, (pitch) => (pitch === REST ? UNVOICED_HZ : convertPitchToHz(pitch)));
    const frames = gradeFrames({ freqHz, rmsDb: new Float32Array(freqHz.length) }, createTuning(settings));
    return Array.from(computeShiftCents(frames), (cents) => Math.floor(cents + 0.5));
}

/** Returns the retuned pitch's change from each frame to the next, in cents. */
function computeRetunedSteps(pitches: number[], settings: Partial<TuningSettings> = {}) {
    const retunedCents = computeShifts(pitches, settings).map((cents, index) => 100 * pitches[index] + cents);
    return retunedCents.slice(1).map((cents, index) => cents - retunedCents[index]);
}

describe('computeShiftCents', () => {
    it('shifts each note by the opposite of its cents', () => {
        const pitches = [...repeatValue(68.7, 20), ...repeatValue(71.1, 20)];

        expect(computeShifts(pitches)).toEqual([...repeatValue(30, 20), ...repeatValue(-10, 20)]);
    });

    it('follows a pitch that drifts slowly towards the next note', () => {
        const pitches = [...createGlide(68.8, 69.2, 200), ...repeatValue(71, 20)];

        expect(computeShifts(pitches)[199]).toBe(-20);
    });

    it('shifts a slurred note outside a triad by its whole distance', () => {
        const pitches = [...repeatValue(67, 30), ...repeatValue(69.4, 30), ...repeatValue(72, 30)];

        expect(computeShifts(pitches, { scale: 'MAJ_TRIAD' }).slice(30, 60)).toEqual(repeatValue(-240, 30));
    });

    it('keeps two notes apart when their semitone is only 40 cents wide', () => {
        const pitches = [...repeatValue(69.3, 20), ...repeatValue(69.7, 20)];

        expect(computeShifts(pitches)).toEqual([...repeatValue(-30, 20), ...repeatValue(30, 20)]);
    });

    it('keeps one target for a note that wavers from +48 to +52 cents', () => {
        const pitches = [...repeatValue(69.48, 20), ...repeatValue(69.52, 20), ...repeatValue(69.48, 20)];

        expect(computeShifts(pitches)).toEqual([...repeatValue(-48, 20), ...repeatValue(-52, 20), ...repeatValue(-48, 20)]);
    });

    it('keeps one target for a note that rises slowly from 80 cents flat', () => {
        const pitches = [...createGlide(68.2, 68.7, 30), ...repeatValue(68.7, 100)];

        expect(computeShifts(pitches)[0]).toBe(80);
    });

    it('flattens a vibrato whose troughs reach the range of the note below', () => {
        const pitches = Array.from({ length: 80 }, (_, index) => 68.7 + 0.3 * Math.sin((2 * Math.PI * index) / 16));

        expect(Math.max(...computeRetunedSteps(pitches))).toBeLessThan(1);
    });

    it('gives an attack that starts in the range of the note below to the held note', () => {
        const pitches = [...repeatValue(68.4, 5), ...repeatValue(68.7, 30)];

        expect(computeShifts(pitches)).toEqual([...repeatValue(60, 5), ...repeatValue(30, 30)]);
    });

    describe.each([false, true])('with allowVibrato %s, in a glide of 5 cents a frame', (allowVibrato) => {
        const pitches = [...repeatValue(68.8, 40), ...createGlide(68.8, 72.2, 68), ...repeatValue(72.2, 40)];

        it('adds no step', () => {
            expect(Math.max(...computeRetunedSteps(pitches, { allowVibrato }))).toBeLessThan(10);
        });

        it('does not stop on the notes that it passes', () => {
            expect(Math.min(...computeRetunedSteps(pitches, { allowVibrato }).slice(45, 103))).toBeGreaterThan(2);
        });
    });

    it.each([68.95, 69.3, 76.2, 56.9])('ignores a single frame at pitch %d in a note at 68.7', (outlierPitch) => {
        const pitches = [...repeatValue(68.7, 20), outlierPitch, ...repeatValue(68.7, 20)];

        expect(computeShifts(pitches)).toEqual(repeatValue(30, 41));
    });

    it('gives outliers at the ends of a note the shift of the note', () => {
        const pitches = [REST, 50.2, ...repeatValue(68.7, 20), 81.4, REST];

        expect(computeShifts(pitches)).toEqual([NaN, ...repeatValue(30, 22), NaN]);
    });

    it('continues through a dropout of 3 frames', () => {
        const pitches = [...repeatValue(68.7, 20), ...repeatValue(REST, 3), ...repeatValue(68.7, 20)];

        expect(computeShifts(pitches)).toEqual(repeatValue(30, 43));
    });

    it('gives no shift to a rest of 4 frames', () => {
        const pitches = [...repeatValue(68.7, 20), ...repeatValue(REST, 4), ...repeatValue(68.7, 20)];

        expect(computeShifts(pitches)).toEqual([...repeatValue(30, 20), ...repeatValue(NaN, 4), ...repeatValue(30, 20)]);
    });

    it('gives no shift to a take without a held note', () => {
        expect(computeShifts([REST, 60.3, REST, REST])).toEqual(repeatValue(NaN, 4));
    });
});
