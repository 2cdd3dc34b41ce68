import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { GradedFrames } from '../../analysis/gradedFrames';
import type { Take } from '../../storage/take';
import { useRuntime } from '../app/useRuntime';

export type RetuneStatus = 'IDLE' | 'RENDERING' | 'FAILED';

export interface Retune {
    status: RetuneStatus;
    /** From 0 to 100. A shared value, so that only the progress card renders with it. */
    progressPct: SharedValue<number>;
    /** Calls `onRendered` unless the render fails, is cancelled, or ends in the background. */
    startRender: (onRendered: (uri: string) => void) => void;
    /** Also clears a failure. */
    cancelRender: () => void;
}

/** Renders the retuned file. Leaving the screen or changing the tuning cancels the render. */
export function useRetune(take: Take, frames: GradedFrames): Retune {
    const { retuner } = useRuntime();
    const isFocused = useIsFocused();
    const [status, setStatus] = useState<RetuneStatus>('IDLE');
    const progressPct = useSharedValue(0);
    const abortController = useRef<AbortController | null>(null);

    useEffect(() => () => abortController.current?.abort(), [isFocused, frames]);

    async function startRender(onRendered: (uri: string) => void): Promise<void> {
        if (abortController.current !== null) return;
        abortController.current = new AbortController();
        const { signal } = abortController.current;
        progressPct.set(0);
        setStatus('RENDERING');
        try {
            const uri = await retuner.renderRetunedUri(take, frames, {
                signal,
                onProgress: (fraction) => progressPct.set(fraction * 100),
            });
            setStatus('IDLE');
            if (!signal.aborted && AppState.currentState !== 'background') onRendered(uri);
        } catch {
            setStatus(signal.aborted ? 'IDLE' : 'FAILED');
        } finally {
            abortController.current = null;
        }
    }

    function cancelRender(): void {
        abortController.current?.abort();
        setStatus('IDLE');
    }

    return { status, progressPct, startRender, cancelRender };
}
