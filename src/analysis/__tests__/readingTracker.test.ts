import { addVibrato, createMeasuredFrames, holdPitch, REST } from '../../../test/frames';
import { createFrameHistory } from '../../audio/frameHistory';
import { createTuning } from '../../music/tuning';
import { createLiveSource } from '../frameSource';
import { createReadingTracker } from '../readingTracker';

const FRAMES_PER_SECOND = 86;

/** Returns the reading after each frame. */
function trackReadings(...notes) {
    const history = createFrameHistory();
    const trackReading = createReadingTracker(createLiveSource(history, createTuning()));
    return notes.flat().map((pitch) => {
        history.append(createMeasuredFrames([pitch]));
        return trackReading();
    });
}

it('shows a new note at its third frame', () => {
    const readings = trackReadings(addVibrato(holdPitch(69, 200), 15), holdPitch(71, 3));

    expect(readings.slice(-2).map((reading) => reading.target.noteIndex)).toEqual([69, 71]);
});

it('ignores an octave error of two frames', () => {
    const readings = trackReadings(holdPitch(69, 20), holdPitch(81, 2), holdPitch(69, 20));

    expect(new Set(readings.slice(2).map((reading) => reading.target.noteIndex))).toEqual(new Set([69]));
});

it('clears the reading a third of a second after the note', () => {
    expect(trackReadings(holdPitch(69, 20), holdPitch(REST, 29)).at(-1)).toBeNull();
});

it('keeps one value while a steady tone jitters by 0.3 cents', () => {
    expect(new Set(trackReadings(addVibrato(holdPitch(69.1, 300), 0.3, 19)).slice(20)).size).toBe(1);
});

it('follows a slow drift', () => {
    const drift = Array.from({ length: 200 }, (_, index) => 69 + index / 1000);

    expect(trackReadings(drift, holdPitch(69.2, 30)).at(-1).cents).toBeCloseTo(20, 0);
});

it('changes at most 15 times a second during a fast trill', () => {
    const trill = Array.from({ length: FRAMES_PER_SECOND }, (_, index) => (index % 6 < 3 ? 69 : 71));

    expect(new Set(trackReadings(trill).slice(2)).size).toBe(15);
});
