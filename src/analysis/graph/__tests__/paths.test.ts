import { addVibrato, createGradedFrames, holdPitch, REST } from '../../../../test/frames';
import { FLAT_INDEX, PURE_INDEX, SHARP_INDEX } from '../../../music/grades';
import { createTakeSource } from '../../frameSource';
import { buildHighlightPath } from '../highlightPath';
import { buildTracePaths } from '../tracePaths';
import { buildVolumePath } from '../volumePath';

const ONE_SECOND = { startMs: 0, durationMs: 1000, width: 100 };
const SCALE = { lowPitch: 60, highPitch: 72, pxPerSemitone: 10 };

function buildPaths(pitches, slice = ONE_SECOND) {
    return buildTracePaths(createTakeSource(createGradedFrames(pitches)), slice, SCALE);
}

function countSubpaths(path) {
    return path.split('M').length - 1;
}

describe('buildTracePaths', () => {
    it('puts each stretch in the line of its grade', () => {
        const { lines } = buildPaths([...holdPitch(68.9, 10), ...holdPitch(69, 10), ...holdPitch(68.9, 10)]);

        expect([FLAT_INDEX, PURE_INDEX, SHARP_INDEX].map((gradeIndex) => countSubpaths(lines[gradeIndex]))).toEqual([2, 1, 0]);
    });

    it('spans from a sharp pitch down to its target', () => {
        expect(buildPaths(holdPitch(69.2, 10))).toMatchObject({ minimumY: 280, maximumY: 300 });
    });

    it('breaks the line at a rest', () => {
        const { lines, slurs } = buildPaths([...holdPitch(69, 10), ...holdPitch(REST, 10), ...holdPitch(69, 10)]);

        expect([countSubpaths(lines[PURE_INDEX]), countSubpaths(slurs)]).toEqual([2, 0]);
    });

    it('joins two notes without a rest by a slur', () => {
        expect(buildPaths([...holdPitch(69, 10), ...holdPitch(71, 10)]).slurs).toMatch(/^M\d+ 300 \d+ 100$/);
    });

    it('returns null for silence', () => {
        expect(buildPaths(holdPitch(REST, 50))).toBeNull();
    });

    it('leaves out a pitch outside the scale', () => {
        expect(buildPaths([...holdPitch(69, 10), ...holdPitch(93, 10)])).toMatchObject({ minimumY: 300, maximumY: 300 });
    });

    it('draws 10 minutes with at most 6 points a pixel', () => {
        const { lines } = buildPaths(addVibrato(holdPitch(69, 51_676), 20), { ...ONE_SECOND, durationMs: 600_000 });

        expect(lines.join('').match(/-?\d+ -?\d+/g).length).toBeLessThanOrEqual(600);
    });
});

it('buildVolumePath draws -30 dBFS at half the height', () => {
    const source = createTakeSource(createGradedFrames(holdPitch(69, 200)));

    expect(buildVolumePath(source, { startMs: 500, durationMs: 1000, width: 4 }, 40)).toBe('M0 200 20 200 40 200V400H0Z');
});

it('buildHighlightPath clips the segments to the slice', () => {
    const segments = [
        { startMs: -500, endMs: 100 },
        { startMs: 900, endMs: 1500 },
        { startMs: 2000, endMs: 3000 },
    ];

    expect(buildHighlightPath(segments, ONE_SECOND)).toBe('M0 0H10V1H0ZM90 0H100V1H90Z');
});
