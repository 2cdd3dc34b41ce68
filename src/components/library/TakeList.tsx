import { type ReactElement, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/app/useToday';
import { useDeleteTake } from '../../hooks/take/useDeleteTake';
import type { Take } from '../../storage/take';
import { RADIUS, SPACING } from '../../styles/layout';
import { RecordButton } from '../common/RecordButton';
import { CENTERED_COLUMN_STYLE } from '../common/ScrollColumn';
import { SectionTitle } from '../common/SectionTitle';
import { DamagedTakeCard } from './DamagedTakeCard';
import { RenameDialog } from './RenameDialog';
import { SwipeableTakeRow } from './SwipeableTakeRow';

function groupByDay(takes: Take[], todayStartMs: number): { key: string; data: Take[] }[] {
    const isFromToday = (take: Take): boolean => Date.parse(take.createdAt) >= todayStartMs;
    return [
        { key: 'Today', data: takes.filter(isFromToday) },
        { key: 'Earlier', data: takes.filter((take) => !isFromToday(take)) },
    ].filter(({ data }) => data.length > 0);
}

export function TakeList({ takes }: { takes: Take[] }): ReactElement {
    const todayStartMs = useToday();
    const sections = useMemo(() => groupByDay(takes, todayStartMs), [takes, todayStartMs]);
    const [takeToRename, setTakeToRename] = useState<Take | null>(null);
    const deleteTake = useDeleteTake();

    return (
        <>
            <SectionList
                // A new day changes the "Today" and "Yesterday" of the memoised rows.
                key={todayStartMs}
                sections={sections}
                keyExtractor={(take) => take.id}
                stickySectionHeadersEnabled={false}
                renderSectionHeader={({ section }) => <SectionTitle title={section.key} />}
                renderItem={({ item: take }) => (
                    <View style={styles.row}>
                        {take.status === 'SAVED' ? (
                            <SwipeableTakeRow take={take} onRename={setTakeToRename} onDelete={deleteTake} />
                        ) : (
                            <DamagedTakeCard take={take} onDelete={deleteTake} />
                        )}
                    </View>
                )}
                contentContainerStyle={[CENTERED_COLUMN_STYLE, styles.content]}
            />
            <RecordButton style={styles.floatingButton} />
            {takeToRename && <RenameDialog take={takeToRename} onDismiss={() => setTakeToRename(null)} />}
        </>
    );
}

const FLOATING_BUTTON_HEIGHT = 56;

const styles = StyleSheet.create({
    content: { paddingBottom: FLOATING_BUTTON_HEIGHT + SPACING.xl },
    row: { marginBottom: SPACING.md },
    floatingButton: {
        position: 'absolute',
        right: SPACING.lg,
        bottom: SPACING.lg,
        minHeight: FLOATING_BUTTON_HEIGHT,
        paddingLeft: SPACING.lg,
        paddingRight: 20,
        borderRadius: RADIUS.lg,
    },
});
