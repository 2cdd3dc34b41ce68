import type { TextStyle } from 'react-native';
import { NUMBER_TYPEFACE, type Typeface } from './typefaces';

export type TextVariant =
    | 'display'
    | 'title'
    | 'heading'
    | 'subheading'
    | 'body'
    | 'label'
    | 'caption'
    | 'captionBold'
    | 'small'
    | 'overline'
    | 'numberLarge'
    | 'numberBold'
    | 'number'
    | 'axis'
    | 'axisBold';

/** Limits on the system font scale. Text in bars and buttons takes its height from the content, so it grows less. */
export const MAXIMUM_FONT_SCALE = { content: 2, bar: 1.4, compact: 1.2 };

export function createTextStyles({ regular, bold }: Typeface): Record<TextVariant, TextStyle> {
    return {
        display: { fontFamily: bold, fontSize: 40, lineHeight: 48 },
        title: { fontFamily: bold, fontSize: 22, lineHeight: 28 },
        heading: { fontFamily: bold, fontSize: 19, lineHeight: 25 },
        subheading: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
        body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
        label: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
        caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
        captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
        small: { fontFamily: bold, fontSize: 11, lineHeight: 16 },
        overline: { fontFamily: bold, fontSize: 11, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
        numberLarge: { fontFamily: NUMBER_TYPEFACE.bold, fontSize: 24, lineHeight: 32 },
        numberBold: { fontFamily: NUMBER_TYPEFACE.bold, fontSize: 15, lineHeight: 20 },
        number: { fontFamily: NUMBER_TYPEFACE.regular, fontSize: 13, lineHeight: 18 },
        axis: { fontFamily: NUMBER_TYPEFACE.regular, fontSize: 11, lineHeight: 16 },
        axisBold: { fontFamily: NUMBER_TYPEFACE.bold, fontSize: 12, lineHeight: 16 },
    };
}
