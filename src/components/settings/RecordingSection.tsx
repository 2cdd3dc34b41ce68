import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useInputName } from '../../hooks/live/useInputName';
import { DEFAULT_TIMEOUT_SEC, type Sensitivity, SETTING_RANGES, type Settings } from '../../storage/settings';
import { SPACING } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { RowLabel } from '../common/RowLabel';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { SettingsSection, StepperRow } from './SettingsRows';

const SENSITIVITY_OPTIONS: { value: Sensitivity; label: string }[] = [
    { value: 'LOW', label: 'Low' },
    { value: 'NORMAL', label: 'Normal' },
    { value: 'HIGH', label: 'High' },
];

function describeInput(inputName: string | null | undefined): string {
    if (inputName === undefined) return 'Checking…';
    return inputName === null ? 'No microphone available' : `${inputName} · 44.1 kHz`;
}

export function RecordingSection({
    settings,
    onChange,
}: {
    settings: Settings;
    onChange: (changes: Partial<Settings>) => void;
}): ReactElement {
    const inputName = useInputName();
    return (
        <SettingsSection title="Recording">
            <SwitchRow
                icon="timer-outline"
                label="Stop after silence"
                isOn={settings.timeoutSec !== null}
                onChange={(isOn) => onChange({ timeoutSec: isOn ? DEFAULT_TIMEOUT_SEC : null })}
            />
            {settings.timeoutSec !== null && (
                <StepperRow
                    icon="timer-sand"
                    label="Silence length"
                    value={settings.timeoutSec}
                    valueText={`${settings.timeoutSec} s`}
                    range={SETTING_RANGES.timeoutSec}
                    onChange={(timeoutSec) => onChange({ timeoutSec })}
                />
            )}
            <View accessible style={styles.row}>
                <AppIcon name={inputName === null ? 'microphone-off' : 'microphone-outline'} />
                <RowLabel label="Microphone" description={describeInput(inputName)} />
            </View>
            <View style={styles.row}>
                <AppIcon name="ear-hearing" />
                <RowLabel label="Microphone sensitivity" description="Low for a noisy room, high for soft playing" />
            </View>
            <View style={styles.sensitivity}>
                <SegmentedControl
                    label="Microphone sensitivity"
                    options={SENSITIVITY_OPTIONS}
                    value={settings.sensitivity}
                    onChange={(sensitivity) => onChange({ sensitivity })}
                />
            </View>
        </SettingsSection>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 2 },
    sensitivity: { paddingTop: SPACING.xs, paddingBottom: 10 },
});
