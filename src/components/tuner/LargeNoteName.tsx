import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NoteName } from '../../music/noteNames';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

/** The letter stays centred whatever follows it. The accidental is an icon, because the fonts have no ♯ or ♭. */
export const LargeNoteName = memo(function LargeNoteName({
    letter,
    accidental,
    octave,
    scale,
}: NoteName & { scale: number }): ReactElement {
    const sideWidth = 44 * scale;
    return (
        <View style={[styles.row, { paddingLeft: sideWidth }]}>
            <AppText variant="display" allowFontScaling={false} style={{ fontSize: 88 * scale, lineHeight: 104 * scale }}>
                {letter}
            </AppText>
            <View style={{ width: sideWidth }}>
                {accidental !== '' && (
                    <View style={[styles.positioned, { left: -8 * scale, top: 13 * scale }]}>
                        <AppIcon
                            name={accidental === '♯' ? 'music-accidental-sharp' : 'music-accidental-flat'}
                            size={sideWidth}
                            color="text"
                        />
                    </View>
                )}
                <AppText
                    variant="display"
                    color="textMuted"
                    allowFontScaling={false}
                    style={[
                        styles.positioned,
                        { left: 3 * scale, bottom: 12 * scale, fontSize: 34 * scale, lineHeight: 42 * scale },
                    ]}
                >
                    {octave}
                </AppText>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, positioned: { position: 'absolute' } });
