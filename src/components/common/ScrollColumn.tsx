import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { LIST_MAXIMUM_WIDTH, SPACING } from '../../styles/layout';

export const CENTERED_COLUMN_STYLE: ViewStyle = {
    width: '100%',
    maxWidth: LIST_MAXIMUM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
};

/** A scrolling column of cards, centred on wide screens. */
export function ScrollColumn({ children }: PropsWithChildren): ReactElement {
    return <ScrollView contentContainerStyle={[CENTERED_COLUMN_STYLE, styles.content]}>{children}</ScrollView>;
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingBottom: SPACING.lg } });
