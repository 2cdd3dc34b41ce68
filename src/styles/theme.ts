import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { ThemeId } from '../storage/settings';
import { applyOpacity } from './colors';
import { DISABLED_OPACITY } from './layout';
import { type Palette, THEME_TOKENS } from './palettes';
import { createTextStyles, type TextVariant } from './textStyles';
import { TYPEFACES } from './typefaces';

export interface AppTheme extends MD3Theme {
    palette: Palette;
    textStyles: Record<TextVariant, TextStyle>;
}

/** Sets every Material role, so that no Paper component shows its default purple. */
function createPaperColors(palette: Palette): MD3Theme['colors'] {
    const { primary, onPrimary, surface, surfaceVariant, text, textMuted } = palette;
    return {
        primary,
        onPrimary,
        primaryContainer: surfaceVariant,
        onPrimaryContainer: text,
        secondary: primary,
        onSecondary: onPrimary,
        secondaryContainer: surfaceVariant,
        onSecondaryContainer: text,
        tertiary: primary,
        onTertiary: onPrimary,
        tertiaryContainer: surfaceVariant,
        onTertiaryContainer: text,
        background: palette.background,
        onBackground: text,
        surface,
        onSurface: text,
        surfaceVariant,
        onSurfaceVariant: textMuted,
        surfaceDisabled: applyOpacity(text, 0.08),
        onSurfaceDisabled: applyOpacity(text, DISABLED_OPACITY),
        error: palette.error,
        onError: surface,
        errorContainer: surfaceVariant,
        onErrorContainer: palette.error,
        outline: palette.outline,
        outlineVariant: palette.outline,
        inverseSurface: primary,
        inverseOnSurface: onPrimary,
        inversePrimary: onPrimary,
        shadow: palette.scrim,
        scrim: palette.scrim,
        backdrop: palette.scrim,
        elevation: {
            level0: 'transparent',
            level1: surface,
            level2: surfaceVariant,
            level3: surface,
            level4: surface,
            level5: surface,
        },
    };
}

export function createAppTheme(themeId: ThemeId): AppTheme {
    const { isDark, palette, typeface } = THEME_TOKENS[themeId];
    return {
        ...(isDark ? MD3DarkTheme : MD3LightTheme),
        mode: 'exact',
        colors: createPaperColors(palette),
        fonts: configureFonts({ config: { fontFamily: TYPEFACES[typeface].regular, fontWeight: '400', letterSpacing: 0 } }),
        palette,
        textStyles: createTextStyles(TYPEFACES[typeface]),
    };
}
