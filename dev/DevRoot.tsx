import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import type { DevSession } from './devSession';
import { ControlPanel } from './panel/ControlPanel';
import { PANEL_COLORS } from './panel/panelColors';

export function DevRoot({ sessionPromise }: { sessionPromise: Promise<DevSession> }): ReactElement {
    const [session, setSession] = useState<DevSession | null>(null);
    const [error, setError] = useState<Error | null>(null);

    useEffect(() => {
        sessionPromise.then(setSession, setError);
    }, [sessionPromise]);

    if (!session) {
        return (
            <View style={styles.startup}>
                {error ? (
                    <Text role="alert" style={styles.errorMessage}>
                        The dev entry cannot start: {error.message}
                    </Text>
                ) : (
                    <ActivityIndicator aria-label="Starting the dev entry" color={PANEL_COLORS.textMuted} />
                )}
            </View>
        );
    }
    return (
        <SafeAreaProvider>
            <View style={styles.app}>
                <App runtime={session.runtime} />
            </View>
            {session.isPanelVisible && <ControlPanel hardware={session.hardware} onAddSamples={session.addSamples} />}
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    startup: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, backgroundColor: PANEL_COLORS.background },
    errorMessage: { maxWidth: 480, fontSize: 16, lineHeight: 24, color: PANEL_COLORS.text },
    app: { flex: 1, overflow: 'hidden' },
});
