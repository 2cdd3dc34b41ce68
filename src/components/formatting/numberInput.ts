import type { NumberRange } from '../../storage/settings';

/** The code point of zero in each script that phone keypads offer: Arabic, Persian, Devanagari, Bengali, Thai, Myanmar. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];

function convertToAsciiDigit(character: string): string {
    const digit = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero).find((offset) => offset >= 0 && offset <= 9);
    return digit === undefined ? character : String(digit);
}

export function roundToStep(value: number, step: number): number {
    // Dividing by the reciprocal gives 440.1, where multiplying by `step` gives 440.09999999999997.
    return Math.round(value / step) / (1 / step);
}

/** Reads a frequency as people type it: with a decimal comma, spaces, "Hz" or their own digits. Null if invalid or out of range. */
export function parseFrequencyInput(text: string, range: NumberRange): number | null {
    const asciiText = text
        .normalize('NFKC')
        .replace(/\D/g, convertToAsciiDigit)
        .replace(/[,٫。]/g, '.');
    const match = /^\s*(\d+\.?\d*)\s*(?:hz)?\s*$/i.exec(asciiText);
    if (match === null) return null;

    const value = Number(match[1]);
    return value >= range.minimum && value <= range.maximum ? roundToStep(value, range.step) : null;
}
