import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import { AppIcon, type IconName } from './AppIcon';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    icon?: IconName;
    label: string;
    description?: string;
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** The whole row is the switch. */
export function SwitchRow({ icon, label, description, isOn, onChange }: SwitchRowProps): ReactElement {
    const styles = useStyles();
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));
    return (
        <Touchable
            role="switch"
            aria-label={label}
            accessibilityHint={description}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={styles.row}
        >
            {icon && <AppIcon name={icon} />}
            <RowLabel label={label} description={description} />
            <View style={[styles.track, isOn && styles.trackOn]}>
                <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
            </View>
        </Touchable>
    );
}

const useStyles = createStylesHook((palette) => ({
    row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    track: {
        width: 50,
        padding: 3,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
        borderColor: palette.textMuted,
        backgroundColor: palette.surfaceVariant,
    },
    trackOn: { borderColor: palette.primary, backgroundColor: palette.primary },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: palette.textMuted },
    thumbOn: { backgroundColor: palette.onPrimary },
}));
