import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '../../hooks/app/navigation';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { SPACING } from '../../styles/layout';
import { IconButton } from './IconButton';

/** The row under the status bar, in the theme's header colour. */
export function HeaderBar({ hasBackButton = false, children }: PropsWithChildren<{ hasBackButton?: boolean }>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
            <View testID="header" style={styles.row}>
                {hasBackButton && (
                    <IconButton icon="arrow-left" label="Back" color="onHeader" onPress={navigateBack} style={styles.back} />
                )}
                {children}
            </View>
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    bar: { backgroundColor: palette.header },
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
    back: { marginLeft: -SPACING.md, marginRight: -SPACING.sm },
}));
