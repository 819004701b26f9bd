import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const BRAND_COLOR = '#0F4F42';

export default function getAppConfig(): ExpoConfig {
  return {
    name: 'Weltwise',
    slug: 'weltwise',
    scheme: 'weltwise',
    version: packageJson.version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: 'com.weltwise.app', supportsTablet: false },
    android: {
      package: 'com.weltwise.app',
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [['expo-router', { sitemap: false }]],
  };
}
