import type { ReactElement } from 'react';
import { formatPitchClass, type SpellingSettings } from '../../music/noteNames';
import { SCALE_IDS, type ScaleId, SCALES } from '../../music/scales';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RadioGroup, RadioRow } from '../common/RadioRow';
import type { SelectorProps } from './selectorProps';

function describeScale(settings: SpellingSettings): string {
    if (settings.scale === 'CHROMATIC') return 'All twelve notes';
    return SCALES[settings.scale].degrees.map((degree) => formatPitchClass(settings.tonic + degree, settings)).join('  ');
}

export function ScaleSelector({ settings, onChange, onDismiss }: SelectorProps): ReactElement {
    function selectScale(scale: ScaleId): void {
        onChange({ scale });
        onDismiss();
    }

    return (
        <AppDialog title="Scale" dismissLabel="Cancel" onDismiss={onDismiss}>
            <AppText variant="caption" color="textMuted">
                What you play is measured against the nearest note of the scale.
            </AppText>
            <RadioGroup label="Scale">
                {SCALE_IDS.map((scale) => (
                    <RadioRow
                        key={scale}
                        label={SCALES[scale].label}
                        description={describeScale({ ...settings, scale })}
                        isSelected={scale === settings.scale}
                        onPress={() => selectScale(scale)}
                    />
                ))}
            </RadioGroup>
        </AppDialog>
    );
}
