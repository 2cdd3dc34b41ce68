import type { AndroidConfig, AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { checkEqual, type CheckResult } from './checkResult';
import { runExpoCli } from './expoCli';

const AUDIO_PERMISSIONS = ['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO'];
/** Gradle merges these in from library manifests, so the app's manifest has to remove them explicitly. */
const MERGED_PERMISSIONS = ['INTERNET', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'];

interface NativeConfig {
    android: { manifest: AndroidManifest; gradleProperties: AndroidConfig.Properties.PropertiesItem[] };
    ios: { infoPlist: InfoPlist };
}

export function checkConfigs(): CheckResult[] {
    const release = introspectConfig();
    const development = introspectConfig('development');
    const { declared, removed } = listPermissions(release);
    return [
        checkEqual('release: Android permissions', declared, AUDIO_PERMISSIONS),
        checkEqual(
            'release: merged Android permissions that are removed',
            MERGED_PERMISSIONS.filter((name) => removed.includes(name)),
            MERGED_PERMISSIONS
        ),
        ...checkSharedRules('release', release),
        checkEqual('development: has INTERNET for Metro', listPermissions(development).declared.includes('INTERNET'), true),
        ...checkSharedRules('development', development),
    ];
}

function introspectConfig(appVariant?: 'development'): NativeConfig {
    return JSON.parse(runExpoCli(['config', '--type', 'introspect', '--json'], appVariant))._internal.modResults;
}

function listPermissions({ android }: NativeConfig): { declared: string[]; removed: string[] } {
    const permissions = (android.manifest.manifest['uses-permission'] ?? []).map((element) => element.$);
    const listNames = (isRemoved: boolean): string[] =>
        permissions
            .filter((attributes) => (attributes['tools:node'] === 'remove') === isRemoved)
            .map((attributes) => attributes['android:name'].replace('android.permission.', ''))
            .sort();
    return { declared: listNames(false), removed: listNames(true) };
}

function checkSharedRules(variantName: string, { android, ios }: NativeConfig): CheckResult[] {
    const application = android.manifest.manifest.application?.[0];
    const gradleProperties = Object.fromEntries(
        android.gradleProperties.filter((item) => item.type === 'property').map(({ key, value }) => [key, value])
    );
    const rules: [subject: string, actual: unknown, expected: unknown][] = [
        ['iOS microphone text names Centline', String(ios.infoPlist.NSMicrophoneUsageDescription).includes('Centline'), true],
        ['iOS background modes', ios.infoPlist.UIBackgroundModes ?? [], []],
        ['Android services', application?.service ?? [], []],
        ['Android allowBackup', application?.$['android:allowBackup'], 'false'],
        ['disableAudioapiFFmpeg', gradleProperties.disableAudioapiFFmpeg, 'true'],
        ['disableAudioapiStaticExternalLibs', gradleProperties.disableAudioapiStaticExternalLibs, 'true'],
    ];
    return rules.map(([subject, actual, expected]) => checkEqual(`${variantName}: ${subject}`, actual, expected));
}
