import { type Href, router, type UnknownInputParams } from 'expo-router';
import type { NoteFilter } from '../../analysis/noteFilter';
import type { StopReason } from '../../audio/takeRecorder';

/** The route parameters of Analysis. */
export type AnalysisParams = {
    id: string;
    /** At most one of `pitchClass` and `noteIndex` is set; it selects the highlighted note. */
    pitchClass?: string;
    noteIndex?: string;
    /** Differs for each request, so that choosing the highlighted note again returns to it. */
    requestId?: string;
    stopReason?: StopReason;
};

/** Returns the parameters that replace any earlier highlight; null clears it. */
export function createHighlightParams(filter: NoteFilter | null): UnknownInputParams {
    return { pitchClass: undefined, noteIndex: undefined, ...filter, requestId: Date.now() };
}

export function createAnalysisHref(takeId: string, params?: UnknownInputParams): Href {
    return { pathname: '/take/[id]', params: { id: takeId, ...params } };
}

// `navigate`, unlike `push`, opens one screen on a double tap.
export function openAnalysis(takeId: string, noteFilter?: NoteFilter): void {
    router.navigate(createAnalysisHref(takeId, noteFilter && createHighlightParams(noteFilter)));
}

export function openHistogram(takeId: string): void {
    router.navigate({ pathname: '/take/[id]/histogram', params: { id: takeId } });
}

export function openRecord(): void {
    router.navigate('/record');
}

export function navigateBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}
