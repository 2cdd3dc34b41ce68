import { type ReactElement, useState } from 'react';
import { INSTRUMENTS } from '../../music/instruments';
import { SETTING_RANGES } from '../../storage/settings';
import { SwitchRow } from '../common/SwitchRow';
import { formatCount } from '../formatting/quantities';
import { getTuningValues, type TuningField } from '../formatting/tuningLabels';
import type { TuningEditorProps } from '../tuning/selectorProps';
import { TuningSelector } from '../tuning/TuningSelector';
import { SelectorRow, SettingsSection, StepperRow } from './SettingsRows';

export function TuningSection({ settings, onChange }: TuningEditorProps): ReactElement {
    const [openField, setOpenField] = useState<TuningField | 'instrument' | null>(null);
    const values = getTuningValues(settings);
    return (
        <SettingsSection title="Tuning">
            <SelectorRow
                icon="trumpet"
                label="Instrument"
                value={INSTRUMENTS[settings.instrument].label}
                onPress={() => setOpenField('instrument')}
            />
            <SelectorRow
                icon="tune-variant"
                label="Temperament"
                value={values.temperament}
                onPress={() => setOpenField('temperament')}
            />
            <SelectorRow icon="music-clef-treble" label="Key" value={values.tonic} onPress={() => setOpenField('tonic')} />
            <SelectorRow icon="stairs" label="Scale" value={values.scale} onPress={() => setOpenField('scale')} />
            <StepperRow
                icon="music-note"
                label="A reference"
                value={settings.aRefHz}
                valueText={values.aRefHz}
                range={SETTING_RANGES.aRefHz}
                onChange={(aRefHz) => onChange({ aRefHz })}
                onPressValue={() => setOpenField('aRefHz')}
            />
            <StepperRow
                icon="target"
                label="Pure tolerance"
                value={settings.pureToleranceCents}
                valueText={`±${formatCount(settings.pureToleranceCents, 'cent')}`}
                range={SETTING_RANGES.pureToleranceCents}
                onChange={(pureToleranceCents) => onChange({ pureToleranceCents })}
            />
            <SwitchRow
                icon="sine-wave"
                label="Allow vibrato"
                description="Grade the centre of each note"
                isOn={settings.allowVibrato}
                onChange={(allowVibrato) => onChange({ allowVibrato })}
            />
            {openField && (
                <TuningSelector field={openField} settings={settings} onChange={onChange} onDismiss={() => setOpenField(null)} />
            )}
        </SettingsSection>
    );
}
