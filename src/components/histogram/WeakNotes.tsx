import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findWeakNotes, isLongEnoughToJudge } from '../../analysis/weakNotes';
import { gradeCents } from '../../music/grades';
import { formatNoteName } from '../../music/noteNames';
import { GRADE_TEXT_TOKENS } from '../../styles/colors';
import { SPACING } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { GRADE_ICONS } from '../common/gradeIcons';
import { SectionTitle } from '../common/SectionTitle';
import { Touchable } from '../common/Touchable';
import { describeDeviation } from '../formatting/cents';
import type { NoteListProps } from './HistogramTable';

export function WeakNotes({ noteBins, settings, onSelect }: NoteListProps): ReactElement {
    const weakNotes = findWeakNotes(noteBins, settings.pureToleranceCents);
    return (
        <View>
            <SectionTitle title="Work on these" />
            <Card style={styles.card}>
                {weakNotes.length === 0 && (
                    <AppText color="textMuted" style={styles.emptyMessage}>
                        {noteBins.some(isLongEnoughToJudge)
                            ? 'Nothing stands out: every held note is in tune on average.'
                            : 'No note was held long enough to judge.'}
                    </AppText>
                )}
                {weakNotes.map(({ noteIndex, meanCents }) => {
                    const grade = gradeCents(meanCents, settings.pureToleranceCents);
                    const name = formatNoteName(noteIndex, settings);
                    const deviation = `${describeDeviation(meanCents)} on average`;
                    return (
                        <Touchable
                            key={noteIndex}
                            aria-label={`Work on ${name}, ${deviation}`}
                            onPress={() => onSelect({ noteIndex })}
                            style={styles.row}
                        >
                            <AppIcon name={GRADE_ICONS[grade]} size={20} color={GRADE_TEXT_TOKENS[grade]} />
                            <View style={styles.texts}>
                                <AppText variant="subheading" style={styles.name}>
                                    {name}
                                </AppText>
                                <AppText color="textMuted">{deviation}</AppText>
                            </View>
                            <AppIcon name="chevron-right" />
                        </Touchable>
                    );
                })}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
    emptyMessage: { paddingVertical: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
    texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
    name: { minWidth: 36 },
});
