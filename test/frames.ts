import { gradeFrames } from '../src/analysis/gradedFrames';
import { FRAME_INTERVAL_MS } from '../src/dsp/frames';
import { createTuning, type TuningSettings } from '../src/music/tuning';

export const REST = 0;

/** `pitch` is a fractional MIDI note at A4 = 440 Hz, or `REST`. */
export function holdPitch(pitch: number, frameCount: number): number[] {
    return new Array(frameCount).fill(pitch);
}

export function addVibrato(pitches: number[], peakCents: number, rateHz = 5.5): number[] {
    return pitches.map(
        (pitch, index) => pitch + (peakCents / 100) * Math.sin((2 * Math.PI * rateHz * index * FRAME_INTERVAL_MS) / 1000)
    );
}

export function createMeasuredFrames(pitches: number[]) {
    return {
        freqHz: Float32Array.from(pitches, (pitch) => (pitch === REST ? 0 : 440 * 2 ** ((pitch - 69) / 12))),
        rmsDb: Float32Array.from(pitches, (pitch) => (pitch === REST ? -90 : -30)),
    };
}

export function createGradedFrames(pitches: number[], settings: Partial<TuningSettings> = {}) {
    return gradeFrames(createMeasuredFrames(pitches), createTuning(settings));
}
