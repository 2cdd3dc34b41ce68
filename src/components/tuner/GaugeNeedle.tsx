import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { clampValue } from '../../analysis/clampValue';
import type { TunerReading } from '../../analysis/tunerReading';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { GRADE_FILL_TOKENS } from '../../styles/colors';
import { RADIUS } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { DIAL_RADIUS, FULL_SCALE_CENTS, PIVOT_X, PIVOT_Y, RADIANS_PER_CENT } from './gaugeGeometry';

const NEEDLE_LENGTH = 54;
const NEEDLE_WIDTH = 5;
const CENTER_RADIUS = DIAL_RADIUS - 21;
const NEEDLE_TIMING = { duration: 160, easing: Easing.out(Easing.quad) };

/** The needle stops at full scale; beyond that, a chevron beside it points outwards. */
export function GaugeNeedle({ reading, scale }: { reading: TunerReading; scale: number }): ReactElement {
    const { palette } = useAppTheme();
    const color = GRADE_FILL_TOKENS[reading.grade];
    const targetAngle = clampValue(reading.cents, -FULL_SCALE_CENTS, FULL_SCALE_CENTS) * RADIANS_PER_CENT;
    const angle = useDerivedValue(() => withTiming(targetAngle, NEEDLE_TIMING));
    const rotation = useAnimatedStyle(() => ({
        transform: [{ translateY: CENTER_RADIUS * scale }, { rotate: `${angle.get()}rad` }, { translateY: -CENTER_RADIUS * scale }],
    }));

    const size = NEEDLE_LENGTH * scale;
    const frame = {
        left: PIVOT_X * scale - size / 2,
        top: (PIVOT_Y - CENTER_RADIUS) * scale - size / 2,
        width: size,
        height: size,
    };
    const side = reading.cents > 0 ? 'right' : 'left';
    return (
        <Animated.View style={[styles.frame, frame, rotation]}>
            <View style={[styles.needle, { width: NEEDLE_WIDTH * scale, backgroundColor: palette[color] }]} />
            {Math.abs(reading.cents) > FULL_SCALE_CENTS && (
                <View testID="off-scale-marker" style={{ position: 'absolute', [side]: 0 }}>
                    <AppIcon name={`chevron-double-${side}`} size={24 * scale} color={color} />
                </View>
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
    needle: { flex: 1, borderRadius: RADIUS.pill },
});
