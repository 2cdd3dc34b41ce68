import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectIsDialogOpen } from '../../state/dialogs/dialogsSlice';
import { useAppSelector } from '../../state/hooks';

/** Hides the screens from screen readers while a dialog is open. Paper does that on iOS only. */
export function DialogBackground({ children }: PropsWithChildren): ReactElement {
    const isDialogOpen = useAppSelector(selectIsDialogOpen);
    // A collapsable view would enter and leave the native tree with `aria-hidden`, and reparent every screen.
    return (
        <View aria-hidden={isDialogOpen} collapsable={false} style={styles.screens}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
