import type { ReactElement } from 'react';
import type { NoteBin } from '../../analysis/histogram';
import { openAnalysis } from '../../hooks/app/navigation';
import { useSettings } from '../../hooks/app/useSettings';
import { formatNoteName } from '../../music/noteNames';
import type { Take } from '../../storage/take';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { describeDeviation } from '../formatting/cents';
import { formatDay } from '../formatting/time';
import { GradeSummary } from '../histogram/GradeSummary';

interface NoteDetailsDialogProps {
    bin: NoteBin;
    latestTake: Take;
    onDismiss: () => void;
}

export function NoteDetailsDialog({ bin, latestTake, onDismiss }: NoteDetailsDialogProps): ReactElement {
    const settings = useSettings();

    function openLatestTake(): void {
        onDismiss();
        openAnalysis(latestTake.id, { noteIndex: bin.noteIndex });
    }

    return (
        <AppDialog
            title={`${formatNoteName(bin.noteIndex, settings)} is ${describeDeviation(bin.meanCents)} on average`}
            dismissLabel="Close"
            onDismiss={onDismiss}
            action={{ label: 'Open latest take', onPress: openLatestTake }}
        >
            <GradeSummary totals={bin} />
            <AppText variant="caption" color="textMuted">
                Last played in “{latestTake.name}” · {formatDay(latestTake.createdAt)}
            </AppText>
        </AppDialog>
    );
}
