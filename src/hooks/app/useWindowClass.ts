import { useWindowDimensions } from 'react-native';
import { SIDE_COLUMN_WIDTH, SPACING, TABLET_MINIMUM_SIZE } from '../../styles/layout';

export interface WindowClass {
    hasTwoColumns: boolean;
    isNarrow: boolean;
    isShort: boolean;
}

const NARROW_WIDTH = 370;
const SHORT_HEIGHT = 700;

/** Below this width, the graph would be narrower than the side column. */
const TWO_COLUMN_WIDTH = 2 * SIDE_COLUMN_WIDTH + 3 * SPACING.lg;

export function useWindowClass(): WindowClass {
    const { width, height } = useWindowDimensions();
    return {
        hasTwoColumns: height >= TABLET_MINIMUM_SIZE && width >= TWO_COLUMN_WIDTH,
        isNarrow: width < NARROW_WIDTH,
        isShort: height < SHORT_HEIGHT,
    };
}
