import type { DetectorOptions } from '../dsp/detector/pitchDetector';
import { INSTRUMENTS } from '../music/instruments';
import { DEFAULT_TUNING_SETTINGS, type TuningSettings } from '../music/tuning';

export const THEME_IDS = ['T1', 'T2', 'T3', 'T4', 'T5'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const SENSITIVITIES = ['LOW', 'NORMAL', 'HIGH'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const GATE_DB_BY_SENSITIVITY: Record<Sensitivity, number> = { LOW: -40, NORMAL: -50, HIGH: -60 };

export interface Settings extends TuningSettings {
    defaultZoomSec: number;
    /** Silence that ends a recording; null is off. */
    timeoutSec: number | null;
    showVolume: boolean;
    theme: ThemeId;
    sensitivity: Sensitivity;
}

export interface NumberRange {
    minimum: number;
    maximum: number;
    step: number;
}

export const SETTING_RANGES = {
    aRefHz: { minimum: 400, maximum: 480, step: 0.1 },
    pureToleranceCents: { minimum: 1, maximum: 20, step: 1 },
    defaultZoomSec: { minimum: 2, maximum: 30, step: 1 },
    timeoutSec: { minimum: 1, maximum: 60, step: 1 },
} satisfies Record<string, NumberRange>;

export const DEFAULT_TIMEOUT_SEC = 5;

export const DEFAULT_SETTINGS: Settings = {
    ...DEFAULT_TUNING_SETTINGS,
    defaultZoomSec: 6,
    timeoutSec: DEFAULT_TIMEOUT_SEC,
    showVolume: true,
    theme: 'T1',
    sensitivity: 'NORMAL',
};

export function getDetectorOptions({ sensitivity, instrument }: Settings): DetectorOptions {
    return { gateDb: GATE_DB_BY_SENSITIVITY[sensitivity], maximumFrequencyHz: INSTRUMENTS[instrument].maximumFrequencyHz };
}
