import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useRef, useState } from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { shallow } from 'zustand/shallow';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ScanChain } from '@/types/scan';

import { ScanRow } from './ScanRow';
import { DeleteScanAction } from '../scan/DeleteScanAction';

interface SwipeableScanRowProps {
  chain: ScanChain;
  now: Date;
}

export const SwipeableScanRow = memo(
  function SwipeableScanRow({ chain, now }: SwipeableScanRowProps): ReactElement {
    const styles = useStyles();
    const swipeableRef = useRef<SwipeableMethods>(null);
    const [isSwiped, setIsSwiped] = useState(false);

    return (
      <DeleteScanAction scan={chain[0]} chain={chain}>
        {(requestDeletion) => (
          <ReanimatedSwipeable
            ref={swipeableRef}
            overshootRight={false}
            containerStyle={styles.container}
            onSwipeableOpenStartDrag={() => setIsSwiped(true)}
            onSwipeableClose={() => setIsSwiped(false)}
            renderRightActions={() => (
              <Touchable
                aria-label="Delete"
                aria-hidden={!isSwiped}
                disabled={!isSwiped}
                style={[styles.deleteButton, !isSwiped && styles.hidden]}
                onPress={() => {
                  swipeableRef.current?.close();
                  requestDeletion();
                }}
              >
                <Icon icon={Trash} color="card" />
                <Text variant="bodyStrong" color="card">
                  Delete
                </Text>
              </Touchable>
            )}
          >
            <Card style={styles.card}>
              <ScanRow chain={chain} now={now} isDisabled={isSwiped} onDelete={requestDeletion} />
            </Card>
          </ReanimatedSwipeable>
        )}
      </DeleteScanAction>
    );
  },
  // Every save regroups the chains into new arrays, but unchanged scans keep their identity.
  (previous, next) => previous.now === next.now && shallow(previous.chain, next.chain),
);

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginVertical: 5, overflow: 'visible' },
  card: { paddingVertical: 0, paddingHorizontal: SIZES.blockGap },
  hidden: { opacity: 0 },
  deleteButton: {
    alignItems: 'center',
    gap: 2,
    marginLeft: 8,
    paddingHorizontal: SIZES.cardPadding,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
  },
}));
