import type { KeyValueStorage } from '../services/keyValueStorage';
import type { Take } from './take';

export const TAKE_COUNTER_KEY = 'take-counter:v1';

const COUNTER_PATTERN = /^\d{1,9}$/;
const DEFAULT_NAME_PATTERN = /^Take (\d{1,9})$/;

function findHighestTakeNumber(takes: readonly Take[]): number {
    return takes.reduce((highest, { name }) => Math.max(highest, Number(DEFAULT_NAME_PATTERN.exec(name)?.[1] ?? 0)), 0);
}

/** Increments the counter and returns "Take N". A missing or invalid counter resumes after `takes`. Calls must not overlap. */
export async function reserveTakeName(keyValueStorage: KeyValueStorage, takes: readonly Take[]): Promise<string> {
    const counterText = (await keyValueStorage.getItem(TAKE_COUNTER_KEY)) ?? '';
    const takeNumber = (COUNTER_PATTERN.test(counterText) ? Number(counterText) : findHighestTakeNumber(takes)) + 1;
    await keyValueStorage.setItem(TAKE_COUNTER_KEY, String(takeNumber));
    return `Take ${takeNumber}`;
}
