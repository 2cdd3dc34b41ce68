import { FRAME_INTERVAL_MS, getFrameTimeMs } from '../../dsp/frames';
import { PURE_INDEX } from '../../music/grades';
import { CENTS_PER_SEMITONE } from '../../music/pitch';
import { findReadableIndex, type FrameSource } from '../frameSource';
import type { PitchScale } from './tileGrid';
import { PATH_UNITS_PER_PX, type TimeSlice } from './timeSlice';

/** SVG path data in path units, with y = 0 at the scale's `highPitch`. */
export interface TracePaths {
    /** By grade index. */
    lines: string[];
    /** The area between the trace and its target, by grade index; empty for pure. */
    areas: string[];
    slurs: string;
    minimumY: number;
    maximumY: number;
}

/** Bounds the number of points by the width, whatever the duration. */
const MAXIMUM_POINTS_PER_PX = 3;

/** A larger step between two points is part of a slur. Vibrato moves about 0.13 semitones a frame. */
const SLUR_STEP_SEMITONES = 0.35;

/** Points that are further apart may have a rest between them, so no slur joins them. */
const MAXIMUM_SLUR_STRIDE = 4;

/** Returns null when the slice has no pitch inside the scale. */
export function buildTracePaths(source: FrameSource, slice: TimeSlice, scale: PitchScale): TracePaths | null {
    const { lowPitch, highPitch } = scale;
    const stride = Math.ceil(slice.durationMs / FRAME_INTERVAL_MS / (slice.width * MAXIMUM_POINTS_PER_PX));
    // Points beyond each edge continue the line into the neighbouring tiles.
    const overlapMs = 2 * stride * FRAME_INTERVAL_MS;
    const startIndex = findReadableIndex(source, slice.startMs - overlapMs);
    const endIndex = findReadableIndex(source, slice.startMs + slice.durationMs + overlapMs);
    const { pitch, gradedPitch, cents, noteIndex, gradeIndex } = source.readGradedFrames(startIndex, endIndex);

    const unitsPerMs = (slice.width * PATH_UNITS_PER_PX) / slice.durationMs;
    const firstX = (getFrameTimeMs(startIndex) - slice.startMs) * unitsPerMs;
    const unitsPerFrame = FRAME_INTERVAL_MS * unitsPerMs;
    const unitsPerSemitone = scale.pxPerSemitone * PATH_UNITS_PER_PX;
    const paths: TracePaths = { lines: ['', '', ''], areas: ['', '', ''], slurs: '', minimumY: Infinity, maximumY: -Infinity };

    const getX = (index: number): number => Math.round(firstX + index * unitsPerFrame);
    const getY = (framePitch: number): number => Math.round((highPitch - framePitch) * unitsPerSemitone);
    const isDrawn = (index: number): boolean => pitch[index] > 0 && pitch[index] >= lowPitch && pitch[index] <= highPitch;
    const isNoteContinued = (index: number): boolean =>
        noteIndex[index] === noteIndex[index - stride] && Math.abs(pitch[index] - pitch[index - stride]) <= SLUR_STEP_SEMITONES;

    function appendRun(firstIndex: number, lastIndex: number): void {
        const targetY = getY(gradedPitch[lastIndex] - cents[lastIndex] / CENTS_PER_SEMITONE);
        let minimumY = Math.min(paths.minimumY, targetY);
        let maximumY = Math.max(paths.maximumY, targetY);
        const coordinates: number[] = [];
        for (let index = firstIndex; index <= lastIndex; index += stride) {
            const y = getY(pitch[index]);
            if (y < minimumY) minimumY = y;
            if (y > maximumY) maximumY = y;
            coordinates.push(getX(index), y);
        }
        const points = coordinates.join(' ');
        const grade = gradeIndex[lastIndex];
        // "h1" gives a single point a length, so that its round caps draw a dot.
        paths.lines[grade] += `M${points}h1`;
        if (grade !== PURE_INDEX && lastIndex > firstIndex) paths.areas[grade] += `M${points}V${targetY}H${coordinates[0]}Z`;
        paths.minimumY = minimumY;
        paths.maximumY = maximumY;
    }

    // Sampling on absolute indexes gives neighbouring tiles the same points.
    for (let index = (stride - (startIndex % stride)) % stride; index < pitch.length; index += stride) {
        if (!isDrawn(index)) continue;

        const previousIndex = index - stride;
        const followsPoint = previousIndex >= 0 && isDrawn(previousIndex);
        const firstIndex = followsPoint && isNoteContinued(index) ? previousIndex : index;
        const isSlurred = followsPoint && firstIndex === index && stride <= MAXIMUM_SLUR_STRIDE;
        if (isSlurred) paths.slurs += `M${getX(previousIndex)} ${getY(pitch[previousIndex])} ${getX(index)} ${getY(pitch[index])}`;

        while (gradeIndex[index + stride] === gradeIndex[index] && isNoteContinued(index + stride)) index += stride;
        if (index > firstIndex || !isSlurred) appendRun(firstIndex, index);
    }
    return paths.minimumY === Infinity ? null : paths;
}
