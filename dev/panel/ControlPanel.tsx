import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { DevHardware } from '../hardware/devHardware';
import { SOURCE_LABELS } from '../hardware/sources';
import { SAMPLE_SET_IDS, type SampleSetId } from '../options/devOptions';
import { PanelButton } from './PanelButton';
import { PANEL_COLORS } from './panelColors';
import { PanelSection } from './PanelSection';

interface ControlPanelProps {
    hardware: DevHardware;
    onAddSamples: (setId: SampleSetId) => Promise<void>;
}

/** Takes its own row under the app, also when expanded. */
export function ControlPanel({ hardware, onAddSamples }: ControlPanelProps): ReactElement {
    const { sourceId, isCallActive, isStorageLow, isMicrophoneLost, notice } = useSyncExternalStore(
        hardware.onStateChange,
        hardware.getState
    );
    const [isExpanded, setIsExpanded] = useState(false);
    const [isAddingSamples, setIsAddingSamples] = useState(false);

    async function addSamples(setId: SampleSetId): Promise<void> {
        setIsAddingSamples(true);
        hardware.showNotice(`Adding ${setId} samples…`);
        hardware.showNotice(await onAddSamples(setId).then(() => `Added ${setId} samples`, String));
        setIsAddingSamples(false);
    }

    return (
        <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.panel}>
            <Pressable
                role="button"
                aria-label="Dev controls"
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
                style={styles.bar}
            >
                <Text style={styles.barLabel}>DEV</Text>
                <Text numberOfLines={isExpanded ? undefined : 1} style={styles.status}>
                    {notice ?? SOURCE_LABELS[sourceId]}
                </Text>
                <Text style={styles.barLabel}>{isExpanded ? 'Hide' : 'Show'}</Text>
            </Pressable>
            {isExpanded && (
                <ScrollView contentContainerStyle={styles.sections}>
                    <PanelSection title="Audio source">
                        {hardware.sourceIds.map((id) => (
                            <PanelButton
                                key={id}
                                role="radio"
                                label={SOURCE_LABELS[id]}
                                isChecked={id === sourceId}
                                onPress={() => hardware.selectSource(id)}
                            />
                        ))}
                    </PanelSection>
                    <PanelSection title="Events">
                        <PanelButton
                            role="switch"
                            label="Phone call"
                            isChecked={isCallActive}
                            onPress={() => hardware.setCallActive(!isCallActive)}
                        />
                        <PanelButton
                            role="switch"
                            label="Low storage"
                            isChecked={isStorageLow}
                            onPress={() => hardware.setStorageLow(!isStorageLow)}
                        />
                        <PanelButton
                            role="switch"
                            label="Lost microphone"
                            isChecked={isMicrophoneLost}
                            onPress={() => hardware.setMicrophoneLost(!isMicrophoneLost)}
                        />
                        <PanelButton label="Change input" onPress={hardware.changeInput} />
                    </PanelSection>
                    <PanelSection title="Sample takes">
                        {SAMPLE_SET_IDS.map((setId) => (
                            <PanelButton
                                key={setId}
                                label={`Add ${setId} samples`}
                                isDisabled={isAddingSamples}
                                onPress={() => addSamples(setId)}
                            />
                        ))}
                    </PanelSection>
                </ScrollView>
            )}
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    panel: { maxHeight: '30%', backgroundColor: PANEL_COLORS.background },
    bar: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
    barLabel: { fontSize: 11, fontWeight: '700', color: PANEL_COLORS.text },
    status: { flex: 1, fontSize: 12, color: PANEL_COLORS.textMuted },
    sections: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 12, paddingTop: 4 },
});
