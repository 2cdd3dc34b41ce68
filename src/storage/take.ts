import type { GradeTotals } from '../analysis/gradeTotals';
import type { TuningSettings } from '../music/tuning';
import type { Settings } from './settings';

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
