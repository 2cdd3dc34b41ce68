/** In code points. */
export const MAXIMUM_NAME_LENGTH = 60;

/** White space, and the zero-width and direction marks that pasted text carries. */
const BLANK_PATTERN = /^[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/;

export type TakeNameResult = { name: string } | { errorMessage: string };

/** Counts the code points of `text` after trimming. */
export function countNameCharacters(text: string): number {
    return Array.from(text.trim()).length;
}

export function validateTakeName(text: string): TakeNameResult {
    if (BLANK_PATTERN.test(text)) return { errorMessage: 'Enter a name for this take.' };
    if (countNameCharacters(text) > MAXIMUM_NAME_LENGTH) {
        return { errorMessage: `That name is too long. Use ${MAXIMUM_NAME_LENGTH} characters or fewer.` };
    }
    return { name: text.trim() };
}
