import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../styles/layout';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';
import { Stepper, type StepperProps } from '../common/Stepper';
import { Touchable } from '../common/Touchable';

interface RowProps {
    icon: IconName;
    label: string;
}

/** An icon and one long word: a stepper's label takes two lines before the stepper moves under it. */
const STEPPER_LABEL_WIDTH = 120;

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    return (
        <View>
            <SectionTitle title={title} />
            <Card style={styles.card}>{children}</Card>
        </View>
    );
}

/** `children` sit at the end of the row, or under the label when both do not fit. */
function SettingsRow({ icon, label, labelWidth, children }: PropsWithChildren<RowProps & { labelWidth?: number }>): ReactElement {
    return (
        <View style={styles.row}>
            <View style={[styles.label, { flexBasis: labelWidth }]}>
                <AppIcon name={icon} />
                <AppText style={styles.text}>{label}</AppText>
            </View>
            {children}
        </View>
    );
}

export function SelectorRow({ icon, label, value, onPress }: RowProps & { value: string; onPress: () => void }): ReactElement {
    return (
        <Touchable aria-label={`${label}, ${value}`} onPress={onPress}>
            <SettingsRow icon={icon} label={label}>
                <View style={styles.value}>
                    <AppText color="textMuted" style={styles.text}>
                        {value}
                    </AppText>
                    <AppIcon name="chevron-right" />
                </View>
            </SettingsRow>
        </Touchable>
    );
}

export function StepperRow({ icon, ...stepperProps }: RowProps & StepperProps): ReactElement {
    const { fontScale } = useWindowDimensions();
    return (
        <SettingsRow icon={icon} label={stepperProps.label} labelWidth={STEPPER_LABEL_WIDTH * fontScale}>
            <Stepper {...stepperProps} />
        </SettingsRow>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: SPACING.md, paddingVertical: 2 },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: SPACING.xs },
    label: { flexGrow: 1, flexShrink: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    value: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.xs },
    text: { flexShrink: 1 },
});
