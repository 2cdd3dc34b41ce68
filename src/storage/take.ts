import type { GradeTotals } from '../analysis/gradeTotals';
import { convertSamplesToMs, SAMPLE_RATE_HZ } from '../dsp/frames';
import type { TuningSettings } from '../music/tuning';
import type { Settings } from './settings';
import { getAudioPath } from './takePaths';

export const TAKE_STATUSES = ['RECORDING', 'SAVED', 'CORRUPT'] as const;
export type TakeStatus = (typeof TAKE_STATUSES)[number];

export interface Take {
    id: string;
    name: string;
    /** ISO 8601, in UTC. */
    createdAt: string;
    durationMs: number;
    /** Relative to the document directory. */
    audioUri: string;
    sampleRate: number;
    /** The settings at the start of the recording. Never changes. */
    settingsSnapshot: Settings;
    /** The tuning chosen in Analysis, or null while the snapshot applies. */
    tuningOverride: TuningSettings | null;
    /** `purePct` and `gradeTotals` are graded against `getTakeTuningSettings`. */
    purePct: number;
    gradeTotals: GradeTotals;
    status: TakeStatus;
    /** True when recovery at launch, and not the recorder, saved the take. */
    isRecovered: boolean;
}

export function getTakeTuningSettings(take: Take): TuningSettings {
    return take.tuningOverride ?? take.settingsSnapshot;
}

export function computeTakeDurationMs(sampleCount: number): number {
    return Math.round(convertSamplesToMs(sampleCount));
}

/** Returns a take in `RECORDING`, dated now, with no duration and no grades yet. */
export function createUnfinishedTake(id: string, name: string, settingsSnapshot: Settings): Take {
    return {
        id,
        name,
        createdAt: new Date().toISOString(),
        durationMs: 0,
        audioUri: getAudioPath(id),
        sampleRate: SAMPLE_RATE_HZ,
        settingsSnapshot,
        tuningOverride: null,
        purePct: 0,
        gradeTotals: { flatMs: 0, pureMs: 0, sharpMs: 0 },
        status: 'RECORDING',
        isRecovered: false,
    };
}
