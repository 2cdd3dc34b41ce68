import { INSTRUMENTS } from '../../music/instruments';
import { formatKeyName } from '../../music/noteNames';
import { SCALES } from '../../music/scales';
import { TEMPERAMENTS } from '../../music/temperaments';
import type { TuningSettings } from '../../music/tuning';

export type TuningField = 'temperament' | 'tonic' | 'scale' | 'aRefHz';

export const TUNING_FIELD_NAMES: Record<TuningField, string> = {
    temperament: 'Temperament',
    tonic: 'Key',
    scale: 'Scale',
    aRefHz: 'A reference',
};

export function formatHz(frequencyHz: number): string {
    return `${frequencyHz.toFixed(1)} Hz`;
}

/** Values that stand next to their field's name. */
export function getTuningValues(settings: TuningSettings): Record<TuningField, string> {
    return {
        temperament: TEMPERAMENTS[settings.temperament].shortLabel,
        tonic: formatKeyName(settings),
        scale: SCALES[settings.scale].label,
        aRefHz: formatHz(settings.aRefHz),
    };
}

/** Values that are clear on their own. */
export function getTuningLabels(settings: TuningSettings): Record<TuningField, string> {
    const values = getTuningValues(settings);
    return { ...values, tonic: `Key ${values.tonic}`, aRefHz: `A ${settings.aRefHz.toFixed(1)}` };
}

/** Returns "Just · Key C · Major · A 440.0", after the instrument if one is chosen. */
export function describeTuning(settings: TuningSettings): string {
    const labels = Object.values(getTuningLabels(settings));
    if (settings.instrument !== 'CONCERT') labels.unshift(INSTRUMENTS[settings.instrument].label);
    return labels.join(' · ');
}
