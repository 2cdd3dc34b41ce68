import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import type { ColorToken } from '../../styles/palettes';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
    name: IconName;
    size?: number;
    color?: ColorToken;
}

export function AppIcon({ name, size = 24, color = 'textMuted' }: AppIconProps): ReactElement {
    const { palette } = useAppTheme();
    return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
