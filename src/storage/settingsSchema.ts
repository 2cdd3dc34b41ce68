import { z } from 'zod';
import { INSTRUMENT_IDS } from '../music/instruments';
import { SEMITONES_PER_OCTAVE } from '../music/pitch';
import { SCALE_IDS } from '../music/scales';
import { TEMPERAMENT_IDS } from '../music/temperaments';
import type { TuningSettings } from '../music/tuning';
import { type NumberRange, SENSITIVITIES, SETTING_RANGES, type Settings, THEME_IDS } from './settings';

function createRangeSchema({ minimum, maximum }: NumberRange): z.ZodNumber {
    return z.number().min(minimum).max(maximum);
}

export const tuningSettingsSchema = z.object({
    temperament: z.enum(TEMPERAMENT_IDS),
    tonic: z.int().nonnegative().lt(SEMITONES_PER_OCTAVE),
    scale: z.enum(SCALE_IDS),
    aRefHz: createRangeSchema(SETTING_RANGES.aRefHz),
    pureToleranceCents: createRangeSchema(SETTING_RANGES.pureToleranceCents),
    instrument: z.enum(INSTRUMENT_IDS),
    allowVibrato: z.boolean(),
    keepAAtReference: z.boolean(),
}) satisfies z.ZodType<TuningSettings>;

export const settingsSchema = tuningSettingsSchema.extend({
    defaultZoomSec: createRangeSchema(SETTING_RANGES.defaultZoomSec),
    timeoutSec: createRangeSchema(SETTING_RANGES.timeoutSec).nullable(),
    showVolume: z.boolean(),
    theme: z.enum(THEME_IDS),
    sensitivity: z.enum(SENSITIVITIES),
}) satisfies z.ZodType<Settings>;
