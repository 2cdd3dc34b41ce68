import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    label: string;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** Paper's segmented buttons are 40 dp high; these meet the 48 dp touch target. */
export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}
                    >
                        {isSelected && <View style={styles.indicator} />}
                        <AppText
                            variant="label"
                            color={isSelected ? 'onPrimary' : 'text'}
                            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    group: { flexDirection: 'row', borderWidth: 1, borderRadius: RADIUS.pill, borderColor: palette.outline },
    segment: { flex: 1, alignItems: 'center' },
    indicator: { position: 'absolute', inset: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: palette.primary },
}));
