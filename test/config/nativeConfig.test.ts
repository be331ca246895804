import { execFileSync } from 'node:child_process';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { ios, android } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const grantedPermissions = manifest['uses-permission']
  .filter(({ $ }) => $['tools:node'] !== 'remove')
  .map(({ $ }) => $['android:name']);

describe('iOS', () => {
  test('plays audio in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test.each(['NSMicrophoneUsageDescription', 'NSCameraUsageDescription'])('declares no %s', (key) => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('rotates to landscape', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  });
});

describe('Android', () => {
  test('declares a foreground service for media playback', () => {
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual(['mediaPlayback']);
  });

  test('may start the media playback service', () => {
    expect(grantedPermissions).toContain('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK');
  });

  test.each(['RECORD_AUDIO', 'CAMERA'])('does not request %s', (permission) => {
    expect(grantedPermissions).not.toContain(`android.permission.${permission}`);
  });

  test('applies the backup rules that exclude media', () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});
