import { execFileSync } from 'node:child_process';

function runExpoCommand(...commandArguments: string[]) {
  return JSON.parse(
    execFileSync('npx', [...commandArguments, '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }).toString(),
  );
}

const { android, ios } = runExpoCommand('expo', 'config', '--type', 'introspect')._internal.modResults;
const { manifest } = android.manifest;

it.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
  'removes the %s permission on Android',
  (name) => {
    const entries = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    );

    expect(entries).toMatchObject([{ $: { 'tools:node': 'remove' } }]);
  },
);

it('turns off Android backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('raises the AsyncStorage cap on Android', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '2048',
  });
});

it.each(['UIFileSharingEnabled', 'RCTAsyncStorageExcludeFromBackup'])(
  'leaves %s at its private default on iOS',
  (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  },
);

it.each([
  ['apple', 'BackupExclusionModule'],
  ['android', 'TextFileSharePackage'],
])('links the local module for %s', (platform, className) => {
  expect(
    JSON.stringify(runExpoCommand('expo-modules-autolinking', 'resolve', '--platform', platform)),
  ).toContain(className);
});
