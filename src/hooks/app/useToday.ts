import dayjs from 'dayjs';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

function getTodayStartMs(): number {
    return dayjs().startOf('day').valueOf();
}

/** Returns today's local midnight. A tab stays mounted for days, so it is read again on each return to the screen. */
export function useToday(): number {
    const [todayStartMs, setTodayStartMs] = useState(getTodayStartMs);
    useFocusEffect(
        useCallback(() => {
            const updateToday = (): void => setTodayStartMs(getTodayStartMs());
            const subscription = AppState.addEventListener('change', updateToday);
            updateToday();
            return () => subscription.remove();
        }, [])
    );
    return todayStartMs;
}
