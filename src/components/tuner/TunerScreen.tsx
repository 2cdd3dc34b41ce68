import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChangeSettings, useSettings } from '../../hooks/app/useSettings';
import { useCapture } from '../../hooks/live/useCapture';
import { INSTRUMENTS } from '../../music/instruments';
import { SPACING } from '../../styles/layout';
import { Pill } from '../common/Pill';
import { RecordButton } from '../common/RecordButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Touchable } from '../common/Touchable';
import { InstrumentSelector } from '../tuning/InstrumentSelector';
import { TuningChips } from '../tuning/TuningChips';
import { LiveGraph } from './LiveGraph';
import { LiveLayout, MainButtonSlot } from './LiveLayout';
import { isCaptureBlocked, MicrophoneNotice } from './MicrophoneNotice';

export function TunerScreen(): ReactElement {
    const captureStatus = useCapture();
    const settings = useSettings();
    const changeSettings = useChangeSettings();
    const [isSelectingInstrument, setIsSelectingInstrument] = useState(false);
    const instrumentLabel = INSTRUMENTS[settings.instrument].label;

    const header = (
        <ScreenHeader title="Centline">
            <Touchable
                aria-label={`Instrument, ${instrumentLabel}`}
                onPress={() => setIsSelectingInstrument(true)}
                style={styles.instrument}
            >
                <Pill label={instrumentLabel} color="onHeader" />
            </Touchable>
        </ScreenHeader>
    );

    return (
        <Screen header={header} hasTabBar>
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
            {isSelectingInstrument && (
                <InstrumentSelector
                    settings={settings}
                    onChange={changeSettings}
                    onDismiss={() => setIsSelectingInstrument(false)}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ instrument: { flexShrink: 1 }, blocked: { flex: 1, paddingBottom: SPACING.md } });
