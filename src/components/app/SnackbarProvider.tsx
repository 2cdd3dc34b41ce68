import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SnackbarContext } from '../../hooks/app/useSnackbar';
import { LIST_MAXIMUM_WIDTH, RADIUS, SPACING } from '../../styles/layout';

const DURATION_MS = 5000;

/** Clears the tab bar with the Record button, and the transport of Analysis. */
const BOTTOM_OFFSET = 136;

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
    const [snackbar, setSnackbar] = useState({ id: 0, message: '', isVisible: false });
    const showSnackbar = useCallback((message: string) => {
        setSnackbar(({ id }) => ({ id: id + 1, message, isVisible: true }));
        AccessibilityInfo.announceForAccessibility(message);
    }, []);

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            <Snackbar
                key={snackbar.id}
                visible={snackbar.isVisible}
                duration={DURATION_MS}
                onDismiss={() => setSnackbar({ ...snackbar, isVisible: false })}
                accessibilityLiveRegion="none"
                wrapperStyle={styles.wrapper}
                style={styles.snackbar}
            >
                {snackbar.message}
            </Snackbar>
        </SnackbarContext>
    );
}

const styles = StyleSheet.create({
    wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: LIST_MAXIMUM_WIDTH },
    snackbar: { borderRadius: RADIUS.md, marginHorizontal: SPACING.lg },
});
