import { Fragment, type ReactElement } from 'react';
import { TEMPERAMENT_IDS, TEMPERAMENTS } from '../../music/temperaments';
import { AppDialog } from '../common/AppDialog';
import { RadioGroup, RadioRow } from '../common/RadioRow';
import { SwitchRow } from '../common/SwitchRow';
import { formatHz } from '../formatting/tuningLabels';
import { OffsetTable } from './OffsetTable';
import type { SelectorProps } from './selectorProps';

export function TemperamentSelector({ settings, onChange, onDismiss }: SelectorProps): ReactElement {
    const anchorSwitch = (
        <SwitchRow
            label="Keep A at the reference"
            description={`Shifts every note so that concert A is exactly ${formatHz(settings.aRefHz)}.`}
            isOn={settings.keepAAtReference}
            onChange={(keepAAtReference) => onChange({ keepAAtReference })}
        />
    );
    return (
        <AppDialog title="Temperament" footer={anchorSwitch} onDismiss={onDismiss}>
            <RadioGroup label="Temperament">
                {TEMPERAMENT_IDS.map((temperament) => (
                    <Fragment key={temperament}>
                        <RadioRow
                            label={TEMPERAMENTS[temperament].label}
                            description={TEMPERAMENTS[temperament].description}
                            isSelected={temperament === settings.temperament}
                            onPress={() => onChange({ temperament })}
                        />
                        {temperament === settings.temperament && <OffsetTable settings={settings} />}
                    </Fragment>
                ))}
            </RadioGroup>
        </AppDialog>
    );
}
