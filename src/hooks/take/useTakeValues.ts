import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { yieldToEventLoop } from '../../services/scheduling';
import type { Take } from '../../storage/take';

const STEP_DURATION_MS = 25;

/**
 * Reads one value from each take's files, in short steps so that a large library does not freeze the screen. Returns the
 * values in the order of `takes`, or null while they load. `loadValue` is stable and never rejects.
 */
export function useTakeValues<Value>(takes: readonly Take[], loadValue: (take: Take) => Value | Promise<Value>): Value[] | null {
    const isFocused = useIsFocused();
    const [loaded, setLoaded] = useState<{ takes: readonly Take[]; values: Value[] } | null>(null);

    useEffect(() => {
        if (!isFocused) return;
        let isCancelled = false;

        async function loadValues(): Promise<void> {
            const values: Value[] = [];
            let stepStartMs = Date.now();
            for (const take of takes) {
                values.push(await loadValue(take));
                if (Date.now() - stepStartMs >= STEP_DURATION_MS) {
                    await yieldToEventLoop();
                    stepStartMs = Date.now();
                }
                if (isCancelled) return;
            }
            setLoaded({ takes, values });
        }

        void loadValues();
        return () => {
            isCancelled = true;
        };
    }, [isFocused, loadValue, takes]);

    return loaded?.takes === takes ? loaded.values : null;
}
