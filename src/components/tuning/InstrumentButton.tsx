import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChangeSettings, useSettings } from '../../hooks/app/useSettings';
import { INSTRUMENTS } from '../../music/instruments';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { InstrumentSelector } from './InstrumentSelector';

/** The pill in a header that shows and changes the instrument. */
export function InstrumentButton(): ReactElement {
    const settings = useSettings();
    const changeSettings = useChangeSettings();
    const [isSelectorOpen, setIsSelectorOpen] = useState(false);
    const { label } = INSTRUMENTS[settings.instrument];
    return (
        <>
            <Touchable aria-label={`Instrument, ${label}`} onPress={() => setIsSelectorOpen(true)} style={styles.button}>
                <Pill label={label} color="onHeader" />
            </Touchable>
            {isSelectorOpen && (
                <InstrumentSelector settings={settings} onChange={changeSettings} onDismiss={() => setIsSelectorOpen(false)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
