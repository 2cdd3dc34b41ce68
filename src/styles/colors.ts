import type { Grade } from '../music/grades';
import type { ColorToken } from './palettes';

export const GRADE_TEXT_TOKENS: Record<Grade, ColorToken> = { FLAT: 'flat', PURE: 'pure', SHARP: 'sharp' };
export const GRADE_FILL_TOKENS: Record<Grade, ColorToken> = { FLAT: 'flatFill', PURE: 'pureFill', SHARP: 'sharpFill' };

function readChannel(color: string, offset: number): number {
    return parseInt(color.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
    return Math.round(value).toString(16).padStart(2, '0');
}

/** `color` is #RRGGBB, and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
    return color + formatChannel(opacity * 255);
}

/** Returns the opaque colour that `color` at `opacity` has over `backgroundColor`. Both are #RRGGBB. */
export function blendColors(color: string, opacity: number, backgroundColor: string): string {
    const blendChannel = (offset: number): string =>
        formatChannel(readChannel(color, offset) * opacity + readChannel(backgroundColor, offset) * (1 - opacity));
    return `#${[1, 3, 5].map(blendChannel).join('')}`;
}
