/// <reference types="node" />
import { readFileSync } from 'node:fs';
import { palettes } from '@companion/config/tokens.ts';
import { makerProfileSchema, sampleProfile, type MakerProfile } from '@companion/domain';
import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

const DEFAULT_APP_ID = 'com.example.vehiclecompanion';
const CAMERA_REASON = 'The camera scans your VIN and takes photos of receipts, insurance cards and accident damage.';

const INTER = Object.entries({ 400: 'Regular', 500: 'Medium', 600: 'SemiBold', 700: 'Bold' }).map(([weight, name]) => ({
  weight: Number(weight),
  path: `./node_modules/@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
}));

function readProfile(file: string | undefined): MakerProfile {
  if (!file) return sampleProfile;
  try {
    return makerProfileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(file))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`MAKER_PROFILE (${file}) is not a usable maker profile.\n${reason}`);
  }
}

/** Whether this is a release build. One that would ship sample data or send tokens in the clear is refused. */
function checkRelease(profile: MakerProfile): boolean {
  const variant = process.env.APP_VARIANT || 'development';
  if (variant === 'development') return false;
  if (variant !== 'release') throw new Error(`APP_VARIANT must be "development" or "release", not "${variant}".`);
  if (profile.sample) throw new Error('A release cannot use a sample profile. Set MAKER_PROFILE to your own file.');
  if (!z.url({ protocol: /^https$/ }).safeParse(process.env.EXPO_PUBLIC_API_URL).success) {
    throw new Error('A release needs EXPO_PUBLIC_API_URL to be an https:// address.');
  }
  return true;
}

// Each `false` removes a permission that the plugin would ask for by default.
const CAPABILITIES: NonNullable<ExpoConfig['plugins']> = [
  ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
  [
    'expo-image-picker',
    {
      photosPermission: 'Photos that you choose are attached to a service record, insurance card or accident report.',
      cameraPermission: CAMERA_REASON,
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Your location finds nearby dealers and says where you are when you need help.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-calendar',
    { calendarPermission: 'Service appointments are added to your calendar when you ask.', remindersPermission: false },
  ],
  [
    'expo-notifications',
    { icon: './assets/notification-icon.png', color: palettes.light.action, enableRemoteNotifications: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  'expo-sqlite',
];

const APPEARANCE: NonNullable<ExpoConfig['plugins']> = [
  // Built into the app, so no screen waits for a font.
  [
    'expo-font',
    {
      ios: { fonts: INTER.map((face) => face.path) },
      android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: INTER }] },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 160,
      backgroundColor: palettes.light.page,
      dark: { image: './assets/splash.png', backgroundColor: palettes.dark.page },
    },
  ],
];

function withAndroidPlainHttp(config: ExpoConfig, allowed: boolean): ExpoConfig {
  return withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:usesCleartextTraffic'] = allowed ? 'true' : 'false';
    return manifest;
  });
}

export default function appConfig(): ExpoConfig {
  const profile = readProfile(process.env.MAKER_PROFILE);
  const release = checkRelease(profile);
  const mapsKey = process.env.GOOGLE_MAPS_API_KEY;

  const config: ExpoConfig = {
    name: profile.brandName,
    slug: 'vehicle-companion',
    version: '0.3.0',
    scheme: 'vehiclecompanion',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: process.env.IOS_BUNDLE_ID || DEFAULT_APP_ID,
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: !release } },
    },
    android: {
      package: process.env.ANDROID_PACKAGE || DEFAULT_APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-foreground.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/adaptive-foreground.png',
      },
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
        ...(release ? ['android.permission.SYSTEM_ALERT_WINDOW'] : []),
      ],
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    experiments: { reactCompiler: true },
    plugins: [
      // Screens loaded on demand would go blank with no signal.
      ['expo-router', { asyncRoutes: false, sitemap: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
      ...CAPABILITIES,
      ...APPEARANCE,
    ],
    extra: { profile, hasMapsKey: Boolean(mapsKey) },
  };
  return withAndroidPlainHttp(config, !release);
}
