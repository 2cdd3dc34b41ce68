import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { NoteBin } from '../../analysis/histogram';
import { yieldToEventLoop } from '../../services/scheduling';
import type { Take } from '../../storage/take';
import { useRuntime } from '../app/useRuntime';

const SUMMARIES_PER_STEP = 100;

/** Returns the note bins of each take, in the order of `takes`, or null while they load. Loads only while focused. */
export function useTakeSummaries(takes: readonly Take[]): NoteBin[][] | null {
    const { takeRepository } = useRuntime();
    const isFocused = useIsFocused();
    const [loaded, setLoaded] = useState<{ takes: readonly Take[]; summaries: NoteBin[][] } | null>(null);

    useEffect(() => {
        if (!isFocused) return;
        let isCancelled = false;

        async function loadSummaries(): Promise<void> {
            const summaries: NoteBin[][] = [];
            for (const take of takes) {
                // A take whose files are gone has no notes to add; Analysis explains that when it is opened.
                summaries.push(await takeRepository.loadNoteBins(take).catch(() => []));
                if (summaries.length % SUMMARIES_PER_STEP === 0) await yieldToEventLoop();
                if (isCancelled) return;
            }
            setLoaded({ takes, summaries });
        }

        loadSummaries();
        return () => {
            isCancelled = true;
        };
    }, [isFocused, takeRepository, takes]);

    return loaded?.takes === takes ? loaded.summaries : null;
}
