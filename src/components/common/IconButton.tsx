import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import type { ColorToken } from '../../styles/palettes';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
    icon: IconName;
    label: string;
    color?: ColorToken;
    backgroundColor?: ColorToken;
}

const CIRCLE_SIZE = 36;

export function IconButton({
    icon,
    label,
    color = 'text',
    backgroundColor,
    style,
    ...touchableProps
}: IconButtonProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
            {backgroundColor && <View style={[styles.circle, { backgroundColor: palette[backgroundColor] }]} />}
            <AppIcon name={icon} color={color} size={backgroundColor ? 20 : 24} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center' },
    circle: { position: 'absolute', width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: CIRCLE_SIZE / 2 },
});
