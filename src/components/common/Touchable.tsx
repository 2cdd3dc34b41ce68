import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY, TOUCH_TARGET_SIZE } from '../../styles/layout';

export interface TouchableProps extends PressableProps {
    style?: StyleProp<ViewStyle>;
}

/** A button of at least the minimum touch size that dims while pressed. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            {...pressableProps}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
    pressed: { opacity: PRESSED_OPACITY },
    disabled: { opacity: DISABLED_OPACITY },
});
