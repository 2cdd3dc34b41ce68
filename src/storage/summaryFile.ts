import { z } from 'zod';
import type { NoteBin } from '../analysis/histogram';
import type { TuningSettings } from '../music/tuning';
import type { FileDirectory } from '../services/fileStorage';
import { getByteView, getTypedView } from './byteViews';
import { readFileBytes, runAndClose } from './fileAccess';
import { tuningSettingsSchema } from './settingsSchema';
import { parseJsonObject } from './storedJson';
import { getSummaryPath } from './takePaths';

// The file is one line of ASCII JSON, then the bins as 64-bit floats. Bins in JSON load three times as slowly on Hermes.

const LINE_FEED = 0x0a;
const MAXIMUM_HEADER_BYTES = 1024;
const VALUES_PER_BIN = 5;

/** `durationMs` and `tuning` identify the frames and the grading that `noteBins` describes. */
export interface TakeSummary {
    durationMs: number;
    tuning: TuningSettings;
    noteBins: NoteBin[];
}

const headerSchema = z.object({ durationMs: z.number(), tuning: tuningSettingsSchema, binCount: z.number(), checksum: z.number() });

function computeChecksum(values: Float64Array): number {
    return values.reduce((sum, value) => sum + value, 0);
}

function encodeBins(noteBins: NoteBin[]): Float64Array {
    return Float64Array.from(noteBins.flatMap((bin) => [bin.noteIndex, bin.flatMs, bin.pureMs, bin.sharpMs, bin.meanCents]));
}

function decodeBins(values: Float64Array): NoteBin[] {
    const noteBins: NoteBin[] = [];
    for (let index = 0; index < values.length; index += VALUES_PER_BIN) {
        noteBins.push({
            noteIndex: values[index],
            flatMs: values[index + 1],
            pureMs: values[index + 2],
            sharpMs: values[index + 3],
            meanCents: values[index + 4],
        });
    }
    return noteBins;
}

/** Returns null if the file is missing or invalid. */
export function readSummary(documents: FileDirectory, takeId: string): TakeSummary | null {
    const bytes = readFileBytes(documents, getSummaryPath(takeId));
    const headerLength = bytes.subarray(0, MAXIMUM_HEADER_BYTES).indexOf(LINE_FEED) + 1;
    const headerText: string = Reflect.apply(String.fromCharCode, null, bytes.subarray(0, headerLength));
    const { data: header } = headerSchema.safeParse(parseJsonObject(headerText));
    if (header === undefined) return null;

    const values = getTypedView<Float64Array>(bytes.subarray(headerLength), Float64Array);
    if (values.length !== header.binCount * VALUES_PER_BIN || computeChecksum(values) !== header.checksum) return null;
    return { durationMs: header.durationMs, tuning: header.tuning, noteBins: decodeBins(values) };
}

export function writeSummary(documents: FileDirectory, takeId: string, { durationMs, tuning, noteBins }: TakeSummary): void {
    const values = encodeBins(noteBins);
    const headerText = JSON.stringify({ durationMs, tuning, binCount: noteBins.length, checksum: computeChecksum(values) });
    const headerBytes = Uint8Array.from(`${headerText}\n`, (character) => character.charCodeAt(0));
    runAndClose(documents.createFile(getSummaryPath(takeId)), (file) => {
        file.writeBytes(0, headerBytes);
        file.writeBytes(headerBytes.length, getByteView(values));
    });
}
