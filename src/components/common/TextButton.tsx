import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { TOUCH_TARGET_SIZE } from '../../styles/layout';
import type { ColorToken } from '../../styles/palettes';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';

export interface TextButtonProps {
    label: string;
    accessibilityLabel?: string;
    color?: ColorToken;
    onPress: () => void;
}

export function TextButton({ label, accessibilityLabel, color = 'primary', onPress }: TextButtonProps): ReactElement {
    const { palette, textStyles } = useAppTheme();
    return (
        <Button
            onPress={onPress}
            accessibilityLabel={accessibilityLabel}
            textColor={palette[color]}
            labelStyle={textStyles.label}
            contentStyle={styles.content}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}
        >
            {label}
        </Button>
    );
}

const styles = StyleSheet.create({ content: { minHeight: TOUCH_TARGET_SIZE } });
