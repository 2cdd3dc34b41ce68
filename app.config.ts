import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'com.centline.app';
const BACKGROUND_COLOR = '#0A1628';
const MICROPHONE_EXPLANATION =
    'Centline listens to your instrument to show its pitch and to record your takes. It never sends your audio anywhere.';

/** Expo's template and expo-file-system declare these, and the app uses none of them. */
const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'VIBRATE'];
/** A development build loads its bundle from Metro and draws React Native's debug overlays. */
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

const isDevelopment = process.env.APP_VARIANT === 'development';
const blockedPermissions = isDevelopment ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS];

const config: ExpoConfig = {
    name: 'Centline',
    slug: 'centline',
    scheme: 'centline',
    version,
    platforms: ['ios', 'android'],
    // Tablets rotate. The app locks phones to portrait at run time.
    orientation: 'default',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/monochrome-icon.png',
            backgroundColor: BACKGROUND_COLOR,
        },
    },
    plugins: [
        'expo-router',
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR }],
        ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
        ['expo-audio', { microphonePermission: MICROPHONE_EXPLANATION, enableBackgroundPlayback: false }],
        [
            'react-native-audio-api',
            {
                iosBackgroundMode: false,
                androidForegroundService: false,
                androidPermissions: ['android.permission.RECORD_AUDIO'],
                // The native build downloads prebuilt codecs unless both are disabled.
                disableFFmpeg: true,
                disableStaticExternalLibs: true,
            },
        ],
    ],
};

export default config;
