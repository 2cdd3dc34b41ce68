import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import type { Take } from '../../storage/take';
import { RADIUS } from '../../styles/layout';
import { IconButton } from '../common/IconButton';

export interface TakeActionProps {
    take: Take;
    onRename: (take: Take) => void;
    onDelete: (take: Take) => void;
}

export function TakeMenu({ take, onRename, onDelete }: TakeActionProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);

    useEffect(() => {
        if (!isOpen) return;
        // Paper closes the menu on Android's Back, but lets the press continue to the navigator.
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
        return () => subscription.remove();
    }, [isOpen]);

    function runAction(action: (take: Take) => void): void {
        setIsOpen(false);
        action(take);
    }

    const button = (
        <IconButton
            icon="dots-vertical"
            label={`Actions for ${take.name}`}
            color="textMuted"
            aria-expanded={isOpen}
            onPress={() => setIsOpen(true)}
        />
    );
    // A closed Menu still runs an animation and listens to the keyboard, which is too much for each row of a long list.
    if (!isOpen) return button;

    return (
        <Menu visible anchor={button} onDismiss={() => setIsOpen(false)} contentStyle={styles.menu}>
            <Menu.Item
                leadingIcon="pencil-outline"
                title="Rename"
                accessibilityLabel="Rename"
                onPress={() => runAction(onRename)}
            />
            <Menu.Item
                leadingIcon="trash-can-outline"
                title="Delete"
                accessibilityLabel="Delete"
                onPress={() => runAction(onDelete)}
            />
        </Menu>
    );
}

const styles = StyleSheet.create({ menu: { borderRadius: RADIUS.md } });
