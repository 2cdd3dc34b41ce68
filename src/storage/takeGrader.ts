import { gradeFrames } from '../analysis/gradedFrames';
import { computePurePct, sumGradeTotals } from '../analysis/gradeTotals';
import { computeNoteBins, type NoteBin } from '../analysis/histogram';
import { createTuning, isSameTuning } from '../music/tuning';
import type { FileDirectory } from '../services/fileStorage';
import { yieldToEventLoop } from '../services/scheduling';
import { ignoreWriteFailure } from './fileAccess';
import type { FrameLoader } from './frameLoader';
import { readSummary, type TakeSummary, writeSummary } from './summaryFile';
import { getTakeTuningSettings, type Take } from './take';
import { getFramesPath } from './takePaths';

/** Up to this many frames (2 minutes), loading, grading and binning fit in one step on Hermes. */
const SINGLE_STEP_FRAME_COUNT = 10_000;

export type TakeGrades = Pick<Take, 'purePct' | 'gradeTotals'>;

/** Grades against `getTakeTuningSettings(take)`. Reads the frames only if the summary is missing, invalid or stale. */
export interface TakeGrader {
    loadNoteBins(take: Take): Promise<NoteBin[]>;
    loadGrades(take: Take): Promise<TakeGrades>;
}

function isSummaryCurrent(summary: TakeSummary, take: Take): boolean {
    return summary.durationMs === take.durationMs && isSameTuning(summary.tuning, getTakeTuningSettings(take));
}

export function createTakeGrader(documents: FileDirectory, loadFrames: FrameLoader): TakeGrader {
    const summariesByTakeId = new Map<string, TakeSummary>();

    async function rebuildSummary(take: Take): Promise<TakeSummary> {
        const frames = await loadFrames(take);
        const needsSteps = frames.freqHz.length > SINGLE_STEP_FRAME_COUNT;
        if (needsSteps) await yieldToEventLoop();
        const gradedFrames = gradeFrames(frames, createTuning(getTakeTuningSettings(take)));
        if (needsSteps) await yieldToEventLoop();
        const summary = {
            durationMs: take.durationMs,
            tuning: gradedFrames.tuning.settings,
            noteBins: computeNoteBins(gradedFrames),
        };

        // A take that was deleted between the steps has no sidecar, and must get no new file.
        const hasSidecar = documents.getFileSize(getFramesPath(take.id)) !== null;
        if (hasSidecar) ignoreWriteFailure(() => writeSummary(documents, take.id, summary));
        return summary;
    }

    async function loadNoteBins(take: Take): Promise<NoteBin[]> {
        const storedSummary = summariesByTakeId.get(take.id) ?? readSummary(documents, take.id);
        const summary =
            storedSummary !== null && isSummaryCurrent(storedSummary, take) ? storedSummary : await rebuildSummary(take);
        summariesByTakeId.set(take.id, summary);
        return summary.noteBins;
    }

    async function loadGrades(take: Take): Promise<TakeGrades> {
        const gradeTotals = sumGradeTotals(await loadNoteBins(take));
        return { purePct: computePurePct(gradeTotals), gradeTotals };
    }

    return { loadNoteBins, loadGrades };
}
