import { UNVOICED_HZ } from '../../dsp/frames';
import { A4_NOTE_INDEX, convertHzToPitch } from '../../music/pitch';
import { findReadableIndex, type FrameReader } from '../frameSource';

export interface PitchRange {
    lowPitch: number;
    highPitch: number;
}

/** Chooses the vertical range for the time in view. It returns `current` itself when that still serves. */
export type PitchRangeFitter = (reader: FrameReader, startMs: number, endMs: number, current: PitchRange) => PitchRange;

const FOLLOW_SEMITONES = 3;
const MARGIN_SEMITONES = 0.8;
const MINIMUM_TAKE_SPAN_SEMITONES = 4;

/** On a wide range, the margin grows so that it still holds a label. */
const MARGIN_FRACTION = 0.1;

/** An edge moves only when it is off by this much, so that vibrato does not shake the graph. */
const HYSTERESIS_SEMITONES = 0.4;

/** Two frames this far apart must agree, so that a short detector error does not widen the range. */
const SAMPLING_STRIDE = 4;
const AGREEMENT_RATIO = 1.04;

export const DEFAULT_PITCH_RANGE: PitchRange = {
    lowPitch: A4_NOTE_INDEX - FOLLOW_SEMITONES,
    highPitch: A4_NOTE_INDEX + FOLLOW_SEMITONES,
};

/** Returns the lowest and highest sustained pitch between two times, or null without one. */
export function findPitchExtent(reader: FrameReader, startMs: number, endMs: number): PitchRange | null {
    const startIndex = findReadableIndex(reader, startMs);
    const { freqHz } = reader.readFrames(startIndex, findReadableIndex(reader, endMs));
    const frameCount = freqHz.length;
    let lowestHz = Infinity;
    let highestHz = 0;
    let previousHz = UNVOICED_HZ;
    // Sampling on absolute indexes reads the same frames while the window scrolls.
    for (let index = SAMPLING_STRIDE - (startIndex % SAMPLING_STRIDE); index < frameCount; index += SAMPLING_STRIDE) {
        const frequencyHz = freqHz[index];
        if (frequencyHz < previousHz * AGREEMENT_RATIO && previousHz < frequencyHz * AGREEMENT_RATIO) {
            if (frequencyHz < lowestHz) lowestHz = frequencyHz;
            if (frequencyHz > highestHz) highestHz = frequencyHz;
        }
        previousHz = frequencyHz;
    }
    return highestHz === 0 ? null : { lowPitch: convertHzToPitch(lowestHz), highPitch: convertHzToPitch(highestHz) };
}

function createFitter(minimumSpanSemitones: number): PitchRangeFitter {
    return (reader, startMs, endMs, current) => {
        const extent = findPitchExtent(reader, startMs, endMs);
        if (extent === null) return current;

        const extentSpan = extent.highPitch - extent.lowPitch;
        const margin = Math.max(MARGIN_SEMITONES, extentSpan * MARGIN_FRACTION, (minimumSpanSemitones - extentSpan) / 2);
        const fitted = { lowPitch: extent.lowPitch - margin, highPitch: extent.highPitch + margin };
        const largestShift = Math.max(Math.abs(fitted.lowPitch - current.lowPitch), Math.abs(fitted.highPitch - current.highPitch));
        return largestShift < HYSTERESIS_SEMITONES ? current : fitted;
    };
}

/** The recent pitch ±3 semitones, wider while a leap is in view. */
export const fitLiveRange: PitchRangeFitter = createFitter(2 * FOLLOW_SEMITONES);

export const fitTakeRange: PitchRangeFitter = createFitter(MINIMUM_TAKE_SPAN_SEMITONES);
