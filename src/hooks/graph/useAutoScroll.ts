import { useEffect, useMemo, useState } from 'react';

const RESUME_DELAY_MS = 3000;

export interface AutoScroll {
    isPaused: boolean;
    pause: () => void;
    /** Starts the delay again; does nothing unless paused. */
    resumeAfterDelay: () => void;
    resume: () => void;
}

/** A graph follows the audio, except during a drag and for 3 s after the last touch. The functions are stable. */
export function useAutoScroll(): AutoScroll {
    const [pauseState, setPauseState] = useState<{ isTouching: boolean } | null>(null);

    useEffect(() => {
        if (pauseState === null || pauseState.isTouching) return;
        const timeout = setTimeout(() => setPauseState(null), RESUME_DELAY_MS);
        return () => clearTimeout(timeout);
    }, [pauseState]);

    const actions = useMemo(
        () => ({
            pause: () => setPauseState({ isTouching: true }),
            resumeAfterDelay: () => setPauseState((state) => state && { isTouching: false }),
            resume: () => setPauseState(null),
        }),
        []
    );
    return { isPaused: pauseState !== null, ...actions };
}
