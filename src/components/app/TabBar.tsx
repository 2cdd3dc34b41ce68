import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
    { routeName: 'index', label: 'Tuner', icon: 'gauge' },
    { routeName: 'library', label: 'Library', icon: 'playlist-music' },
    { routeName: 'progress', label: 'Progress', icon: 'chart-timeline-variant' },
    { routeName: 'settings', label: 'Settings', icon: 'cog' },
];

/** VoiceOver has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();
    return (
        <View
            role="tablist"
            style={[styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }]}
        >
            {TABS.map(({ routeName, label, icon }) => {
                const isSelected = state.routes[state.index].name === routeName;
                const color = isSelected ? 'text' : 'textMuted';
                return (
                    <Touchable
                        key={routeName}
                        role={TAB_ROLE}
                        aria-label={label}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(routeName)}
                        style={styles.tab}
                    >
                        <View style={styles.icon}>
                            {isSelected && <View style={styles.indicator} />}
                            <AppIcon name={icon} color={color} />
                        </View>
                        <AppText variant="small" color={color} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}>
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    bar: {
        flexDirection: 'row',
        justifyContent: 'center',
        borderTopWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.surface,
    },
    tab: { flex: 1, maxWidth: 150, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
    icon: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
    indicator: { position: 'absolute', inset: 0, borderRadius: RADIUS.lg, backgroundColor: palette.surfaceVariant },
}));
