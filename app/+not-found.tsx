import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '../src/components/common/ActionButton';
import { MessageView } from '../src/components/common/MessageView';
import { Screen } from '../src/components/common/Screen';
import { ScreenHeader } from '../src/components/common/ScreenHeader';

export default function NotFoundRoute(): ReactElement {
    return (
        <Screen header={<ScreenHeader title="Centline" />}>
            <MessageView
                icon="sign-direction"
                title="There is nothing here"
                message="The link that you followed does not lead to a screen in Centline."
            >
                <ActionButton label="Open the tuner" onPress={() => router.dismissTo('/')} />
            </MessageView>
        </Screen>
    );
}
