import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTuning } from '../../hooks/app/useSettings';
import { useTunerReading } from '../../hooks/live/useTunerReading';
import { formatNoteName, getNoteName } from '../../music/noteNames';
import { CompactText } from '../common/AppText';
import { describeIntonation } from '../formatting/cents';
import { GaugeDial } from './GaugeDial';
import { GAUGE_HEIGHT, GAUGE_WIDTH, TICK_SPACING_CENTS } from './gaugeGeometry';
import { GaugeNeedle } from './GaugeNeedle';
import { LargeNoteName } from './LargeNoteName';
import { ReadoutValues } from './ReadoutValues';

const LISTENING_LABEL = 'Listening…';
const NOTE_TOP = 72;
const NOTE_HEIGHT = 104;

/** Subscribes to the audio itself, so that no parent renders with it. */
export function TunerReadout({ scale }: { scale: number }): ReactElement {
    const tuning = useTuning();
    const { settings } = tuning;
    const reading = useTunerReading(tuning);
    const label = reading
        ? `${formatNoteName(reading.target.noteIndex, settings)}, ${describeIntonation(reading.cents, reading.grade)}`
        : LISTENING_LABEL;

    return (
        <View testID="tuner-readout" accessible role="img" accessibilityLabel={label} style={styles.readout}>
            <View style={{ width: GAUGE_WIDTH * scale, height: GAUGE_HEIGHT * scale }}>
                <GaugeDial
                    scale={scale}
                    toleranceCents={settings.pureToleranceCents}
                    grade={reading?.grade ?? null}
                    activeCents={Math.trunc((reading?.cents ?? 0) / TICK_SPACING_CENTS) * TICK_SPACING_CENTS}
                />
                {reading && <GaugeNeedle reading={reading} scale={scale} />}
                <View style={[styles.note, { top: NOTE_TOP * scale, height: NOTE_HEIGHT * scale }]}>
                    {reading ? (
                        <LargeNoteName {...getNoteName(reading.target.noteIndex, settings)} scale={scale} />
                    ) : (
                        <CompactText variant="title">{LISTENING_LABEL}</CompactText>
                    )}
                </View>
            </View>
            <ReadoutValues reading={reading} />
        </View>
    );
}

const styles = StyleSheet.create({
    readout: { alignItems: 'center' },
    note: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
