import { z } from 'zod';

export const SOURCE_IDS = ['scale', 'tone', 'silence', 'microphone', 'file', 'first-run', 'denied', 'no-device', 'busy'] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const SAMPLE_SET_IDS = ['basic', 'edge', 'long', 'month', 'damaged'] as const;
export type SampleSetId = (typeof SAMPLE_SET_IDS)[number];

export const BYTES_PER_MEGABYTE = 1_000_000;

function createChoiceSchema<Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice, string> {
    return z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.enum(choices, `one of ${choices.join(', ')}`));
}

function createNumberSchema(minimum: number, maximum: number): z.ZodType<number, string> {
    const expectation = `a number from ${minimum} to ${maximum}`;
    return z
        .string()
        .trim()
        .min(1, expectation)
        .transform((text) => Number(text.replace(',', '.')))
        .pipe(z.number(expectation).min(minimum, expectation).max(maximum, expectation));
}

const devOptionsSchema = z.object({
    source: createChoiceSchema(SOURCE_IDS).default('scale'),
    frequencyHz: createNumberSchema(20, 20_000).default(440),
    freeMegabytes: createNumberSchema(0, 1_000_000).optional(),
    panel: createChoiceSchema(['visible', 'hidden']).default('visible'),
    samples: z
        .string()
        .transform((text) => text.split(','))
        .pipe(z.array(createChoiceSchema(SAMPLE_SET_IDS)))
        .default([]),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

export function hasDevParameters(parameters: URLSearchParams): boolean {
    return Object.keys(devOptionsSchema.shape).some((name) => parameters.has(name));
}

/** Throws an error that names the first invalid parameter. Other names are ignored, since they belong to the app's routes. */
export function parseDevOptions(parameters: URLSearchParams): DevOptions {
    const result = devOptionsSchema.safeParse(Object.fromEntries(parameters));
    if (result.success) {
        return result.data;
    }
    const [issue] = result.error.issues;
    const name = String(issue.path[0]);
    throw new Error(`${name} must be ${issue.message}; received "${parameters.get(name)}"`);
}
