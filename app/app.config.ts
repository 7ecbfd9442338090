import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const { env } = process;
const name = env.APP_NAME || 'Inyeon';
const identifier = env.APP_ID || 'app.inyeon';
const scheme = env.APP_SCHEME || 'inyeon';
const artwork = env.APP_ARTWORK || './assets';
const callerCard = env.ANDROID_CALLER_CARD !== 'off';
const PAPER = '#FBF9F2';
const NIGHT = '#060417';

const PERMISSIONS = {
  en: {
    NSCameraUsageDescription: 'The camera photographs business cards so that their details can be read.',
    NSPhotoLibraryUsageDescription: 'Photos that you pick are read as business cards or attached to posts.',
    NSContactsUsageDescription: 'Cards are saved to your contacts, and contacts that you pick become cards.',
  },
  ko: {
    NSCameraUsageDescription: '명함을 촬영해 내용을 읽기 위해 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription: '고른 사진에서 명함을 읽거나 게시글에 첨부해요.',
    NSContactsUsageDescription: '명함을 연락처에 저장하고, 고른 연락처를 명함으로 가져와요.',
  },
};

const config: ExpoConfig = {
  name,
  slug: scheme,
  scheme,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${artwork}/icon.png`,
  locales: {
    en: { ios: PERMISSIONS.en },
    ko: {
      ios: { ...PERMISSIONS.ko, CFBundleDisplayName: env.APP_NAME || '인연' },
      android: { app_name: env.APP_NAME || '인연' },
    },
  },
  ios: {
    bundleIdentifier: identifier,
    // A build with this entitlement fails until Apple has granted it.
    entitlements: env.IOS_CONTACT_NOTES === 'on' ? { 'com.apple.developer.contacts.notes': true } : {},
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    allowBackup: false,
    // Expo's template asks for it in every build.
    blockedPermissions: callerCard ? [] : ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: `${artwork}/adaptive-icon.png`,
      monochromeImage: `${artwork}/adaptive-icon.png`,
      backgroundColor: PAPER,
    },
  },
  web: { output: 'single', lang: 'ko', favicon: `${artwork}/favicon.png` },
  plugins: [
    ...(callerCard ? ['./modules/caller-card/plugin'] : []),
    'expo-router',
    'expo-font',
    'expo-notifications',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-contacts', { contactsPermission: PERMISSIONS.en.NSContactsUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSIONS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PERMISSIONS.en.NSPhotoLibraryUsageDescription, microphonePermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: `${artwork}/splash.png`,
        imageWidth: 160,
        backgroundColor: PAPER,
        dark: { image: `${artwork}/splash-dark.png`, backgroundColor: NIGHT },
      },
    ],
  ],
  extra: {
    appName: env.APP_NAME,
    serverUrl: env.SERVER_URL,
    contactNotes: env.IOS_CONTACT_NOTES === 'on',
    callerCard,
  },
};

export default config;
