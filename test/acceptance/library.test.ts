import { screen } from 'expo-router/testing-library';
import { openTab, pressButton, pressControl, typeText } from '../app/interactions';
import { launchApp } from '../app/launchApp';
import { launchWithTake } from '../app/takes';
import { listTakeFiles } from '../fixtures/takeStorage';
import { createTone } from '../signals';

it('acceptance check 1, empty library: a fresh install has no takes', async () => {
    await launchApp();

    await openTab('Library');

    expect(screen.getByText('No takes yet — press Record')).toBeOnTheScreen();
});

describe('acceptance check 7, rename and delete', () => {
    it('shows the new name in the list', async () => {
        await launchWithTake(createTone(440, 1), { url: '/library' });

        await pressButton('Actions for Take 1');
        await pressControl('menuitem', 'Rename');
        typeText('Name', 'Scale warmup');
        await pressButton('Save');

        expect(screen.getByText('Scale warmup')).toBeOnTheScreen();
        expect(screen.queryByText('Take 1')).toBeNull();
    });

    it('removes a deleted take with its audio, frame, summary and retuned files', async () => {
        const { services, take } = await launchWithTake(createTone(440, 1), { url: '/library' });
        await pressButton(/^Take 1,/);
        await pressButton('Retune');
        await pressButton('Back');
        expect(listTakeFiles(services, take.id)).toHaveLength(4);

        await pressButton('Actions for Take 1');
        await pressControl('menuitem', 'Delete');
        await pressButton('Delete');

        expect(screen.getByText('No takes yet — press Record')).toBeOnTheScreen();
        expect(listTakeFiles(services, take.id)).toEqual([]);
    });
});
