import type { Grade } from '../music/grades';
import type { ColorToken } from './palettes';

export const GRADE_TEXT_TOKENS: Record<Grade, ColorToken> = { FLAT: 'flat', PURE: 'pure', SHARP: 'sharp' };
export const GRADE_FILL_TOKENS: Record<Grade, ColorToken> = { FLAT: 'flatFill', PURE: 'pureFill', SHARP: 'sharpFill' };

/** `color` is #RRGGBB, and `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
    const alpha = Math.round(opacity * 255);
    return color + alpha.toString(16).padStart(2, '0');
}
