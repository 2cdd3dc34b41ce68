import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';

export const FONT_ASSETS = {
    Inter_400Regular,
    Inter_600SemiBold,
    Lora_400Regular,
    Lora_600SemiBold,
    Outfit_400Regular,
    Outfit_600SemiBold,
    SpaceGrotesk_400Regular,
    SpaceGrotesk_600SemiBold,
    SpaceMono_400Regular,
    SpaceMono_700Bold,
};

/** Each weight is a font family of its own: Android does not select a bundled font by `fontWeight`. */
export interface Typeface {
    regular: keyof typeof FONT_ASSETS;
    bold: keyof typeof FONT_ASSETS;
}

export const TYPEFACES = {
    Inter: { regular: 'Inter_400Regular', bold: 'Inter_600SemiBold' },
    Lora: { regular: 'Lora_400Regular', bold: 'Lora_600SemiBold' },
    Outfit: { regular: 'Outfit_400Regular', bold: 'Outfit_600SemiBold' },
    'Space Grotesk': { regular: 'SpaceGrotesk_400Regular', bold: 'SpaceGrotesk_600SemiBold' },
} satisfies Record<string, Typeface>;

export type TypefaceName = keyof typeof TYPEFACES;

export const NUMBER_TYPEFACE: Typeface = { regular: 'SpaceMono_400Regular', bold: 'SpaceMono_700Bold' };
