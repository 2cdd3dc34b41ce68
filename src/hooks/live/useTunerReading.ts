import { useEffect, useState } from 'react';
import { createLiveSource } from '../../analysis/frameSource';
import { createReadingTracker } from '../../analysis/readingTracker';
import type { TunerReading } from '../../analysis/tunerReading';
import type { Tuning } from '../../music/tuning';
import { useRuntime } from '../app/useRuntime';
import { useCaptureStatus } from './useCapture';
import { useChunkSubscription } from './useChunkSubscription';

export function useTunerReading(tuning: Tuning): TunerReading | null {
    const { capture } = useRuntime();
    const subscribe = useChunkSubscription();
    const isRunning = useCaptureStatus() === 'RUNNING';
    const [reading, setReading] = useState<TunerReading | null>(null);

    useEffect(() => {
        const trackReading = createReadingTracker(createLiveSource(capture.history, tuning));
        let publishedReading: TunerReading | null | undefined;
        return subscribe(() => {
            const trackedReading = trackReading();
            // React may render once even for an equal state, which would break the tracker's rate limit.
            if (trackedReading !== publishedReading) setReading(trackedReading);
            publishedReading = trackedReading;
        });
    }, [capture, subscribe, tuning]);

    return isRunning ? reading : null;
}
