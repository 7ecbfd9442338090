import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

const OVERLAY = 'android.permission.SYSTEM_ALERT_WINDOW';

async function askExpo(command: string, settings = {}) {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command.split(' '), '--json'], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
  return JSON.parse(stdout);
}

async function nativeFiles(settings = {}) {
  const { android, ios } = (await askExpo('expo config --type introspect', settings))._internal.modResults;
  const { application, 'uses-permission': asked } = android.manifest.manifest;
  return {
    ...ios,
    services: application[0].service ?? [],
    permissions: asked.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']),
  };
}

test('a phone build asks for the camera and contacts, not the microphone, and screens calls', async () => {
  const { permissions, services, infoPlist, entitlements } = await nativeFiles();
  for (const name of ['CAMERA', 'READ_CONTACTS', 'WRITE_CONTACTS', 'POST_NOTIFICATIONS'])
    expect(permissions).toContain(`android.permission.${name}`);
  expect(permissions).toContain(OVERLAY);
  expect(permissions.join()).not.toMatch(/AUDIO|CALL_LOG|SMS/);
  expect(services).toMatchObject([
    {
      $: {
        'android:name': 'app.inyeon.callercard.CallerScreeningService',
        'android:permission': 'android.permission.BIND_SCREENING_SERVICE',
      },
    },
  ]);

  for (const name of ['Camera', 'Contacts', 'PhotoLibrary'])
    expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/cards/i);
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(entitlements['com.apple.developer.contacts.notes']).toBeUndefined();
});

test('build settings leave out the caller card and add the entitlement for contact notes', async () => {
  const { permissions, services, entitlements } = await nativeFiles({
    ANDROID_CALLER_CARD: 'off',
    IOS_CONTACT_NOTES: 'on',
  });
  expect(services).toEqual([]);
  expect(permissions).not.toContain(OVERLAY);
  expect(entitlements['com.apple.developer.contacts.notes']).toBe(true);
});

test('an Android build links the caller card’s Kotlin', async () => {
  const { modules } = await askExpo('expo-modules-autolinking resolve --platform android');
  expect(modules.find(({ packageName }) => packageName === 'caller-card').projects).toMatchObject([
    { modules: [{ classifier: 'app.inyeon.callercard.CallerCardModule' }] },
  ]);
});
