import { isDeepStrictEqual } from 'node:util';

export interface CheckResult {
    description: string;
    hasPassed: boolean;
}

export function checkEqual(subject: string, actual: unknown, expected: unknown): CheckResult {
    const hasPassed = isDeepStrictEqual(actual, expected);
    const mismatch = hasPassed ? '' : `, expected ${JSON.stringify(expected)}`;
    return { description: `${subject}: ${JSON.stringify(actual)}${mismatch}`, hasPassed };
}
