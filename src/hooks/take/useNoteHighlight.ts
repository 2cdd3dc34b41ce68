import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { NoteFilter } from '../../analysis/noteFilter';
import { filterNoteSegments, type NoteSegment } from '../../analysis/noteSegments';
import type { AnalysisParams } from '../app/navigation';

export interface NoteHighlight {
    filter: NoteFilter;
    segments: NoteSegment[];
    currentIndex: number;
    /** Moves by `offset` segments, wrapping around. */
    stepBy: (offset: number) => void;
    clear: () => void;
}

function parseNoteFilter(pitchClass: string = '', noteIndex: string = ''): NoteFilter | null {
    if (/^\d+$/.test(noteIndex)) return { noteIndex: Number(noteIndex) };
    return /^\d+$/.test(pitchClass) ? { pitchClass: Number(pitchClass) } : null;
}

/** Returns the note that the route's parameters select, and calls `onSegmentChange` with the segment to show. */
export function useNoteHighlight(
    allSegments: NoteSegment[],
    onSegmentChange: (segment: NoteSegment) => void
): NoteHighlight | null {
    const { pitchClass, noteIndex } = useLocalSearchParams<AnalysisParams>();
    const filter = useMemo(() => parseNoteFilter(pitchClass, noteIndex), [pitchClass, noteIndex]);
    const segments = useMemo(() => (filter === null ? [] : filterNoteSegments(allSegments, filter)), [allSegments, filter]);
    const [selection, setSelection] = useState({ segments, index: 0 });
    if (selection.segments !== segments) setSelection({ segments, index: 0 });

    const showSegment = useEffectEvent(onSegmentChange);
    useEffect(() => {
        if (selection.segments.length > 0) showSegment(selection.segments[selection.index]);
    }, [selection]);

    if (filter === null) return null;
    return {
        filter,
        segments,
        currentIndex: selection.index,
        stepBy: (offset) => setSelection({ segments, index: (selection.index + offset + segments.length) % segments.length }),
        clear: () => router.setParams({ pitchClass: undefined, noteIndex: undefined }),
    };
}
