import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { useAppSelector } from '../../state/hooks';
import { selectSettings } from '../../state/settings/settingsSlice';
import { THEME_TOKENS } from '../../styles/palettes';
import { type AppTheme, createAppTheme } from '../../styles/theme';

function createNavigationTheme({ dark, palette }: AppTheme): Theme {
    const { primary, background, text } = palette;
    const colors = { primary, background, text, card: palette.surface, border: palette.outline, notification: palette.record };
    return { ...DefaultTheme, dark, colors };
}

/** Applies the chosen theme to Paper, the navigators, the status bar and the native root view. */
export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
    const themeId = useAppSelector((state) => selectSettings(state).theme);
    const theme = useMemo(() => createAppTheme(themeId), [themeId]);
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    useEffect(() => {
        setBackgroundColorAsync(theme.palette.background);
    }, [theme]);

    return (
        <PaperProvider theme={theme}>
            <StatusBar style={THEME_TOKENS[themeId].statusBarStyle} />
            <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
        </PaperProvider>
    );
}
