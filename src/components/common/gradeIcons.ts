import type { Grade } from '../../music/grades';
import type { IconName } from './AppIcon';

export const GRADE_ICONS: Record<Grade, IconName> = { FLAT: 'arrow-down', PURE: 'check', SHARP: 'arrow-up' };
