import path from 'node:path';

import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';

function rebasePath(rootRelativePath?: string): string | undefined {
  return rootRelativePath && path.posix.join('..', rootRelativePath);
}

export default function getDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: config } = getConfig(path.dirname(projectRoot), { isPublicConfig: true });
  const adaptiveIcon = config.android?.adaptiveIcon;
  return {
    ...config,
    platforms: ['ios', 'android', 'web'],
    icon: rebasePath(config.icon),
    android: {
      ...config.android,
      adaptiveIcon: {
        ...adaptiveIcon,
        foregroundImage: rebasePath(adaptiveIcon?.foregroundImage),
        monochromeImage: rebasePath(adaptiveIcon?.monochromeImage),
      },
    },
    // `getConfig` has applied the plugins, whose paths are relative to the repository root.
    plugins: [],
  };
}
