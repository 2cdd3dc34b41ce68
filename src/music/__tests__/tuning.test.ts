import { gradeCents } from '../grades';
import { convertPitchToHz } from '../pitch';
import { createTuning, findTarget } from '../tuning';

function getTargetHz(pitch, settings) {
    return convertPitchToHz(findTarget(pitch, createTuning(settings)).pitch);
}

it('puts A4 at aRefHz in equal temperament', () => {
    expect(getTargetHz(69, { aRefHz: 442 })).toBeCloseTo(442, 6);
});

it('keeps the tonic at its equal-tempered pitch', () => {
    expect(getTargetHz(62, { temperament: 'MEANTONE_QC', tonic: 2 })).toBeCloseTo(293.665, 3);
});

it('moves A to 436.0 Hz in just intonation on C', () => {
    expect(getTargetHz(69, { temperament: 'JUST' })).toBeCloseTo(436.0, 1);
});

it('shifts the whole temperament when keepAAtReference is set', () => {
    const settings = { temperament: 'JUST', keepAAtReference: true };

    expect([getTargetHz(60, settings), getTargetHz(69, settings)]).toEqual([expect.closeTo(264, 6), expect.closeTo(440, 6)]);
});

it('names 415 Hz A4 when aRefHz is 415', () => {
    expect(findTarget(67.99, createTuning({ aRefHz: 415 })).noteIndex).toBe(69);
});

it('gives a tie to the lower note', () => {
    expect(findTarget(62, createTuning({ scale: 'MAJ_TRIAD' })).noteIndex).toBe(60);
});

it('measures nearness against the tempered pitches', () => {
    // In meantone on C, G is 3 cents low and G♯ 27 cents low, so they meet at 67.35.
    expect(findTarget(67.4, createTuning({ temperament: 'MEANTONE_QC' })).noteIndex).toBe(68);
});

it.each([
    ['MAJOR', [62, 64, 66, 67, 69, 71, 73]],
    ['MINOR', [62, 64, 65, 67, 69, 70, 72]],
    ['MAJ_TRIAD', [62, 66, 69]],
    ['MIN_TRIAD', [62, 65, 69]],
])('targets only the notes of %s on D', (scale, expectedNotes) => {
    const notes = createTuning({ scale, tonic: 2 }).targets.map((target) => target.noteIndex);

    expect(notes.filter((noteIndex) => noteIndex >= 62 && noteIndex < 74)).toEqual(expectedNotes);
});

it.each([
    [-5.01, 'FLAT'],
    [-5, 'PURE'],
    [5, 'PURE'],
    [5.01, 'SHARP'],
])('grades %d cents as %s at a tolerance of 5', (cents, expectedGrade) => {
    expect(gradeCents(cents, 5)).toBe(expectedGrade);
});
