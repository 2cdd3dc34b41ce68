import { useCallback, useState } from 'react';
import { getDayStartMs } from '../../analysis/progress';
import { useScreenReturnEffect } from './useScreenReturnEffect';

function getTodayStartMs(): number {
    return getDayStartMs(new Date());
}

/** Returns today's local midnight. A tab stays mounted for days, so it is read again on each return to the screen. */
export function useToday(): number {
    const [todayStartMs, setTodayStartMs] = useState(getTodayStartMs);
    useScreenReturnEffect(useCallback(() => setTodayStartMs(getTodayStartMs()), []));
    return todayStartMs;
}
