import { useEffect, useState } from 'react';
import { createLiveSource } from '../../analysis/frameSource';
import { type GradeTotals, sumGradeTotals } from '../../analysis/gradeTotals';
import { computeNoteBins } from '../../analysis/histogram';
import type { Tuning } from '../../music/tuning';
import { useRuntime } from '../app/useRuntime';

/** About one second. */
const TOTALS_INTERVAL_FRAMES = 86;

/** Returns the graded time since `startFrameIndex`. Each update grades only the new frames. */
export function useRecordingTotals(startFrameIndex: number, tuning: Tuning): GradeTotals {
    const { capture } = useRuntime();
    const [totals, setTotals] = useState(sumGradeTotals([]));

    useEffect(() => {
        const source = createLiveSource(capture.history, tuning, startFrameIndex);
        let gradedEndIndex = startFrameIndex;
        let runningTotals = sumGradeTotals([]);
        return capture.onChunk(() => {
            const endIndex = source.getEndIndex();
            if (endIndex - gradedEndIndex < TOTALS_INTERVAL_FRAMES) return;
            runningTotals = sumGradeTotals([runningTotals, ...computeNoteBins(source.readGradedFrames(gradedEndIndex, endIndex))]);
            gradedEndIndex = endIndex;
            setTotals(runningTotals);
        });
    }, [capture, startFrameIndex, tuning]);
    return totals;
}
