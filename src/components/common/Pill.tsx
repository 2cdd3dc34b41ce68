import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import type { ColorToken } from '../../styles/palettes';
import { AppIcon, type IconName } from './AppIcon';
import { CompactText } from './AppText';

interface PillProps {
    label: string;
    icon?: IconName;
    color: ColorToken;
    /** Without it, the pill is outlined in `color`. */
    backgroundColor?: ColorToken;
}

export function Pill({ label, icon, color, backgroundColor }: PillProps): ReactElement {
    const { palette } = useAppTheme();
    const colors = { borderColor: palette[backgroundColor ?? color], backgroundColor: backgroundColor && palette[backgroundColor] };
    return (
        <View style={[styles.pill, icon && styles.pillWithIcon, colors]}>
            {icon && <AppIcon name={icon} size={16} color={color} />}
            <CompactText variant="captionBold" color={color} style={styles.label}>
                {label}
            </CompactText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        minHeight: 30,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.md,
        borderWidth: 1,
        borderRadius: RADIUS.pill,
    },
    pillWithIcon: { paddingLeft: 10 },
    label: { flexShrink: 1 },
});
