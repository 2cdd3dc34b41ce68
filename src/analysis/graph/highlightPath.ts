import type { NoteSegment } from '../noteSegments';
import type { TimeSlice } from './timeSlice';

/** Returns one rectangle, 1 high, over each of the ascending `segments`. It skips pixels that are already covered. */
export function buildHighlightPath(segments: readonly NoteSegment[], { startMs, durationMs, width }: TimeSlice): string {
    const pxPerMs = width / durationMs;
    let path = '';
    let coveredX = 0;
    for (const segment of segments) {
        const leftX = Math.max(coveredX, Math.floor((segment.startMs - startMs) * pxPerMs));
        const rightX = Math.min(width, Math.ceil((segment.endMs - startMs) * pxPerMs));
        if (rightX <= leftX) continue;
        path += `M${leftX} 0H${rightX}V1H${leftX}Z`;
        coveredX = rightX;
    }
    return path;
}
