import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { getVoicedMs } from '../../analysis/gradeTotals';
import { filterByPeriod } from '../../analysis/progress';
import { useSettings } from '../../hooks/app/useSettings';
import { useToday } from '../../hooks/app/useToday';
import { INSTRUMENTS } from '../../music/instruments';
import { useAppSelector } from '../../state/hooks';
import { selectTakes } from '../../state/takes/takesSlice';
import { MessageView } from '../common/MessageView';
import { RecordButton } from '../common/RecordButton';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { CENTERED_COLUMN_STYLE, ScrollColumn } from '../common/ScrollColumn';
import { SegmentedControl } from '../common/SegmentedControl';
import { TakeListLoader } from '../library/TakeListLoader';
import { InstrumentButton } from '../tuning/InstrumentButton';
import { DailyScoreCard } from './DailyScoreCard';
import { Tendencies } from './Tendencies';

const PERIOD_OPTIONS = [
    { value: 7, label: '7 days' },
    { value: 30, label: '30 days' },
    { value: null, label: 'All' },
];

export function ProgressScreen(): ReactElement {
    const { instrument } = useSettings();
    const allTakes = useAppSelector(selectTakes);
    const todayStartMs = useToday();
    const [dayCount, setDayCount] = useState<number | null>(30);
    const instrumentLabel = INSTRUMENTS[instrument].label;

    const instrumentTakes = useMemo(
        () =>
            allTakes.filter(
                (take) =>
                    take.status === 'SAVED' && take.settingsSnapshot.instrument === instrument && getVoicedMs(take.gradeTotals) > 0
            ),
        [allTakes, instrument]
    );
    const takes = useMemo(
        () => filterByPeriod(instrumentTakes, dayCount, new Date(todayStartMs)),
        [instrumentTakes, dayCount, todayStartMs]
    );

    return (
        <Screen
            header={
                <ScreenHeader title="Progress">
                    <InstrumentButton />
                </ScreenHeader>
            }
            hasTabBar
        >
            <TakeListLoader>
                {instrumentTakes.length > 0 && (
                    <View style={CENTERED_COLUMN_STYLE}>
                        <SegmentedControl label="Period" options={PERIOD_OPTIONS} value={dayCount} onChange={setDayCount} />
                    </View>
                )}
                {takes.length > 0 ? (
                    <ScrollColumn>
                        <DailyScoreCard takes={takes} todayStartMs={todayStartMs} />
                        <Tendencies takes={takes} />
                    </ScrollColumn>
                ) : (
                    <MessageView
                        icon="chart-timeline-variant"
                        title={instrumentTakes.length > 0 ? `No takes in the last ${dayCount} days` : 'No progress to show yet'}
                        message={`Record a take with “${instrumentLabel}” chosen to see your score by day and the tendency of each note.`}
                    >
                        <RecordButton />
                    </MessageView>
                )}
            </TakeListLoader>
        </Screen>
    );
}
