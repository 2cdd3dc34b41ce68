import type { z } from 'zod';

/** Returns an empty object unless `text` is a JSON object. */
export function parseJsonObject(text: string | null): Record<string, unknown> {
    try {
        const value = JSON.parse(text ?? '{}');
        return typeof value === 'object' && value !== null && !Array.isArray(value) ? value : {};
    } catch {
        return {};
    }
}

/** Validates each field separately, and omits the invalid ones. */
export function pickValidFields<Schema extends z.ZodObject>(
    schema: Schema,
    fields: Record<string, unknown>
): Partial<z.output<Schema>> {
    const validEntries = Object.entries(schema.shape).flatMap(([key, fieldSchema]) => {
        const result = fieldSchema.safeParse(fields[key]);
        return result.success ? [[key, result.data]] : [];
    });
    return Object.fromEntries(validEntries);
}
