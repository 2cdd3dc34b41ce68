import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useWindowClass } from '../../hooks/app/useWindowClass';
import { RADIUS, SPACING } from '../../styles/layout';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

export interface MessageContent {
    icon: IconName;
    title: string;
    message: string;
}

/** An empty, blocked or error state. `children` is the action that leads out of it. */
export function MessageView({ icon, title, message, children }: PropsWithChildren<MessageContent>): ReactElement {
    const styles = useStyles();
    const iconSize = useWindowClass().isShort ? 32 : 52;
    return (
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <View style={[styles.circle, { width: 2 * iconSize, height: 2 * iconSize }]}>
                <AppIcon name={icon} size={iconSize} />
            </View>
            <View style={styles.texts}>
                <AppText role="heading" variant="heading" style={styles.centered}>
                    {title}
                </AppText>
                <AppText color="textMuted" style={styles.centered}>
                    {message}
                </AppText>
            </View>
            {children}
        </ScrollView>
    );
}

const useStyles = createStylesHook((palette) => ({
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: SPACING.lg },
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, backgroundColor: palette.surface },
    texts: { maxWidth: 320, gap: SPACING.sm },
    centered: { textAlign: 'center' },
}));
