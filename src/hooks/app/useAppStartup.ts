import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { loadSettings, selectAreSettingsLoaded } from '../../state/settings/settingsSlice';
import { loadTakes } from '../../state/takes/takeThunks';
import { FONT_ASSETS } from '../../styles/typefaces';

/** Holds the splash screen until the fonts and the stored theme are loaded, then returns true. Takes load meanwhile. */
export function useAppStartup(): boolean {
    const dispatch = useAppDispatch();
    const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
    const areSettingsLoaded = useAppSelector(selectAreSettingsLoaded);
    const isReady = areSettingsLoaded && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        dispatch(loadSettings());
        dispatch(loadTakes());
    }, [dispatch]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return isReady;
}
