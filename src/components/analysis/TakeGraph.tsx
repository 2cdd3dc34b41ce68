import { type ReactElement, useMemo, useState } from 'react';
import { clampValue } from '../../analysis/clampValue';
import { createTakeSource } from '../../analysis/frameSource';
import { DEFAULT_PITCH_RANGE, fitTakeRange } from '../../analysis/graph/pitchRange';
import type { NoteSegment } from '../../analysis/noteSegments';
import { findVoicedFrame } from '../../analysis/pitchFrame';
import type { TimeViewport } from '../../hooks/graph/timeViewport';
import { useAutoScroll } from '../../hooks/graph/useAutoScroll';
import type { NoteHighlight } from '../../hooks/take/useNoteHighlight';
import { usePlayheadScroll } from '../../hooks/take/usePlayheadScroll';
import type { Transport } from '../../hooks/take/useTransport';
import { Pill } from '../common/Pill';
import { describeGradeTotals, NO_PITCH_MESSAGE } from '../formatting/gradeTotals';
import { PitchGraph } from '../graph/PitchGraph';
import { HighlightStepper } from './HighlightStepper';
import { OverviewStrip } from './OverviewStrip';
import { Playhead } from './Playhead';
import { PointTooltip } from './PointTooltip';
import { SegmentLabels } from './SegmentLabels';
import type { LoadedTakeProps } from './TakeLoader';
import { ZoomSlider } from './ZoomSlider';

interface TakeGraphProps extends LoadedTakeProps {
    segments: NoteSegment[];
    viewport: TimeViewport;
    transport: Transport;
    highlight: NoteHighlight | null;
}

/** The graph of a saved take, with the overview strip and the zoom slider that move it. */
export function TakeGraph({
    take,
    frames,
    segments,
    viewport,
    transport: { player, isLooping },
    highlight,
}: TakeGraphProps): ReactElement {
    const { settings } = frames.tuning;
    const source = useMemo(() => createTakeSource(frames), [frames]);
    const [wholeRange] = useState(() => fitTakeRange(source, 0, take.durationMs, DEFAULT_PITCH_RANGE));
    const [tap, setTap] = useState<{ timeMs: number; toleranceMs: number } | null>(null);
    const selectedFrame = useMemo(() => tap && findVoicedFrame(frames, tap.timeMs, tap.toleranceMs), [frames, tap]);
    const autoScroll = useAutoScroll();
    usePlayheadScroll(viewport, player.positionMs, player.playingUri !== null && !isLooping && !autoScroll.isPaused);

    function selectPoint(timeMs: number, toleranceMs: number): void {
        setTap({ timeMs, toleranceMs });
        player.seek(findVoicedFrame(frames, timeMs, toleranceMs)?.tMs ?? clampValue(timeMs, 0, take.durationMs));
    }

    const moveCallbacks = {
        onMoveStart: autoScroll.pause,
        onMoveEnd: player.playingUri === null ? autoScroll.resume : autoScroll.resumeAfterDelay,
    };
    return (
        <>
            <PitchGraph
                summary={`Pitch graph of ${take.name}: ${describeGradeTotals(take.gradeTotals)}`}
                source={source}
                highlightedSegments={highlight?.segments}
                timeViewport={viewport}
                timeOrigin={0}
                initialRange={wholeRange}
                fitRange={fitTakeRange}
                gestures={{ ...moveCallbacks, onTap: selectPoint }}
                rightInset={0}
                controls={
                    <>
                        {segments.length === 0 && (
                            <Pill label={NO_PITCH_MESSAGE} icon="music-note-off" color="text" backgroundColor="surfaceVariant" />
                        )}
                        {highlight && <HighlightStepper highlight={highlight} settings={settings} />}
                    </>
                }
            >
                <SegmentLabels segments={segments} toleranceCents={settings.pureToleranceCents} />
                <Playhead positionMs={player.positionMs} />
                {selectedFrame && <PointTooltip key={selectedFrame.tMs} frame={selectedFrame} settings={settings} />}
            </PitchGraph>
            <OverviewStrip source={source} range={wholeRange} viewport={viewport} {...moveCallbacks} />
            <ZoomSlider viewport={viewport} positionMs={player.positionMs} />
        </>
    );
}
