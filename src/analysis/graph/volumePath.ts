import { getFrameIndex } from '../../dsp/frames';
import { clampValue } from '../clampValue';
import { findReadableIndex, type FrameReader } from '../frameSource';
import { PATH_UNITS_PER_PX, type TimeSlice } from './timeSlice';

const FLOOR_DB = -60;
const POINT_SPACING_PX = 2;

/** Returns the area under the level curve, in path units: `FLOOR_DB` is at the bottom, and full scale is `height` above it. */
export function buildVolumePath(reader: FrameReader, { startMs, durationMs, width }: TimeSlice, height: number): string {
    const startIndex = findReadableIndex(reader, startMs);
    const { rmsDb } = reader.readFrames(startIndex, reader.getEndIndex());
    const bottomY = height * PATH_UNITS_PER_PX;
    const coordinates: number[] = [];
    for (let x = 0; x <= width; x += POINT_SPACING_PX) {
        const index = getFrameIndex(startMs + (x / width) * durationMs) - startIndex;
        if (index >= rmsDb.length) break;
        if (index >= 0) coordinates.push(x * PATH_UNITS_PER_PX, Math.round(bottomY * clampValue(rmsDb[index] / FLOOR_DB, 0, 1)));
    }
    return coordinates.length === 0 ? '' : `M${coordinates.join(' ')}V${bottomY}H${coordinates[0]}Z`;
}
