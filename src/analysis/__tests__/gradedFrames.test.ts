import { addVibrato, createGradedFrames, createMeasuredFrames, holdPitch, REST } from '../../../test/frames';
import { createFrameHistory } from '../../audio/frameHistory';
import { createLiveSource } from '../frameSource';
import { computeGradePercentages, sumGradeTotals } from '../gradeTotals';
import { computeNoteBins } from '../histogram';
import { findVoicedFrame, getPitchFrame } from '../pitchFrame';

function getPercentages(frames) {
    return computeGradePercentages(sumGradeTotals(computeNoteBins(frames)));
}

it('grades 440 Hz as FLAT by 7.85 cents when aRefHz is 442', () => {
    const frame = getPitchFrame(createGradedFrames([69], { aRefHz: 442 }), 0);

    expect(frame).toEqual({ tMs: 23, freqHz: 440, rmsDb: -30, noteIndex: 69, cents: expect.closeTo(-7.85, 2), grade: 'FLAT' });
});

it('gives an unvoiced frame the grade NONE', () => {
    expect(getPitchFrame(createGradedFrames([REST]), 0)).toMatchObject({
        freqHz: null,
        noteIndex: null,
        cents: null,
        grade: 'NONE',
    });
});

it('keeps a deviation beyond 50 cents with a triad', () => {
    expect(createGradedFrames([69.4], { scale: 'MAJ_TRIAD' }).cents[0]).toBeCloseTo(240, 2);
});

describe('findVoicedFrame', () => {
    const frames = createGradedFrames([...holdPitch(REST, 20), 69]);

    it('returns the nearest voiced frame within the tolerance', () => {
        expect(findVoicedFrame(frames, 200, 100)).toMatchObject({ tMs: 255, noteIndex: 69 });
    });

    it('returns null beyond the tolerance', () => {
        expect(findVoicedFrame(frames, 0, 100)).toBeNull();
    });
});

describe('vibrato', () => {
    const centredVibrato = addVibrato(holdPitch(69, 300), 20);

    it('scores a centred vibrato of 20 cents about 17% pure frame by frame', () => {
        expect(Math.abs(getPercentages(createGradedFrames(centredVibrato)).PURE - 17)).toBeLessThanOrEqual(2);
    });

    it('scores it at least 90% pure when allowed', () => {
        expect(getPercentages(createGradedFrames(centredVibrato, { allowVibrato: true })).PURE).toBeGreaterThanOrEqual(90);
    });

    it('grades it SHARP when its centre is 20 cents sharp', () => {
        expect(getPercentages(createGradedFrames(addVibrato(holdPitch(69.2, 300), 20), { allowVibrato: true })).SHARP).toBe(100);
    });

    it('keeps one note when its peaks cross the midpoint to the next note', () => {
        const frames = createGradedFrames(addVibrato(holdPitch(69.25, 300), 40), { allowVibrato: true });

        expect(new Set(frames.noteIndex)).toEqual(new Set([69]));
    });

    it.each([
        ['a note change', [...holdPitch(69.2, 30), ...holdPitch(69.9, 30)]],
        ['a rest', [...holdPitch(69.2, 30), REST, ...holdPitch(68.9, 30)]],
    ])('does not average across %s', (_boundary, pitches) => {
        const { cents } = createGradedFrames(pitches, { allowVibrato: true });

        expect([cents[29], cents[31]]).toEqual([expect.closeTo(20, 2), expect.closeTo(-10, 2)]);
    });

    it('separates a slurred semitone between two flat notes', () => {
        const { cents } = createGradedFrames([...holdPitch(68.7, 30), ...holdPitch(69.7, 30)], { allowVibrato: true });

        expect([...cents]).toEqual(new Array(60).fill(expect.closeTo(-30, 2)));
    });

    it('grades a slice of the live history as it grades the whole take', () => {
        const takeFrames = createGradedFrames(centredVibrato, { allowVibrato: true });
        const history = createFrameHistory();
        history.append(createMeasuredFrames(centredVibrato));

        const liveFrames = createLiveSource(history, takeFrames.tuning).readGradedFrames(100, 110);

        expect(liveFrames.cents).toEqual(takeFrames.cents.subarray(100, 110));
    });
});
