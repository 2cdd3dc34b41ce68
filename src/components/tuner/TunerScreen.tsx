import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChangeSettings, useSettings } from '../../hooks/app/useSettings';
import { useCapture } from '../../hooks/live/useCapture';
import { SPACING } from '../../styles/layout';
import { RecordButton } from '../common/RecordButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { InstrumentButton } from '../tuning/InstrumentButton';
import { TuningChips } from '../tuning/TuningChips';
import { LiveGraph } from './LiveGraph';
import { LiveLayout, MainButtonSlot } from './LiveLayout';
import { isCaptureBlocked, MicrophoneNotice } from './MicrophoneNotice';

export function TunerScreen(): ReactElement {
    const captureStatus = useCapture();
    const settings = useSettings();
    const changeSettings = useChangeSettings();

    return (
        <Screen
            header={
                <ScreenHeader title="Centline">
                    <InstrumentButton />
                </ScreenHeader>
            }
            hasTabBar
        >
            {isCaptureBlocked(captureStatus) ? (
                <View style={styles.blocked}>
                    <MicrophoneNotice status={captureStatus} />
                    <MainButtonSlot button={<RecordButton />} />
                </View>
            ) : (
                <LiveLayout
                    tuningRow={<TuningChips settings={settings} onChange={changeSettings} />}
                    graph={<LiveGraph />}
                    button={<RecordButton />}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ blocked: { flex: 1, paddingBottom: SPACING.md } });
