import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVoicedMs } from '../../analysis/gradeTotals';
import { mergeNoteBins, type NoteBin } from '../../analysis/histogram';
import { isLongEnoughToJudge } from '../../analysis/weakNotes';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useTakeValues } from '../../hooks/take/useTakeValues';
import type { Take } from '../../storage/take';
import { SPACING } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionTitle } from '../common/SectionTitle';
import { NoteDetailsDialog } from './NoteDetailsDialog';
import { TendencyGrid } from './TendencyGrid';

const MINIMUM_SUSTAINED_MS = 150;

/** Prefers a take that sustains the note to a newer one in which a slur only passes through it. */
function findLatestTake(takes: Take[], summaries: NoteBin[][], noteIndex: number): Take {
    const bins = summaries.map((summary) => summary.find((bin) => bin.noteIndex === noteIndex));
    const sustainedIndex = bins.findIndex((bin) => bin !== undefined && getVoicedMs(bin) >= MINIMUM_SUSTAINED_MS);
    return takes[sustainedIndex >= 0 ? sustainedIndex : bins.findIndex((bin) => bin !== undefined)];
}

/** `takes` is newest first. */
export function Tendencies({ takes }: { takes: Take[] }): ReactElement {
    const { takeRepository } = useRuntime();
    // A take whose files are gone has no notes to add. Analysis explains that when the take is opened.
    const loadSummary = useCallback((take: Take) => takeRepository.loadNoteBins(take).catch(() => []), [takeRepository]);
    const summaries = useTakeValues(takes, loadSummary);
    const bins = useMemo(() => mergeNoteBins(summaries?.flat() ?? []).filter(isLongEnoughToJudge), [summaries]);
    const [selectedNoteIndex, setSelectedNoteIndex] = useState<number | null>(null);
    const selectedBin = bins.find((bin) => bin.noteIndex === selectedNoteIndex);

    return (
        <View>
            <SectionTitle title="Your tendencies, in cents" />
            <Card>
                {bins.length > 0 ? (
                    <TendencyGrid bins={bins} onSelect={setSelectedNoteIndex} />
                ) : (
                    <AppText color="textMuted" style={styles.message}>
                        {summaries === null ? 'Adding up your notes…' : 'No note has been held long enough to judge yet.'}
                    </AppText>
                )}
            </Card>
            {selectedBin && summaries && (
                <NoteDetailsDialog
                    bin={selectedBin}
                    latestTake={findLatestTake(takes, summaries, selectedBin.noteIndex)}
                    onDismiss={() => setSelectedNoteIndex(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ message: { padding: SPACING.lg } });
