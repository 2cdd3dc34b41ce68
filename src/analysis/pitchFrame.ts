import { FRAME_INTERVAL_MS, getFrameIndex, getFrameTimeMs, UNVOICED_HZ } from '../dsp/frames';
import { type Grade, GRADES } from '../music/grades';
import type { GradedFrames } from './gradedFrames';

export interface VoicedFrame {
    tMs: number;
    freqHz: number;
    rmsDb: number;
    noteIndex: number;
    cents: number;
    grade: Grade;
}

interface UnvoicedFrame {
    tMs: number;
    freqHz: null;
    rmsDb: number;
    noteIndex: null;
    cents: null;
    grade: 'NONE';
}

/** One frame as an object, for display and export. Bulk work reads the typed arrays. */
export type PitchFrame = VoicedFrame | UnvoicedFrame;

export function getPitchFrame(frames: GradedFrames, index: number): PitchFrame {
    const tMs = Math.round(getFrameTimeMs(index));
    const freqHz = frames.freqHz[index];
    const rmsDb = frames.rmsDb[index];
    return freqHz === UNVOICED_HZ
        ? { tMs, freqHz: null, rmsDb, noteIndex: null, cents: null, grade: 'NONE' }
        : {
              tMs,
              freqHz,
              rmsDb,
              noteIndex: frames.noteIndex[index],
              cents: frames.cents[index],
              grade: GRADES[frames.gradeIndex[index]],
          };
}

/** Returns the voiced frame nearest to `timeMs`, or null if there is none within `toleranceMs`. */
export function findVoicedFrame(frames: GradedFrames, timeMs: number, toleranceMs: number): VoicedFrame | null {
    const centerIndex = getFrameIndex(timeMs);
    for (let distance = 0; distance * FRAME_INTERVAL_MS <= toleranceMs; distance++) {
        for (const index of [centerIndex - distance, centerIndex + distance]) {
            if (index < 0 || index >= frames.freqHz.length) continue;
            const frame = getPitchFrame(frames, index);
            if (frame.grade !== 'NONE') return frame;
        }
    }
    return null;
}
