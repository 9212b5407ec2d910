import { execFileSync } from 'node:child_process';

const npxJson = (...args) =>
  JSON.parse(execFileSync('npx', [...args, '--json'], { encoding: 'utf8' }));

const { android, ios } = npxJson('expo', 'config', '--type', 'introspect')._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

describe('Android', () => {
  test('asks only for the permissions that the app uses', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(asked.sort()).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
  });

  test('runs no background service', () => {
    expect(application.service ?? []).toEqual([]);
  });

  test('backs nothing up to the cloud', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('does not restart when a fold changes the density', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain('density');
  });

  test('has room for more than 6 MB of projects', () => {
    const size = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

    expect(Number(size.value)).toBeGreaterThan(6);
  });
});

describe('iOS', () => {
  test('has no microphone string', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('links the module that keeps imported audio out of backups', () => {
    const { modules } = npxJson('expo-modules-autolinking', 'resolve', '--platform', 'apple');

    expect(modules.flatMap((module) => module.appDelegateSubscribers)).toContain(
      'BackupExclusionSubscriber',
    );
  });

  test('has no background audio', () => {
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });
});
