import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { findNoteSegments, type NoteSegment } from '../../analysis/noteSegments';
import { createHighlightParams } from '../../hooks/app/navigation';
import { useWindowClass } from '../../hooks/app/useWindowClass';
import { MINIMUM_SPAN_MS, setViewport, useTimeViewport } from '../../hooks/graph/timeViewport';
import { useNoteHighlight } from '../../hooks/take/useNoteHighlight';
import { useTakeTuning } from '../../hooks/take/useTakeTuning';
import { useTransport } from '../../hooks/take/useTransport';
import { OneColumn } from '../common/OneColumn';
import { Screen } from '../common/Screen';
import { TwoColumns } from '../common/TwoColumns';
import { TuningChips } from '../tuning/TuningChips';
import { AnalysisHeader } from './AnalysisHeader';
import { AnalysisNotice } from './AnalysisNotice';
import { SideHistogram } from './SideHistogram';
import { TakeGraph } from './TakeGraph';
import type { LoadedTakeProps } from './TakeLoader';
import { TransportControls } from './TransportControls';
import { VibratoToggle } from './VibratoToggle';

/** A highlighted segment fills at most this fraction of the view. */
const SEGMENT_WIDTH_FRACTION = 0.4;

export function AnalysisScreen({ take, frames }: LoadedTakeProps): ReactElement {
    const { hasTwoColumns } = useWindowClass();
    const { settings, changeTuning, resetTuning } = useTakeTuning(take);
    const wholeSpanMs = Math.max(take.durationMs, MINIMUM_SPAN_MS);
    const viewport = useTimeViewport(wholeSpanMs, wholeSpanMs, wholeSpanMs);
    const transport = useTransport(take, frames, viewport);
    const segments = useMemo(() => findNoteSegments(frames), [frames]);

    function showSegment({ startMs, endMs }: NoteSegment): void {
        setViewport(viewport, (endMs - startMs) / SEGMENT_WIDTH_FRACTION, (startMs + endMs) / 2, 0.5);
        transport.player.seek(startMs);
    }
    const highlight = useNoteHighlight(segments, showSegment);

    const chips = <TuningChips settings={settings} onChange={changeTuning} />;
    const notice = <AnalysisNotice take={take} transport={transport} onResetTuning={resetTuning} />;
    const graph = (
        <TakeGraph
            take={take}
            frames={frames}
            segments={segments}
            viewport={viewport}
            transport={transport}
            highlight={highlight}
        />
    );
    const controls = (
        <TransportControls transport={transport} durationMs={take.durationMs}>
            <VibratoToggle settings={settings} onChange={changeTuning} />
        </TransportControls>
    );

    return (
        <Screen header={<AnalysisHeader take={take} />}>
            {hasTwoColumns ? (
                <TwoColumns
                    sideColumn={
                        <>
                            {chips}
                            {notice}
                            <SideHistogram frames={frames} onSelect={(filter) => router.setParams(createHighlightParams(filter))} />
                            {controls}
                        </>
                    }
                >
                    {graph}
                </TwoColumns>
            ) : (
                <OneColumn footer={controls}>
                    {chips}
                    {notice}
                    {graph}
                </OneColumn>
            )}
        </Screen>
    );
}
