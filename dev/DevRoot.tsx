import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import type { DevSession } from './devSession';
import { ControlPanel } from './panel/ControlPanel';
import { PANEL_COLORS } from './panel/panelColors';

export function DevRoot({ startResultPromise }: { startResultPromise: Promise<DevSession | Error> }): ReactElement {
    const [startResult, setStartResult] = useState<DevSession | Error | null>(null);

    useEffect(() => {
        void startResultPromise.then(setStartResult);
    }, [startResultPromise]);

    if (startResult === null) {
        return <ActivityIndicator aria-label="Starting the dev entry" color={PANEL_COLORS.textMuted} style={styles.startup} />;
    }
    if (startResult instanceof Error) {
        return (
            <View style={styles.startup}>
                <Text role="alert" style={styles.errorMessage}>
                    The dev entry cannot start: {startResult.message}
                </Text>
            </View>
        );
    }
    const { runtime, hardware, isPanelVisible, addSamples } = startResult;
    return (
        <SafeAreaProvider>
            <View style={styles.app}>
                <App runtime={runtime} />
            </View>
            {isPanelVisible && <ControlPanel hardware={hardware} onAddSamples={addSamples} />}
        </SafeAreaProvider>
    );
}

const styles = StyleSheet.create({
    startup: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 24, backgroundColor: PANEL_COLORS.background },
    errorMessage: { maxWidth: 480, fontSize: 16, lineHeight: 24, color: PANEL_COLORS.text },
    app: { flex: 1, overflow: 'hidden' },
});
