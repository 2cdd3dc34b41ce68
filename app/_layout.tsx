import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { AppThemeProvider } from '../src/components/app/AppThemeProvider';
import { ConfirmationProvider } from '../src/components/app/ConfirmationProvider';
import { DialogBackground } from '../src/components/app/DialogBackground';
import { SnackbarProvider } from '../src/components/app/SnackbarProvider';
import { useAppStartup } from '../src/hooks/app/useAppStartup';
import { useOrientationLock } from '../src/hooks/app/useOrientationLock';

export { CrashScreen as ErrorBoundary } from '../src/components/app/CrashScreen';

/** A screen that is opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
    const isReady = useAppStartup();
    const isMotionReduced = useReducedMotion();
    useOrientationLock();
    if (!isReady) return null;

    // A back swipe from anywhere on the screen would compete with dragging the graph.
    return (
        <GestureHandlerRootView>
            <AppThemeProvider>
                <SnackbarProvider>
                    <ConfirmationProvider>
                        <DialogBackground>
                            <Stack
                                screenOptions={{
                                    headerShown: false,
                                    fullScreenGestureEnabled: false,
                                    animation: isMotionReduced ? 'fade' : 'default',
                                }}
                            >
                                <Stack.Screen name="(tabs)" />
                                <Stack.Screen name="record" options={{ animation: 'fade', gestureEnabled: false }} />
                            </Stack>
                        </DialogBackground>
                    </ConfirmationProvider>
                </SnackbarProvider>
            </AppThemeProvider>
        </GestureHandlerRootView>
    );
}
