import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INSTRUMENTS } from '../../music/instruments';
import { formatKeyName, listPitchClassesFromWrittenC } from '../../music/noteNames';
import { SPACING } from '../../styles/layout';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { OptionTile } from './OptionTile';
import type { SelectorProps } from './selectorProps';

export function KeySelector({ settings, onChange, onDismiss }: SelectorProps): ReactElement {
    const tonics = listPitchClassesFromWrittenC(settings.instrument);
    const isTransposing = tonics[0] !== 0;

    function selectTonic(tonic: number): void {
        onChange({ tonic });
        onDismiss();
    }

    return (
        <AppDialog title="Key" dismissLabel="Cancel" onDismiss={onDismiss}>
            <AppText variant="caption" color="textMuted">
                {isTransposing
                    ? `The key as written for ${INSTRUMENTS[settings.instrument].label}.`
                    : 'The scale and the temperament start on this note.'}
            </AppText>
            <View role="radiogroup" aria-label="Key" style={styles.grid}>
                {tonics.map((tonic) => (
                    <OptionTile
                        key={tonic}
                        label={formatKeyName({ ...settings, tonic })}
                        caption={
                            isTransposing ? `concert ${formatKeyName({ ...settings, tonic, instrument: 'CONCERT' })}` : undefined
                        }
                        isSelected={tonic === settings.tonic}
                        flexBasis="30%"
                        onPress={() => selectTonic(tonic)}
                    />
                ))}
            </View>
        </AppDialog>
    );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.xs } });
