import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { PinchZoom } from '@/components/ui/PinchZoom';
import { Text } from '@/components/ui/Text';
import { SIZES } from '@/constants/layout';
import { formatDateTime } from '@/content/dateText';
import { formatChainPosition } from '@/content/scanText';
import { DOCTOR_REMINDER } from '@/content/triageText';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScanInChain } from '@/hooks/useScans';

import { ScanPhoto } from '../scan/ScanPhoto';

export function PhotoScreen({ scan, chain }: ScanInChain): ReactElement {
  const styles = useStyles();
  const goBack = useGoBack();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <Row style={styles.bar}>
        <IconButton icon={X} label="Close" surface="photo" onPress={goBack} />
        <Column isFlexible>
          <Text role="heading" variant="section" color="onPhoto">
            {formatChainPosition(chain, scan)}
          </Text>
          <Text variant="caption" color="onPhoto">
            {formatDateTime(scan.createdAt)}
          </Text>
        </Column>
      </Row>
      <PinchZoom>
        <ScanPhoto scan={scan} fit="contain" />
      </PinchZoom>
      <Text variant="caption" color="onPhoto" isCentered style={styles.bar}>
        {DOCTOR_REMINDER}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  bar: { padding: SIZES.gutter },
}));
