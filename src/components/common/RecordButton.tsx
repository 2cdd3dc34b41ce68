import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { openRecord } from '../../hooks/app/navigation';
import { ActionButton } from './ActionButton';

export function RecordButton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
    return <ActionButton label="Record" icon="record" variant="record" onPress={openRecord} style={style} />;
}
