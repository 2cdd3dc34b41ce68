import { useEffect, useState } from 'react';
import { useRuntime } from '../app/useRuntime';
import { useSettings } from '../app/useSettings';

interface RecordingClock {
    elapsedSec: number;
    /** Null while the player is playing, and when the timeout is off. */
    silenceRemainingSec: number | null;
}

/** A shorter gap is a breath between two notes. */
const MINIMUM_SILENCE_MS = 400;

/** Returns whole seconds, so the caller renders once a second. The values stay when the recording stops. */
export function useRecordingClock(): RecordingClock {
    const { capture, recorder } = useRuntime();
    const timeoutMs = (useSettings().timeoutSec ?? 0) * 1000;
    const [elapsedSec, setElapsedSec] = useState(0);
    const [silenceRemainingSec, setSilenceRemainingSec] = useState<number | null>(null);

    useEffect(
        () =>
            capture.onChunk(() => {
                const progress = recorder.getProgress();
                if (progress === null) return;
                const { elapsedMs, silenceRemainingMs } = progress;
                const isSilent = silenceRemainingMs !== null && timeoutMs - silenceRemainingMs >= MINIMUM_SILENCE_MS;
                setElapsedSec(Math.floor(elapsedMs / 1000));
                setSilenceRemainingSec(isSilent ? Math.ceil(silenceRemainingMs / 1000) : null);
            }),
        [capture, recorder, timeoutMs]
    );
    return { elapsedSec, silenceRemainingSec };
}
