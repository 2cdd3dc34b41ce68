import { findTarget, type Tuning } from '../music/tuning';

/** 197 ms: one cycle of a typical 5 Hz vibrato. */
export const VIBRATO_WINDOW_FRAMES = 17;

/** A wide vibrato on an out-of-tune note crosses into the next note's range, but only this far and for half a cycle. */
const MAXIMUM_CROSSING_SEMITONES = 0.25;
const MAXIMUM_CROSSING_FRAMES = 8;

function findNoteEndIndex(pitch: Float32Array, startIndex: number, tuning: Tuning): number {
    const { lowerBound, upperBound } = findTarget(pitch[startIndex], tuning);
    const frameCount = pitch.length;
    let lastInsideIndex = startIndex;
    for (let index = startIndex + 1; index < frameCount; index++) {
        const framePitch = pitch[index];
        if (framePitch === 0) return index;
        if (framePitch > lowerBound && framePitch <= upperBound) {
            lastInsideIndex = index;
            continue;
        }
        const crossingSemitones = Math.max(lowerBound - framePitch, framePitch - upperBound);
        if (crossingSemitones > MAXIMUM_CROSSING_SEMITONES || index - lastInsideIndex > MAXIMUM_CROSSING_FRAMES) {
            return lastInsideIndex + 1;
        }
    }
    return frameCount;
}

/** Writes a centred moving average. The frames near each end take the nearest complete window's mean. */
function averageNote(pitch: Float32Array, startIndex: number, endIndex: number, output: Float32Array): void {
    const windowLength = Math.min(VIBRATO_WINDOW_FRAMES, endIndex - startIndex);
    const halfLength = windowLength >> 1;
    let sum = 0;
    for (let index = startIndex; index < startIndex + windowLength; index++) sum += pitch[index];
    output.fill(sum / windowLength, startIndex, startIndex + windowLength);

    for (let index = startIndex + windowLength; index < endIndex; index++) {
        sum += pitch[index] - pitch[index - windowLength];
        output[index - halfLength] = sum / windowLength;
    }
    output.fill(sum / windowLength, endIndex - halfLength, endIndex);
}

/** Averages `pitch` within each note, and never across a rest (pitch 0) or a note change. */
export function averageVibrato(pitch: Float32Array, tuning: Tuning): Float32Array {
    const frameCount = pitch.length;
    const averagedPitch = new Float32Array(frameCount);
    let index = 0;
    while (index < frameCount) {
        if (pitch[index] === 0) {
            index++;
        } else {
            const endIndex = findNoteEndIndex(pitch, index, tuning);
            averageNote(pitch, index, endIndex, averagedPitch);
            index = endIndex;
        }
    }
    return averagedPitch;
}
