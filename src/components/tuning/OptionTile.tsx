import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface OptionTileProps {
    label: string;
    caption?: string;
    isSelected: boolean;
    /** Sets how many tiles share a wrapping row. */
    flexBasis: DimensionValue;
    onPress: () => void;
}

export function OptionTile({ label, caption, isSelected, flexBasis, onPress }: OptionTileProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            aria-label={caption === undefined ? label : `${label}, ${caption}`}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
        >
            <CompactText variant="subheading" color={isSelected ? 'onPrimary' : 'text'}>
                {label}
            </CompactText>
            {caption !== undefined && (
                <CompactText variant="small" color={isSelected ? 'onPrimary' : 'textMuted'}>
                    {caption}
                </CompactText>
            )}
        </Touchable>
    );
}

const useStyles = createStylesHook((palette) => ({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.md,
        backgroundColor: palette.surfaceVariant,
    },
    selected: { backgroundColor: palette.primary },
}));
