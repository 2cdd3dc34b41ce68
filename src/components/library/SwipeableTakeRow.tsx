import { memo, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { openAnalysis } from '../../hooks/app/navigation';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import type { Take } from '../../storage/take';
import { RADIUS, SPACING } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { CompactText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { TakeCard } from './TakeCard';
import { type TakeActionProps, TakeMenu } from './TakeMenu';

export const SwipeableTakeRow = memo(function SwipeableTakeRow({ take, onRename, onDelete }: TakeActionProps): ReactElement {
    const styles = useStyles();
    const swipeable = useRef<SwipeableMethods>(null);
    const [isOpen, setIsOpen] = useState(false);

    function runAction(action: (take: Take) => void): void {
        swipeable.current?.close();
        action(take);
    }

    function openTake(): void {
        // The end of a swipe can also arrive as a press.
        if (!isOpen) openAnalysis(take.id);
    }

    function renderActions(): ReactElement {
        return (
            <View aria-hidden={!isOpen} style={styles.actions}>
                <Touchable aria-label="Rename" onPress={() => runAction(onRename)} style={[styles.action, styles.rename]}>
                    <AppIcon name="pencil-outline" color="text" />
                    <CompactText variant="small" color="text">
                        Rename
                    </CompactText>
                </Touchable>
                <Touchable aria-label="Delete" onPress={() => runAction(onDelete)} style={[styles.action, styles.delete]}>
                    <AppIcon name="trash-can-outline" color="onRecord" />
                    <CompactText variant="small" color="onRecord">
                        Delete
                    </CompactText>
                </Touchable>
            </View>
        );
    }

    return (
        <Swipeable
            ref={swipeable}
            testID={`take-row-${take.id}`}
            overshootRight={false}
            renderRightActions={renderActions}
            onSwipeableOpenStartDrag={() => setIsOpen(true)}
            onSwipeableClose={() => setIsOpen(false)}
            containerStyle={styles.container}
            childrenContainerStyle={styles.card}
        >
            <TakeCard take={take} onPress={openTake} />
            <View style={styles.menu}>
                <TakeMenu take={take} onRename={onRename} onDelete={onDelete} />
            </View>
        </Swipeable>
    );
});

const useStyles = createStylesHook((palette) => ({
    container: { borderRadius: RADIUS.lg },
    card: { backgroundColor: palette.surface },
    menu: { position: 'absolute', top: SPACING.sm, right: 0 },
    actions: { flexDirection: 'row' },
    action: { width: 76, alignItems: 'center', gap: SPACING.xs },
    rename: { backgroundColor: palette.surfaceVariant },
    delete: { backgroundColor: palette.record },
}));
