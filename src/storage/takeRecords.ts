import { z } from 'zod';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { settingsSchema, tuningSettingsSchema } from './settingsSchema';
import { parseJsonObject, pickValidFields } from './storedJson';
import { type Take, TAKE_STATUSES } from './take';

const KEY_PREFIX = 'take:v1:';
const ANY_VERSION_KEY_PATTERN = /^take:v\d+:/;

const takeSchema = z.object({
    id: z.string(),
    name: z.string().min(1),
    createdAt: z.iso.datetime(),
    durationMs: z.number().nonnegative(),
    audioUri: z.string(),
    sampleRate: z.number(),
    settingsSnapshot: settingsSchema,
    tuningOverride: tuningSettingsSchema.nullable(),
    purePct: z.number(),
    gradeTotals: z.object({ flatMs: z.number(), pureMs: z.number(), sharpMs: z.number() }),
    status: z.enum(TAKE_STATUSES),
    isRecovered: z.boolean(),
}) satisfies z.ZodType<Take>;

/** With the snapshot, these are the fields that recovery cannot derive from the audio. */
const underivableFieldsSchema = takeSchema.pick({ name: true, createdAt: true, tuningOverride: true });

export function getTakeKey(takeId: string): string {
    return KEY_PREFIX + takeId;
}

function parseTakeRecord(takeId: string, text: string | null, createFallbackTake: (takeId: string) => Take): Take {
    const fields = parseJsonObject(text);
    const { data: take } = takeSchema.safeParse(fields);
    if (take?.id === takeId) return take;

    const fallbackTake = createFallbackTake(takeId);
    return {
        ...fallbackTake,
        ...pickValidFields(underivableFieldsSchema, fields),
        settingsSnapshot: { ...fallbackTake.settingsSnapshot, ...pickValidFields(settingsSchema, Object(fields.settingsSnapshot)) },
    };
}

/** Returns one take for each record. An invalid record yields `createFallbackTake`, with the record's valid fields kept. */
export async function readTakeRecords(
    keyValueStorage: KeyValueStorage,
    createFallbackTake: (takeId: string) => Take
): Promise<Take[]> {
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const entries = await keyValueStorage.multiGet(keys);
    return entries.map(([key, text]) => parseTakeRecord(key.slice(KEY_PREFIX.length), text, createFallbackTake));
}

/** Includes the takes whose records are in a later format version, which `readTakeRecords` skips. */
export async function readTakeRecordIds(keyValueStorage: KeyValueStorage): Promise<Set<string>> {
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => ANY_VERSION_KEY_PATTERN.test(key));
    return new Set(keys.map((key) => key.replace(ANY_VERSION_KEY_PATTERN, '')));
}

export function writeTakeRecord(keyValueStorage: KeyValueStorage, take: Take): Promise<void> {
    return keyValueStorage.setItem(getTakeKey(take.id), JSON.stringify(take));
}

export function deleteTakeRecord(keyValueStorage: KeyValueStorage, takeId: string): Promise<void> {
    return keyValueStorage.removeItem(getTakeKey(takeId));
}
