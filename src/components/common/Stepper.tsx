import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useRepeatingPress } from '../../hooks/app/useRepeatingPress';
import type { NumberRange } from '../../storage/settings';
import { MAXIMUM_FONT_SCALE, type TextVariant } from '../../styles/textStyles';
import { roundToStep } from '../formatting/numberInput';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface StepperProps {
    label: string;
    value: number;
    valueText: string;
    valueVariant?: TextVariant;
    range: NumberRange;
    onChange: (value: number) => void;
    onPressValue?: () => void;
}

export function Stepper({
    label,
    value,
    valueText,
    valueVariant = 'numberBold',
    range,
    onChange,
    onPressValue,
}: StepperProps): ReactElement {
    const decreaseProps = useRepeatingPress(() => onChange(roundToStep(value - range.step, range.step)), value <= range.minimum);
    const increaseProps = useRepeatingPress(() => onChange(roundToStep(value + range.step, range.step)), value >= range.maximum);
    useAnnouncement(valueText);

    const text = (
        <AppText
            variant={valueVariant}

            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}
            style={styles.value}
        >
            {valueText}
        </AppText>
    );
    return (
        <View style={styles.row}>
            <IconButton icon="minus" label={`Decrease ${label}`} backgroundColor="surfaceVariant" {...decreaseProps} />
            {onPressValue ? (
                <Touchable aria-label={`${label}, ${valueText}`} onPress={onPressValue}>
                    {text}
                </Touchable>
            ) : (
                text
            )}
            <IconButton icon="plus" label={`Increase ${label}`} backgroundColor="surfaceVariant" {...increaseProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -6 },
    value: { minWidth: 84, textAlign: 'center' },
});
