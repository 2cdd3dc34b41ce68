import type { ReactElement } from 'react';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useTakeValues } from '../../hooks/take/useTakeValues';
import { useAppSelector } from '../../state/hooks';
import { selectTakes } from '../../state/takes/takesSlice';
import { MessageView } from '../common/MessageView';
import { RecordButton } from '../common/RecordButton';
import { Screen } from '../common/Screen';
import { HeaderText, ScreenHeader } from '../common/ScreenHeader';
import { formatBytes, formatCount } from '../formatting/quantities';
import { TakeList } from './TakeList';
import { TakeListLoader } from './TakeListLoader';

export function LibraryScreen(): ReactElement {
    const { takeRepository } = useRuntime();
    const takes = useAppSelector(selectTakes);
    const usedBytes = useTakeValues(takes, takeRepository.getTakeBytes)?.reduce((sum, byteCount) => sum + byteCount, 0);
    const usage = `${formatCount(takes.length, 'take')} · ${usedBytes === undefined ? '…' : formatBytes(usedBytes)}`;

    return (
        <Screen
            header={<ScreenHeader title="Library">{takes.length > 0 && <HeaderText>{usage}</HeaderText>}</ScreenHeader>}
            hasTabBar
        >
            <TakeListLoader>
                {takes.length > 0 ? (
                    <TakeList takes={takes} />
                ) : (
                    <MessageView
                        icon="playlist-music"
                        title="No takes yet — press Record"
                        message="Play a scale or a few long tones to see which notes run sharp or flat."
                    >
                        <RecordButton />
                    </MessageView>
                )}
            </TakeListLoader>
        </Screen>
    );
}
