import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/layout';
import { AppIcon } from './AppIcon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface RadioRowProps {
    label: string;
    description?: string;
    isSelected: boolean;
    onPress: () => void;
}

export function RadioGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
    return (
        <View role="radiogroup" aria-label={label}>
            {children}
        </View>
    );
}

export function RadioRow({ label, description, isSelected, onPress }: RadioRowProps): ReactElement {
    return (
        <Touchable
            role="radio"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={onPress}
            style={styles.row}
        >
            <AppIcon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'textMuted'} />
            <RowLabel label={label} description={description} />
        </Touchable>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md } });
