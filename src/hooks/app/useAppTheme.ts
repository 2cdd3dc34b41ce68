import { useMemo } from 'react';
import type { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { Palette } from '../../styles/palettes';
import type { AppTheme } from '../../styles/theme';

export function useAppTheme(): AppTheme {
    return useTheme<AppTheme>();
}

/** Returns a hook that gives the styles for the active theme's palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    createStyles: (palette: Palette) => Styles
): () => Styles {
    return function useStyles() {
        const { palette } = useAppTheme();
        return useMemo(() => createStyles(palette), [palette]);
    };
}
