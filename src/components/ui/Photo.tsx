import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Icon } from './Icon';

export interface PhotoProps {
  uri: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent. Shows a placeholder when the file is missing or unreadable. */
export function Photo({ uri, fit = 'cover' }: PhotoProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo unavailable"
        style={[StyleSheet.absoluteFill, styles.placeholder]}
      >
        <Icon icon={ImageOff} color="textTertiary" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Photo of the mark"
      // The default policy would leave a copy on disk after the scan is deleted.
      cachePolicy="memory"
      contentFit={fit}
      recyclingKey={uri}
      onError={() => setFailedUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.progressTrack,
  },
}));
