import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openHistogram } from '../../hooks/app/navigation';
import { useWindowClass } from '../../hooks/app/useWindowClass';
import type { Take } from '../../storage/take';
import { SPACING } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { HeaderBar } from '../common/HeaderBar';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { HeaderText } from '../common/ScreenHeader';
import { Touchable } from '../common/Touchable';
import { formatTakeDetails } from '../formatting/time';
import { RenameDialog } from '../library/RenameDialog';

export function AnalysisHeader({ take }: { take: Take }): ReactElement {
    const { isNarrow } = useWindowClass();
    const [isRenaming, setIsRenaming] = useState(false);
    const details = `${formatTakeDetails(take)} · ${take.purePct}%\u00A0pure`;

    return (
        <HeaderBar hasBackButton>
            <Touchable
                aria-label={`Rename ${take.name}`}
                accessibilityHint={details}
                onPress={() => setIsRenaming(true)}
                style={styles.title}
            >
                <View style={styles.nameRow}>
                    <HeaderText variant="heading" style={styles.name}>
                        {take.name}
                    </HeaderText>
                    <AppIcon name="pencil-outline" size={18} color="onHeader" />
                </View>
                <HeaderText numberOfLines={2} style={styles.details}>
                    {details}
                </HeaderText>
            </Touchable>
            {isNarrow ? (
                <IconButton
                    icon="chart-bar"
                    label="Histogram"
                    color="onHeader"
                    onPress={() => openHistogram(take.id)}
                    style={styles.iconButton}
                />
            ) : (
                <Touchable aria-label="Histogram" onPress={() => openHistogram(take.id)}>
                    <Pill label="Histogram" icon="chart-bar" color="onHeader" />
                </Touchable>
            )}
            {isRenaming && <RenameDialog take={take} onDismiss={() => setIsRenaming(false)} />}
        </HeaderBar>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1, paddingVertical: SPACING.xs },
    nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { flexShrink: 1 },
    details: { fontSize: 12 },
    iconButton: { marginRight: -SPACING.md },
});
