import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useLayoutSize } from '../../hooks/app/useLayoutSize';
import { registerDialog, unregisterDialog } from '../../state/dialogs/dialogsSlice';
import { useAppDispatch } from '../../state/hooks';
import { RADIUS, SPACING } from '../../styles/layout';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppText } from './AppText';
import { TextButton, type TextButtonProps } from './TextButton';

export interface DialogProps extends PropsWithChildren {
    title: string;
    dismissLabel?: string;
    onDismiss: () => void;
    action?: TextButtonProps;
    /** Stays in view under the scrolling `children`. */
    footer?: ReactNode;
    /** While true, only the dialog's own buttons close it. */
    hasUnsavedInput?: boolean;
}

const MAXIMUM_WIDTH = 440;
const HORIZONTAL_PADDING = 20;

/** A themed dialog that stays above the keyboard and scrolls its content. */
export function DialogFrame({
    title,
    dismissLabel = 'Done',
    onDismiss,
    action,
    footer,
    hasUnsavedInput = false,
    children,
}: DialogProps): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const [areaAboveKeyboard, handleLayout] = useLayoutSize();
    // Absolute sizes: on iOS, Paper splits this style between two nested views, which breaks percentages.
    const size = {
        width: Math.min(MAXIMUM_WIDTH, window.width - 2 * SPACING.md),
        maxHeight: (areaAboveKeyboard ?? window).height - insets.top - insets.bottom - 2 * SPACING.md,
    };

    useEffect(() => {
        dispatch(registerDialog());
        return () => void dispatch(unregisterDialog());
    }, [dispatch]);

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill} onLayout={handleLayout}>
                <Dialog
                    visible
                    onDismiss={onDismiss}
                    dismissable={!hasUnsavedInput}

                    style={[styles.dialog, size]}
                    testID="dialog"
                >
                    <View style={styles.title}>
                        <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}>
                            {title}
                        </AppText>
                    </View>
                    <ScrollView
                        style={styles.scrollArea}
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps="handled"
                        alwaysBounceVertical={false}
                    >
                        {children}
                    </ScrollView>
                    {footer && <View style={styles.footer}>{footer}</View>}
                    <View style={styles.actions}>
                        <TextButton label={dismissLabel} onPress={onDismiss} />
                        {action && <TextButton {...action} />}
                    </View>
                </Dialog>
            </View>
        </KeyboardAvoidingView>
    );
}

const useStyles = createStylesHook((palette) => ({
    fill: { flex: 1 },
    dialog: {
        alignSelf: 'center',
        marginHorizontal: 0,
        marginVertical: 0,
        borderRadius: RADIUS.xl,
        borderWidth: 1,
        borderColor: palette.outline,
    },
    title: { marginTop: 20, paddingHorizontal: HORIZONTAL_PADDING, paddingBottom: SPACING.md },
    scrollArea: { flexGrow: 0 },
    content: { gap: SPACING.sm, paddingHorizontal: HORIZONTAL_PADDING },
    footer: { paddingHorizontal: HORIZONTAL_PADDING, paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: palette.outline },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: SPACING.sm },
}));
