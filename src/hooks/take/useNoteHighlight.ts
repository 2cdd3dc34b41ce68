import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { NoteFilter } from '../../analysis/noteFilter';
import { filterNoteSegments, type NoteSegment } from '../../analysis/noteSegments';
import { type AnalysisParams, createHighlightParams } from '../app/navigation';

export interface NoteHighlight {
    filter: NoteFilter;
    segments: NoteSegment[];
    currentIndex: number;
    /** Moves by `offset` segments, wrapping around. */
    stepSegment: (offset: number) => void;
    clearHighlight: () => void;
}

function parseNoteFilter(pitchClass: string = '', noteIndex: string = ''): NoteFilter | null {
    if (/^\d+$/.test(noteIndex)) return { noteIndex: Number(noteIndex) };
    return /^\d+$/.test(pitchClass) ? { pitchClass: Number(pitchClass) } : null;
}

/** Returns the note that the route's parameters select. `onSelectSegment` runs on each request and step, not on a re-grade. */
export function useNoteHighlight(
    allSegments: NoteSegment[],
    onSelectSegment: (segment: NoteSegment) => void
): NoteHighlight | null {
    const { pitchClass, noteIndex, requestId } = useLocalSearchParams<AnalysisParams>();
    const filter = useMemo(() => parseNoteFilter(pitchClass, noteIndex), [pitchClass, noteIndex]);
    const segments = useMemo(() => (filter === null ? [] : filterNoteSegments(allSegments, filter)), [allSegments, filter]);
    const [selection, setSelection] = useState({ requestId, index: 0 });
    if (selection.requestId !== requestId) setSelection({ requestId, index: 0 });
    const currentIndex = Math.min(selection.index, segments.length - 1);

    const selectCurrentSegment = useEffectEvent(() => {
        if (segments.length > 0) onSelectSegment(segments[currentIndex]);
    });
    useEffect(() => selectCurrentSegment(), [selection]);

    if (filter === null) return null;
    return {
        filter,
        segments,
        currentIndex,
        stepSegment: (offset) => setSelection({ requestId, index: (currentIndex + offset + segments.length) % segments.length }),
        clearHighlight: () => router.setParams(createHighlightParams(null)),
    };
}
