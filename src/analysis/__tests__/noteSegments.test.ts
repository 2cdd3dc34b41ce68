import { createGradedFrames, holdPitch, REST } from '../../../test/frames';
import { filterNoteSegments, findNoteSegments } from '../noteSegments';

function findSegments(...notes) {
    return findNoteSegments(createGradedFrames(notes.flat()));
}

it('gives each note its mean cents', () => {
    expect(findSegments(holdPitch(69.1, 10), holdPitch(69.3, 10), holdPitch(70.9, 20))).toMatchObject([
        { noteIndex: 69, meanCents: expect.closeTo(20, 2) },
        { noteIndex: 71, meanCents: expect.closeTo(-10, 2) },
    ]);
});

it('ends a segment at a rest', () => {
    expect(findSegments(holdPitch(69, 20), holdPitch(REST, 4), holdPitch(69, 20))).toHaveLength(2);
});

it('continues a segment across a 35 ms dropout', () => {
    expect(findSegments(holdPitch(69, 20), holdPitch(REST, 3), holdPitch(69, 20))).toHaveLength(1);
});

describe('filterNoteSegments', () => {
    const segments = findSegments(holdPitch(57, 20), holdPitch(69, 2), holdPitch(70, 2), holdPitch(71, 20), holdPitch(69, 20));

    it('matches a pitch class in every octave', () => {
        expect(filterNoteSegments(segments, { pitchClass: 9 })).toEqual([segments[0], segments[4]]);
    });

    it('skips a passing touch of a note that is also sustained', () => {
        expect(filterNoteSegments(segments, { noteIndex: 69 })).toEqual([segments[4]]);
    });

    it('keeps the passing touch of a note that is never sustained', () => {
        expect(filterNoteSegments(segments, { noteIndex: 70 })).toEqual([segments[2]]);
    });
});
