import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import type { ColorToken } from '../../styles/palettes';
import { MAXIMUM_FONT_SCALE, type TextVariant } from '../../styles/textStyles';

export interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorToken;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactElement {
    const { palette, textStyles } = useAppTheme();
    return (
        <Text
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.content}
            {...textProps}
            style={[textStyles[variant], { color: palette[color] }, style]}
        />
    );
}

/** One line of text in a part with little room to grow, such as a chart, a table or a pill. */
export function CompactText(props: AppTextProps): ReactElement {
    return (
        <AppText variant="axis" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.compact} {...props} />
    );
}
