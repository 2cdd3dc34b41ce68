import { type AudioDeviceInfo, AudioManager } from 'react-native-audio-api';

// The library labels most Android devices "Other (n)", where n is a TYPE_ constant of android.media.AudioDeviceInfo.
/** USB_DEVICE, USB_ACCESSORY and USB_HEADSET. */
const ANDROID_USB_CATEGORIES = ['Other (11)', 'Other (12)', 'Other (22)'];
/** FM_TUNER, TV_TUNER, TELEPHONY, REMOTE_SUBMIX and ECHO_REFERENCE are not microphones. */
const ANDROID_VIRTUAL_CATEGORIES = ['Other (16)', 'Other (17)', 'Other (18)', 'Other (25)', 'Other (28)'];
/** Android routes these only on request, and the app makes none. */
const ANDROID_BLUETOOTH_CATEGORIES = ['Bluetooth SCO', 'Bluetooth A2DP'];
const IGNORED_CATEGORIES = [...ANDROID_VIRTUAL_CATEGORIES, ...ANDROID_BLUETOOTH_CATEGORIES];

/** From the lowest routing priority to the highest. */
const ANDROID_ROUTING_ORDER = ['Built-in Mic', ...ANDROID_USB_CATEGORIES, 'Wired Headset'];

/** Android gives these devices the phone's model as their name. */
const NAME_BY_ANDROID_CATEGORY: Record<string, string | undefined> = {
    'Built-in Mic': 'Built-in microphone',
    'Wired Headset': 'Headset microphone',
};

export interface InputRoute {
    /** Changes when an input that the system could route is added or removed. */
    key: string;
    name: string;
    isAndroidUsb: boolean;
}

/** Returns null without a microphone. iOS lists inputs only under a recording category. */
export async function getInputRoute(): Promise<InputRoute | null> {
    const { currentInputs, availableInputs } = await AudioManager.getDevicesInfo();
    // `currentInputs` is always empty on Android.
    const inputs = currentInputs.length > 0 ? currentInputs : rankMicrophones(availableInputs);
    if (inputs.length === 0) return null;
    const { category, name } = inputs[0];
    return {
        key: inputs.map((input) => input.id).join(),
        name: NAME_BY_ANDROID_CATEGORY[category] ?? name,
        isAndroidUsb: ANDROID_USB_CATEGORIES.includes(category),
    };
}

function rankMicrophones(inputs: AudioDeviceInfo[]): AudioDeviceInfo[] {
    const getPriority = (input: AudioDeviceInfo): number => ANDROID_ROUTING_ORDER.indexOf(input.category);
    return inputs
        .filter((input) => !IGNORED_CATEGORIES.includes(input.category))
        .sort((first, second) => getPriority(second) - getPriority(first));
}
