import { findTarget, type Tuning } from '../music/tuning';

/** 197 ms: one cycle of a typical 5 Hz vibrato. */
export const VIBRATO_WINDOW_FRAMES = 17;

/** A wide vibrato on an out-of-tune note crosses into the next note's range by up to this much, and is still one note. */
const NOTE_MARGIN_SEMITONES = 0.25;

function findNoteEndIndex(pitch: Float32Array, startIndex: number, tuning: Tuning): number {
    const target = findTarget(pitch[startIndex], tuning);
    const lowerBound = target.lowerBound - NOTE_MARGIN_SEMITONES;
    const upperBound = target.upperBound + NOTE_MARGIN_SEMITONES;
    const frameCount = pitch.length;
    for (let index = startIndex + 1; index < frameCount; index++) {
        const framePitch = pitch[index];
        if (framePitch === 0 || framePitch < lowerBound || framePitch > upperBound) return index;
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
