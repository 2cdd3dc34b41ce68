import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/layout';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeBannerProps {
    icon: IconName;
    message: string;
    action?: TextButtonProps;
}

/** A message that stays until the player acts on it, unlike the snackbar. */
export function NoticeBanner({ icon, message, action }: NoticeBannerProps): ReactElement {
    const styles = useStyles();
    useAnnouncement(message, null);
    return (
        <View style={styles.banner}>
            <AppIcon name={icon} size={20} />
            <AppText role="alert" variant="caption" style={styles.message}>
                {message}
            </AppText>
            {action && <TextButton {...action} />}
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    banner: {
        minHeight: TOUCH_TARGET_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: SPACING.xs,
        paddingLeft: SPACING.md,
        borderRadius: RADIUS.md,
        backgroundColor: palette.surfaceVariant,
    },
    message: { flex: 1, padding: SPACING.sm },
}));
