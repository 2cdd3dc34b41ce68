import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import type { ColorToken } from '../../styles/palettes';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
    primary: { background: 'primary', foreground: 'onPrimary' },
    tonal: { background: 'surfaceVariant', foreground: 'text' },
    record: { background: 'record', foreground: 'onRecord' },
} satisfies Record<string, { background: ColorToken; foreground: ColorToken }>;

interface ActionButtonProps extends TouchableProps {
    label: string;
    icon?: IconName;
    variant?: keyof typeof VARIANT_COLORS;
}

/** The large pill for a screen's main action. */
export function ActionButton({ label, icon, variant = 'primary', style, ...touchableProps }: ActionButtonProps): ReactElement {
    const { palette } = useAppTheme();
    const { background, foreground } = VARIANT_COLORS[variant];
    return (
        <Touchable aria-label={label} {...touchableProps} style={[styles.button, { backgroundColor: palette[background] }, style]}>
            {icon && <AppIcon name={icon} color={foreground} />}
            <AppText variant="subheading" color={foreground} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: 28,
        borderRadius: RADIUS.pill,
    },
});
