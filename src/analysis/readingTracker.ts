import { FRAME_INTERVAL_MS } from '../dsp/frames';
import type { FrameSource } from './frameSource';
import { computeReading, READING_FRAME_COUNT, type TunerReading } from './tunerReading';

const MAXIMUM_UPDATES_PER_SECOND = 15;

/** Updates of the same note stay below the maximum, which leaves room to show a new note at once. */
const VALUE_UPDATES_PER_SECOND = 10;

/** Returns a function that gives the reading to show now. Its result changes at most 15 times in any second of audio. */
export function createReadingTracker(source: FrameSource): () => TunerReading | null {
    let shownReading: TunerReading | null = null;
    let updateTimesMs: number[] = [];

    return () => {
        const endIndex = source.getEndIndex();
        const startIndex = Math.max(source.getStartIndex(), endIndex - READING_FRAME_COUNT);
        const reading = computeReading(source.readGradedFrames(startIndex, endIndex), shownReading);
        if (reading === shownReading) return shownReading;

        const nowMs = endIndex * FRAME_INTERVAL_MS;
        updateTimesMs = updateTimesMs.filter((timeMs) => nowMs - timeMs < 1000);
        const sinceUpdateMs = nowMs - Math.max(...updateTimesMs);
        const isUpdateDue =
            reading?.target === shownReading?.target
                ? updateTimesMs.length < VALUE_UPDATES_PER_SECOND && sinceUpdateMs >= 1000 / VALUE_UPDATES_PER_SECOND
                : updateTimesMs.length < MAXIMUM_UPDATES_PER_SECOND;
        if (isUpdateDue) {
            shownReading = reading;
            updateTimesMs.push(nowMs);
        }
        return shownReading;
    };
}
