import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/app/useAppTheme';

interface ScreenProps extends PropsWithChildren {
    header: ReactElement;
    /** The tab bar covers the bottom inset. */
    hasTabBar?: boolean;
}

export function Screen({ header, hasTabBar = false, children }: ScreenProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const padding = { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: hasTabBar ? 0 : insets.bottom };
    return (
        <View style={styles.screen}>
            {header}
            <View style={[styles.body, padding]}>{children}</View>
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    screen: { flex: 1, backgroundColor: palette.background },
    body: { flex: 1 },
}));
