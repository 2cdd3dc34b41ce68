import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computePurePct, getVoicedMs } from '../../analysis/gradeTotals';
import { useTuning } from '../../hooks/app/useSettings';
import { useRecordingClock } from '../../hooks/live/useRecordingClock';
import { useRecordingTotals } from '../../hooks/live/useRecordingTotals';
import { HeaderBar } from '../common/HeaderBar';
import { Pill } from '../common/Pill';
import { HeaderText } from '../common/ScreenHeader';
import { formatClock } from '../formatting/time';

export function RecordingHeader({ takeName, startFrameIndex }: { takeName: string; startFrameIndex: number }): ReactElement {
    const elapsedTime = formatClock(useRecordingClock().elapsedSec * 1000);
    const totals = useRecordingTotals(startFrameIndex, useTuning());
    return (
        <HeaderBar>
            <Pill label="REC" icon="record" color="onRecord" backgroundColor="record" />
            <HeaderText role="timer" aria-label={`Recording, ${elapsedTime}`} variant="numberLarge">
                {elapsedTime}
            </HeaderText>
            <View style={styles.summary}>
                <HeaderText>{takeName}</HeaderText>
                <HeaderText variant="label">{getVoicedMs(totals) > 0 ? `${computePurePct(totals)}% pure` : '–'}</HeaderText>
            </View>
        </HeaderBar>
    );
}

const styles = StyleSheet.create({ summary: { flex: 1, alignItems: 'flex-end' } });
