import { z } from 'zod';
import type { NoteBin } from '../analysis/histogram';
import type { TuningSettings } from '../music/tuning';
import type { FileDirectory } from '../services/fileStorage';
import { readFileBytes, runAndClose } from './fileAccess';
import { tuningSettingsSchema } from './settingsSchema';
import { parseJsonObject } from './storedJson';
import { getSummaryPath } from './takePaths';

/** Twice the size of a summary with every MIDI note. Bounds the argument list of `String.fromCharCode`. */
const MAXIMUM_SUMMARY_BYTES = 32_768;

/** `durationMs` and `tuning` identify the frames and the grading that `noteBins` describes. */
export interface TakeSummary {
    durationMs: number;
    tuning: TuningSettings;
    noteBins: NoteBin[];
}

const summarySchema = z.object({
    durationMs: z.number(),
    tuning: tuningSettingsSchema,
    noteBins: z.array(
        z.object({ noteIndex: z.number(), flatMs: z.number(), pureMs: z.number(), sharpMs: z.number(), meanCents: z.number() })
    ),
}) satisfies z.ZodType<TakeSummary>;

// A summary holds only numbers and identifiers, so its JSON is ASCII: one byte for each character.

/** Returns null if the file is missing or invalid. */
export function readSummary(documents: FileDirectory, takeId: string): TakeSummary | null {
    const bytes = readFileBytes(documents, getSummaryPath(takeId)).subarray(0, MAXIMUM_SUMMARY_BYTES);
    const text: string = Reflect.apply(String.fromCharCode, null, bytes);
    return summarySchema.safeParse(parseJsonObject(text)).data ?? null;
}

export function writeSummary(documents: FileDirectory, takeId: string, summary: TakeSummary): void {
    const bytes = Uint8Array.from(JSON.stringify(summary), (character) => character.charCodeAt(0));
    runAndClose(documents.createFile(getSummaryPath(takeId)), (file) => file.writeBytes(0, bytes));
}
