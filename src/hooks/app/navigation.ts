import { type Href, router } from 'expo-router';
import type { NoteFilter } from '../../analysis/noteFilter';
import type { StopReason } from '../../audio/takeRecorder';

/** The route parameters of Analysis. */
export type AnalysisParams = {
    id: string;
    /** At most one of `pitchClass` and `noteIndex` is set; it selects the highlighted note. */
    pitchClass?: string;
    noteIndex?: string;
    stopReason?: StopReason;
};

export function createAnalysisHref(takeId: string, params?: NoteFilter | { stopReason: StopReason }): Href {
    return { pathname: '/take/[id]', params: { id: takeId, ...params } };
}

// `navigate`, unlike `push`, opens one screen on a double tap.
export function openAnalysis(takeId: string, noteFilter?: NoteFilter): void {
    router.navigate(createAnalysisHref(takeId, noteFilter));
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
