import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/layout';

/** Fills the screen above a fixed `footer`, and scrolls only when `children` do not fit. */
export function OneColumn({ footer, children }: PropsWithChildren<{ footer: ReactNode }>): ReactElement {
    return (
        <>
            <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
                {children}
            </ScrollView>
            <View style={styles.footer}>{footer}</View>
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
    footer: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
