import type { ComponentType, ReactElement } from 'react';
import type { TuningField } from '../formatting/tuningLabels';
import { InstrumentSelector } from './InstrumentSelector';
import { KeySelector } from './KeySelector';
import { ReferenceSelector } from './ReferenceSelector';
import { ScaleSelector } from './ScaleSelector';
import type { SelectorProps } from './selectorProps';
import { TemperamentSelector } from './TemperamentSelector';

const SELECTORS: Record<TuningField | 'instrument', ComponentType<SelectorProps>> = {
    instrument: InstrumentSelector,
    temperament: TemperamentSelector,
    tonic: KeySelector,
    scale: ScaleSelector,
    aRefHz: ReferenceSelector,
};

export function TuningSelector({ field, ...selectorProps }: SelectorProps & { field: keyof typeof SELECTORS }): ReactElement {
    const Selector = SELECTORS[field];
    return <Selector {...selectorProps} />;
}
