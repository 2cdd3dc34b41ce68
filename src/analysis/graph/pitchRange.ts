import { UNVOICED_HZ } from '../../dsp/frames';
import { A4_NOTE_INDEX, convertHzToPitch } from '../../music/pitch';
import { findReadableIndex, type FrameReader } from '../frameSource';

export interface PitchRange {
    lowPitch: number;
    highPitch: number;
}

/** Chooses the vertical range for the time in view. It returns `current` itself when that still serves. */
export type PitchRangeFitter = (reader: FrameReader, startMs: number, endMs: number, current: PitchRange) => PitchRange;

const LIVE_RADIUS_SEMITONES = 3;
const TAKE_RADIUS_SEMITONES = 2;
const MARGIN_SEMITONES = 0.8;

/** On a wide range, the margin grows so that it keeps its height on screen. */
const MARGIN_FRACTION = 0.1;

/** Labels and floating controls sit above the highest note. */
const TOP_MARGIN_RATIO = 2;

/** An edge moves only when it is off by this fraction of the range, so that the graph does not shake with every note. */
const WIDENING_THRESHOLD = 0.06;
const NARROWING_THRESHOLD = 0.25;

/** Two frames this far apart must agree, so that a short detector error does not widen the range. */
const SAMPLING_STRIDE = 4;
const AGREEMENT_RATIO = 1.04;

export const DEFAULT_PITCH_RANGE: PitchRange = {
    lowPitch: A4_NOTE_INDEX - LIVE_RADIUS_SEMITONES,
    highPitch: A4_NOTE_INDEX + LIVE_RADIUS_SEMITONES,
};

/** Returns the lowest, highest and latest sustained pitch between two times, or null without one. */
function findPitchExtent(reader: FrameReader, startMs: number, endMs: number): (PitchRange & { latestPitch: number }) | null {
    const startIndex = findReadableIndex(reader, startMs);
    const { freqHz } = reader.readFrames(startIndex, findReadableIndex(reader, endMs));
    const frameCount = freqHz.length;
    let lowestHz = Infinity;
    let highestHz = 0;
    let latestHz = UNVOICED_HZ;
    let previousHz = UNVOICED_HZ;
    // Sampling on absolute indexes reads the same frames while the window scrolls.
    for (let index = SAMPLING_STRIDE - (startIndex % SAMPLING_STRIDE); index < frameCount; index += SAMPLING_STRIDE) {
        const frequencyHz = freqHz[index];
        if (frequencyHz < previousHz * AGREEMENT_RATIO && previousHz < frequencyHz * AGREEMENT_RATIO) {
            if (frequencyHz < lowestHz) lowestHz = frequencyHz;
            if (frequencyHz > highestHz) highestHz = frequencyHz;
            latestHz = frequencyHz;
        }
        previousHz = frequencyHz;
    }
    if (latestHz === UNVOICED_HZ) return null;
    return {
        lowPitch: convertHzToPitch(lowestHz),
        highPitch: convertHzToPitch(highestHz),
        latestPitch: convertHzToPitch(latestHz),
    };
}

function fitAroundPitch(extent: PitchRange, centerPitch: number, radius: number, current: PitchRange): PitchRange {
    const margin = Math.max(MARGIN_SEMITONES, (extent.highPitch - extent.lowPitch) * MARGIN_FRACTION);
    const lowPitch = Math.min(centerPitch - radius, extent.lowPitch - margin);
    const highPitch = Math.max(centerPitch + radius, extent.highPitch + margin * TOP_MARGIN_RATIO);
    const edgeGrowths = [current.lowPitch - lowPitch, highPitch - current.highPitch].map(
        (growth) => growth / (highPitch - lowPitch)
    );
    const isCurrentValid = edgeGrowths.every((growth) => growth < WIDENING_THRESHOLD && -growth < NARROWING_THRESHOLD);
    return isCurrentValid ? current : { lowPitch, highPitch };
}

/** The latest pitch ±3 semitones, wider while a leap is in view. */
export const fitLiveRange: PitchRangeFitter = (reader, startMs, endMs, current) => {
    const extent = findPitchExtent(reader, startMs, endMs);
    return extent ? fitAroundPitch(extent, extent.latestPitch, LIVE_RADIUS_SEMITONES, current) : current;
};

export const fitTakeRange: PitchRangeFitter = (reader, startMs, endMs, current) => {
    const extent = findPitchExtent(reader, startMs, endMs);
    return extent ? fitAroundPitch(extent, (extent.lowPitch + extent.highPitch) / 2, TAKE_RADIUS_SEMITONES, current) : current;
};
