import type { ReactElement } from 'react';
import { INSTRUMENT_FAMILIES, INSTRUMENT_IDS, type InstrumentId, INSTRUMENTS } from '../../music/instruments';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RadioGroup, RadioRow } from '../common/RadioRow';
import { SectionTitle } from '../common/SectionTitle';
import type { SelectorProps } from './selectorProps';

export function InstrumentSelector({ settings, onChange, onDismiss }: SelectorProps): ReactElement {
    function selectInstrument(instrument: InstrumentId): void {
        onChange({ instrument });
        onDismiss();
    }

    return (
        <AppDialog title="Instrument" dismissLabel="Cancel" onDismiss={onDismiss}>
            <AppText variant="caption" color="textMuted">
                Notes and keys are shown as they are written in your part.
            </AppText>
            {[null, ...INSTRUMENT_FAMILIES].map((family) => (
                <RadioGroup key={family} label={family ?? 'Any instrument'}>
                    {family !== null && <SectionTitle title={family} />}
                    {INSTRUMENT_IDS.filter((instrument) => INSTRUMENTS[instrument].family === family).map((instrument) => (
                        <RadioRow
                            key={instrument}
                            label={INSTRUMENTS[instrument].label}
                            isSelected={instrument === settings.instrument}
                            onPress={() => selectInstrument(instrument)}
                        />
                    ))}
                </RadioGroup>
            ))}
        </AppDialog>
    );
}
