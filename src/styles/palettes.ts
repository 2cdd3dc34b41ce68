import type { ThemeId } from '../storage/settings';
import type { TypefaceName } from './typefaces';

export interface Palette {
    background: string;
    surface: string;
    surfaceVariant: string;
    outline: string;
    text: string;
    textMuted: string;
    primary: string;
    onPrimary: string;
    header: string;
    onHeader: string;
    /** Grade colours for text. */
    flat: string;
    pure: string;
    sharp: string;
    /** Grade colours for traces and bars. */
    flatFill: string;
    pureFill: string;
    sharpFill: string;
    /** A quiet background for `pure` text. */
    pureContainer: string;
    record: string;
    onRecord: string;
    error: string;
    scrim: string;
}

export type ColorToken = keyof Palette;

export interface ThemeTokens {
    label: string;
    isDark: boolean;
    statusBarStyle: 'light' | 'dark';
    typeface: TypefaceName;
    palette: Palette;
}

export const THEME_TOKENS: Record<ThemeId, ThemeTokens> = {
    T1: {
        label: 'Midnight',
        isDark: true,
        statusBarStyle: 'light',
        typeface: 'Space Grotesk',
        palette: {
            background: '#0A1628',
            surface: '#132240',
            surfaceVariant: '#1D3054',
            outline: '#2A3A55',
            text: '#F0EDE6',
            textMuted: '#9FB3C8',
            primary: '#D9E2EC',
            onPrimary: '#0A1628',
            header: '#0A1628',
            onHeader: '#F0EDE6',
            flat: '#7196FF',
            pure: '#5EEAC0',
            sharp: '#F5A623',
            flatFill: '#7196FF',
            pureFill: '#5EEAC0',
            sharpFill: '#F5A623',
            pureContainer: '#1C3A4F',
            record: '#D92D3A',
            onRecord: '#FFFFFF',
            error: '#FF9AA2',
            scrim: '#000000B3',
        },
    },
    T2: {
        label: 'Daylight',
        isDark: false,
        statusBarStyle: 'light',
        typeface: 'Inter',
        palette: {
            background: '#F0F4F8',
            surface: '#FFFFFF',
            surfaceVariant: '#E4EBF3',
            outline: '#D1DBE6',
            text: '#111827',
            textMuted: '#486581',
            primary: '#334E68',
            onPrimary: '#FFFFFF',
            header: '#334E68',
            onHeader: '#FFFFFF',
            flat: '#2F54EB',
            pure: '#047A62',
            sharp: '#B45309',
            flatFill: '#4468FF',
            pureFill: '#059C7E',
            sharpFill: '#D96F00',
            pureContainer: '#E6F6F2',
            record: '#C62828',
            onRecord: '#FFFFFF',
            error: '#C62828',
            scrim: '#11182780',
        },
    },
    T3: {
        label: 'Brass',
        isDark: true,
        statusBarStyle: 'light',
        typeface: 'Outfit',
        palette: {
            background: '#1A130C',
            surface: '#291E13',
            surfaceVariant: '#3A2B1A',
            outline: '#4A3922',
            text: '#F7EBD5',
            textMuted: '#C2AB87',
            primary: '#E3BD6B',
            onPrimary: '#1A130C',
            header: '#1A130C',
            onHeader: '#F7EBD5',
            flat: '#7FA8FF',
            pure: '#A6EBB8',
            sharp: '#FF7E4A',
            flatFill: '#7FA8FF',
            pureFill: '#A6EBB8',
            sharpFill: '#FF7E4A',
            pureContainer: '#383727',
            record: '#D0342C',
            onRecord: '#FFFFFF',
            error: '#FF9AA2',
            scrim: '#000000B3',
        },
    },
    T4: {
        label: 'Manuscript',
        isDark: false,
        statusBarStyle: 'dark',
        typeface: 'Lora',
        palette: {
            background: '#F3ECDC',
            surface: '#FFFBF1',
            surfaceVariant: '#EBE1CB',
            outline: '#DACDB0',
            text: '#2A2118',
            textMuted: '#6A5B45',
            primary: '#4A3423',
            onPrimary: '#FFFBF1',
            header: '#F3ECDC',
            onHeader: '#2A2118',
            flat: '#2B4FC7',
            pure: '#14735F',
            sharp: '#AB4A08',
            flatFill: '#3F66E8',
            pureFill: '#12967A',
            sharpFill: '#D2660A',
            pureContainer: '#E6F0E4',
            record: '#A82424',
            onRecord: '#FFFFFF',
            error: '#A82424',
            scrim: '#2A211880',
        },
    },
    T5: {
        label: 'Stage',
        isDark: true,
        statusBarStyle: 'light',
        typeface: 'Inter',
        palette: {
            background: '#000000',
            surface: '#101010',
            surfaceVariant: '#242424',
            outline: '#444444',
            text: '#FFFFFF',
            textMuted: '#CFCFCF',
            primary: '#FFFFFF',
            onPrimary: '#000000',
            header: '#000000',
            onHeader: '#FFFFFF',
            flat: '#6FA2FF',
            pure: '#6BFFD0',
            sharp: '#FFA200',
            flatFill: '#6FA2FF',
            pureFill: '#6BFFD0',
            sharpFill: '#FFA200',
            pureContainer: '#1B2D27',
            record: '#E01B24',
            onRecord: '#FFFFFF',
            error: '#FF9AA2',
            scrim: '#000000B3',
        },
    },
};
