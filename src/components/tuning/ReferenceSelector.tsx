import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SETTING_RANGES } from '../../storage/settings';
import { SPACING } from '../../styles/layout';
import { DialogFrame } from '../common/DialogFrame';
import { Stepper } from '../common/Stepper';
import { TextField } from '../common/TextField';
import { parseFrequencyInput } from '../formatting/numberInput';
import { formatHz } from '../formatting/tuningLabels';
import { OptionTile } from './OptionTile';
import type { SelectorProps } from './selectorProps';

const RANGE = SETTING_RANGES.aRefHz;
const RANGE_TEXT = `${RANGE.minimum} to ${RANGE.maximum} Hz`;

/** Baroque, Classical, standard and common orchestral pitch. */
const PRESETS_HZ = [415, 430, 440, 442];

function ReferenceForm({ settings, onChange, onDismiss }: SelectorProps): ReactElement {
    // Typed text applies on submit, so that "4" on the way to "442" is not an error.
    const [typedText, setTypedText] = useState<string | null>(null);
    const [isInvalid, setIsInvalid] = useState(false);

    function changeText(text: string | null): void {
        setTypedText(text);
        setIsInvalid(false);
    }

    function applyReference(aRefHz: number): void {
        changeText(null);
        onChange({ aRefHz });
    }

    function submitText(): void {
        const aRefHz = typedText === null ? settings.aRefHz : parseFrequencyInput(typedText, RANGE);
        if (aRefHz === null) return setIsInvalid(true);
        applyReference(aRefHz);
        onDismiss();
    }

    return (
        <DialogFrame
            title="A reference"
            dismissLabel={typedText === null ? 'Done' : 'Cancel'}
            onDismiss={onDismiss}
            action={typedText === null ? undefined : { label: 'Done', onPress: submitText }}
            hasUnsavedInput={typedText !== null}
        >
            <TextField
                label="Frequency of A, in Hz"
                hint={RANGE_TEXT}
                errorMessage={isInvalid ? `Enter a number from ${RANGE_TEXT}.` : null}
                inputMode="decimal"
                value={typedText ?? settings.aRefHz.toFixed(1)}
                onChangeText={changeText}
                onSubmitEditing={submitText}
            />
            <Stepper
                label="A reference"
                value={settings.aRefHz}
                valueText={formatHz(settings.aRefHz)}
                valueVariant="numberLarge"
                range={RANGE}
                onChange={applyReference}
            />
            <View role="radiogroup" aria-label="Common references" style={styles.presets}>
                {PRESETS_HZ.map((aRefHz) => (
                    <OptionTile
                        key={aRefHz}
                        label={String(aRefHz)}
                        isSelected={aRefHz === settings.aRefHz}
                        flexBasis={0}
                        onPress={() => applyReference(aRefHz)}
                    />
                ))}
            </View>
        </DialogFrame>
    );
}

export function ReferenceSelector(props: SelectorProps): ReactElement {
    return (
        <Portal>
            <ReferenceForm {...props} />
        </Portal>
    );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', gap: SPACING.sm } });
