import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** Returns a view's size (null before its first layout) and its `onLayout` handler. A hidden view keeps its last size. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);
    const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    }, []);
    return [size, handleLayout];
}
