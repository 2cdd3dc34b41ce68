import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppText, type AppTextProps } from './AppText';
import { HeaderBar } from './HeaderBar';

interface ScreenHeaderProps extends PropsWithChildren {
    title: string;
    subtitle?: string;
    hasBackButton?: boolean;
}

export function HeaderText(props: AppTextProps): ReactElement {
    return (
        <AppText variant="caption" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar} {...props} />
    );
}

/** `children` sit at the end of the row. */
export function ScreenHeader({ title, subtitle, hasBackButton, children }: ScreenHeaderProps): ReactElement {
    return (
        <HeaderBar hasBackButton={hasBackButton}>
            <View style={subtitle === undefined ? styles.title : styles.titleWithSubtitle}>
                <HeaderText role="heading" variant={subtitle === undefined ? 'title' : 'heading'}>
                    {title}
                </HeaderText>
                {subtitle !== undefined && <HeaderText>{subtitle}</HeaderText>}
            </View>
            {children}
        </HeaderBar>
    );
}

const styles = StyleSheet.create({ title: { flexGrow: 1 }, titleWithSubtitle: { flex: 1 } });
