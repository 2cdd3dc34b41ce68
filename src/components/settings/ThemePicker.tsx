import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { THEME_IDS, type ThemeId } from '../../storage/settings';
import { RADIUS, SPACING } from '../../styles/layout';
import { THEME_TOKENS } from '../../styles/palettes';
import { TYPEFACES } from '../../styles/typefaces';
import { CompactText } from '../common/AppText';
import { SectionTitle } from '../common/SectionTitle';
import { Touchable } from '../common/Touchable';

export function ThemePicker({
    selectedThemeId,
    onSelect,
}: {
    selectedThemeId: ThemeId;
    onSelect: (themeId: ThemeId) => void;
}): ReactElement {
    const activePalette = useAppTheme().palette;
    return (
        <View>
            <SectionTitle title="Theme" />
            <View role="radiogroup" aria-label="Theme" style={styles.row}>
                {THEME_IDS.map((themeId) => {
                    const { label, palette, typeface } = THEME_TOKENS[themeId];
                    const isSelected = themeId === selectedThemeId;
                    return (
                        <Touchable
                            key={themeId}
                            role="radio"
                            aria-label={label}
                            aria-checked={isSelected}
                            onPress={() => onSelect(themeId)}
                            style={styles.option}
                        >
                            <View
                                style={[
                                    styles.ring,
                                    { borderColor: isSelected ? activePalette.primary : activePalette.background },
                                ]}
                            >
                                <View
                                    style={[
                                        styles.preview,
                                        { borderColor: activePalette.outline, backgroundColor: palette.background },
                                    ]}
                                >
                                    <Svg
                                        width="100%"
                                        height="100%"
                                        viewBox="0 0 60 60"
                                        fill="none"
                                        strokeWidth={3.5}
                                        strokeLinecap="round"
                                    >
                                        <Path d="M9 42Q12 33 20 32" stroke={palette.flatFill} />
                                        <Path d="M25 30H35" stroke={palette.pureFill} />
                                        <Path d="M40 28Q48 27 51 18" stroke={palette.sharpFill} />
                                    </Svg>
                                </View>
                            </View>
                            <View style={styles.label}>
                                <CompactText
                                    variant="small"
                                    color={isSelected ? 'text' : 'textMuted'}
                                    style={{ fontFamily: TYPEFACES[typeface].bold }}
                                >
                                    {label}
                                </CompactText>
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 2, marginHorizontal: -SPACING.xs },
    option: { flex: 1, gap: SPACING.xs },
    ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.lg + 2 },
    preview: { height: 60, borderWidth: 1, borderRadius: RADIUS.lg - 2 },
    // The longest name is wider than its preview on a narrow phone, and its neighbours are short.
    label: { alignItems: 'center', marginHorizontal: -SPACING.md },
});
