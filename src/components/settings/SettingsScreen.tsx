import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChangeSettings, useSettings } from '../../hooks/app/useSettings';
import { SETTING_RANGES } from '../../storage/settings';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollColumn } from '../common/ScrollColumn';
import { SwitchRow } from '../common/SwitchRow';
import { RecordingSection } from './RecordingSection';
import { SettingsSection, StepperRow } from './SettingsRows';
import { ThemePicker } from './ThemePicker';
import { TuningSection } from './TuningSection';

export function SettingsScreen(): ReactElement {
    const settings = useSettings();
    const changeSettings = useChangeSettings();
    return (
        <Screen header={<ScreenHeader title="Settings" />} hasTabBar>
            <ScrollColumn>
                <TuningSection settings={settings} onChange={changeSettings} />
                <ThemePicker selectedThemeId={settings.theme} onSelect={(theme) => changeSettings({ theme })} />
                <SettingsSection title="Graph">
                    <StepperRow
                        icon="magnify-plus-outline"
                        label="Default zoom"
                        value={settings.defaultZoomSec}
                        valueText={`${settings.defaultZoomSec} s`}
                        range={SETTING_RANGES.defaultZoomSec}
                        onChange={(defaultZoomSec) => changeSettings({ defaultZoomSec })}
                    />
                    <SwitchRow
                        icon="volume-high"
                        label="Volume graph"
                        isOn={settings.showVolume}
                        onChange={(showVolume) => changeSettings({ showVolume })}
                    />
                </SettingsSection>
                <RecordingSection settings={settings} onChange={changeSettings} />
                <AppText variant="caption" color="textMuted" style={styles.footer}>
                    Centline works offline. Your takes stay on this phone.
                </AppText>
            </ScrollColumn>
        </Screen>
    );
}

const styles = StyleSheet.create({ footer: { textAlign: 'center' } });
