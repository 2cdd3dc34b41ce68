import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { GradedFrames } from '../../analysis/gradedFrames';
import { useGradedFrames } from '../../hooks/take/useGradedFrames';
import { useAppSelector } from '../../state/hooks';
import { selectTakeById, selectTakesStatus } from '../../state/takes/takesSlice';
import type { Take } from '../../storage/take';
import { ActionButton } from '../common/ActionButton';
import { LoadingView } from '../common/LoadingView';
import { type MessageContent, MessageView } from '../common/MessageView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

export interface LoadedTakeProps {
    take: Take;
    frames: GradedFrames;
}

interface TakeLoaderProps {
    title: string;
    screen: ComponentType<LoadedTakeProps>;
}

const PROBLEMS = {
    NOT_FOUND: { icon: 'file-question-outline', title: 'Take not found', message: 'It may have been deleted.' },
    FAILED: {
        icon: 'alert-circle-outline',
        title: 'This take cannot be opened',
        message: 'Its files are missing or damaged. You can delete it in the Library.',
    },
} satisfies Record<string, MessageContent>;

function StatusScreen({ title, status }: { title: string; status: 'LOADING' | keyof typeof PROBLEMS }): ReactElement {
    return (
        <Screen header={<ScreenHeader title={title} hasBackButton />}>
            {status === 'LOADING' ? (
                <LoadingView label="Opening the take…" />
            ) : (
                <MessageView {...PROBLEMS[status]}>
                    <ActionButton label="Open Library" onPress={() => router.dismissTo('/library')} />
                </MessageView>
            )}
        </Screen>
    );
}

function FrameLoader({ take, title, screen: LoadedScreen }: TakeLoaderProps & { take: Take }): ReactElement {
    const frames = useGradedFrames(take);
    return typeof frames === 'string' ? (
        <StatusScreen title={title} status={frames} />
    ) : (
        <LoadedScreen take={take} frames={frames} />
    );
}

/** Renders `screen` once the route's take and its graded frames are available. */
export function TakeLoader({ title, screen }: TakeLoaderProps): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const takesStatus = useAppSelector(selectTakesStatus);
    const take = useAppSelector((state) => selectTakeById(state, id));

    if (take === undefined) return <StatusScreen title={title} status={takesStatus === 'LOADING' ? 'LOADING' : 'NOT_FOUND'} />;
    if (take.status !== 'SAVED') return <StatusScreen title={title} status={take.status === 'CORRUPT' ? 'FAILED' : 'LOADING'} />;
    return <FrameLoader key={take.id} take={take} title={title} screen={screen} />;
}
