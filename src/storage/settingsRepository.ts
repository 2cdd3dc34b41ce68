import type { KeyValueStorage } from '../services/keyValueStorage';
import { createTaskQueue } from '../services/taskQueue';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { settingsSchema } from './settingsSchema';
import { parseJsonObject, pickValidFields } from './storedJson';

export const SETTINGS_KEY = 'settings:v1';

export interface SettingsRepository {
    /** A missing or invalid value falls back to its default, and the others stay. */
    loadSettings(): Promise<Settings>;
    /** Rejects when the write fails; the next call then writes these changes too. */
    saveSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsRepository(keyValueStorage: KeyValueStorage): SettingsRepository {
    const enqueueTask = createTaskQueue();
    let unsavedChanges: Partial<Settings> = {};

    async function readStoredFields(): Promise<Record<string, unknown>> {
        return parseJsonObject(await keyValueStorage.getItem(SETTINGS_KEY));
    }

    return {
        loadSettings: () =>
            enqueueTask(async () => ({ ...DEFAULT_SETTINGS, ...pickValidFields(settingsSchema, await readStoredFields()) })),
        // Merging into the stored fields keeps them when the app runs on defaults after a failed load.
        saveSettings: (changes) =>
            enqueueTask(async () => {
                unsavedChanges = { ...unsavedChanges, ...changes };
                await keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...(await readStoredFields()), ...unsavedChanges }));
                unsavedChanges = {};
            }),
    };
}
