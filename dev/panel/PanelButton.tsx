import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { PANEL_COLORS } from './panelColors';

interface PanelButtonProps {
    label: string;
    role?: 'button' | 'radio' | 'switch';
    isChecked?: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

export function PanelButton({ label, role = 'button', isChecked, isDisabled, onPress }: PanelButtonProps): ReactElement {
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={onPress}
            hitSlop={4}
            style={({ pressed }) => [
                styles.button,
                isChecked && styles.checkedButton,
                (pressed || isDisabled) && styles.dimmedButton,
            ]}
        >
            <Text style={[styles.label, isChecked && styles.checkedLabel]}>{label}</Text>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 36,
        justifyContent: 'center',
        paddingHorizontal: 10,
        borderRadius: 8,
        backgroundColor: PANEL_COLORS.control,
    },
    checkedButton: { backgroundColor: PANEL_COLORS.text },
    dimmedButton: { opacity: 0.5 },
    label: { fontSize: 12, color: PANEL_COLORS.text },
    checkedLabel: { color: PANEL_COLORS.background },
});
