import { screen } from 'expo-router/testing-library';
import { getControl, pressControl } from '../app/interactions';
import { launchApp } from '../app/launchApp';

it('acceptance check 12, theme persistence: theme 3 is still applied after a restart', async () => {
    const { services } = await launchApp({ url: '/settings' });
    await pressControl('radio', 'Brass');
    screen.unmount();

    await launchApp({ url: '/settings', services });

    expect(getControl('radio', 'Brass')).toBeChecked();
    expect(getControl('heading', 'Settings')).toHaveStyle({ color: '#F7EBD5', fontFamily: 'Outfit_600SemiBold' });
});
