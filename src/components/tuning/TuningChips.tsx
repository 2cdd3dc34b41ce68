import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useWindowClass } from '../../hooks/app/useWindowClass';
import { RADIUS } from '../../styles/layout';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { getTuningLabels, getTuningValues, TUNING_FIELD_NAMES, type TuningField } from '../formatting/tuningLabels';
import type { TuningEditorProps } from './selectorProps';
import { TuningSelector } from './TuningSelector';

/** Chips that do not fit in one row wrap in pairs. */
const FIELD_PAIRS: TuningField[][] = [
    ['temperament', 'tonic'],
    ['scale', 'aRefHz'],
];

export function TuningChips({ settings, onChange }: TuningEditorProps): ReactElement {
    const styles = useStyles();
    const { isNarrow } = useWindowClass();
    const [openField, setOpenField] = useState<TuningField | null>(null);
    const labels = getTuningLabels(settings);
    const values = getTuningValues(settings);

    function renderChip(field: TuningField): ReactElement {
        return (
            <Touchable
                key={field}
                aria-label={`${TUNING_FIELD_NAMES[field]}, ${values[field]}`}
                onPress={() => setOpenField(field)}
                style={styles.target}
            >
                <View style={styles.chip}>
                    <AppText variant="captionBold" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}>
                        {labels[field]}
                    </AppText>
                    {!isNarrow && (
                        <View style={styles.caret}>
                            <AppIcon name="menu-down" size={20} />
                        </View>
                    )}
                </View>
            </Touchable>
        );
    }

    return (
        <View style={styles.chips}>
            {FIELD_PAIRS.map((fields) => (
                <View key={fields[0]} style={styles.pair}>
                    {fields.map(renderChip)}
                </View>
            ))}
            {openField && (
                <TuningSelector field={openField} settings={settings} onChange={onChange} onDismiss={() => setOpenField(null)} />
            )}
        </View>
    );
}

const CHIP_GAP = 6;

const useStyles = createStylesHook((palette) => ({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
    pair: { flexGrow: 1, flexDirection: 'row', gap: CHIP_GAP },
    target: { flexGrow: 1 },
    chip: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderWidth: 1,
        borderRadius: RADIUS.md,
        borderColor: palette.outline,
        backgroundColor: palette.surface,
    },
    caret: { marginRight: -6 },
}));
