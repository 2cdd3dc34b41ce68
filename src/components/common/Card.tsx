import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { RADIUS } from '../../styles/layout';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
    const styles = useStyles();
    return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStylesHook((palette) => ({
    card: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: palette.surface },
}));
